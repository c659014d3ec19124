const tr = {
  placeholder: 'İl, ilçe, kişi, mevzuat ara',
  offline: 'Çevrimdışı sonuçlar',
  tooShort: 'Aramak için en az {{length}} karakter yazın.',
  privacy: 'Arama bu cihazda yapılır; yazdıklarınız hiçbir yere gönderilmez.',
  groups: {
    provinces: 'İller',
    districts: 'İlçeler',
    people: 'Kişiler',
    legislation: 'Mevzuat',
    caseLaw: 'İçtihat',
    institutions: 'Kurumlar',
    articles: 'Makaleler',
    news: 'Haberler',
    texts: 'Metin içinde',
  },
  noResults: {
    title: 'Sonuç bulunamadı',
    message: 'Yazımı denetleyin ya da daha az sözcükle deneyin. Plaka kodu ve kanun numarasıyla da arayabilirsiniz.',
    action: 'Aramayı temizle',
  },
  noGroupResults: {
    title: 'Bu grupta sonuç yok',
    message: 'Aramanız başka gruplardaki kayıtlarla eşleşiyor.',
    action: 'Tüm sonuçları göster',
  },
  recent: { title: 'Son aramalar', remove: 'Son aramalardan çıkar: {{query}}' },
  examples: {
    title: 'Şunları deneyin',
    office: { query: 'urfa valisi', hint: 'Görevdeki vali ya da kaymakam' },
    article: { query: '5442 11/C', hint: 'Kanun numarası ve madde' },
    district: { query: 'bolu merkez', hint: 'İl ve ilçe adı birlikte' },
    plateCode: { query: '35', hint: 'Plaka kodu' },
  },
  plateCode: 'Plaka {{code}}',
  article: { main: 'Madde {{number}}', ek: 'Ek Madde {{number}}', gecici: 'Geçici Madde {{number}}' },
  noDeputyGovernor: 'Görevdeki vali yardımcılarına ilişkin doğrulanmış kayıt yok.',
};

const en: typeof tr = {
  placeholder: 'Search places, people or laws',
  offline: 'Offline results',
  tooShort: 'Type at least {{length}} characters to search.',
  privacy: 'Search runs on this device. What you type is never sent anywhere.',
  groups: {
    provinces: 'Provinces',
    districts: 'Districts',
    people: 'People',
    legislation: 'Legislation',
    caseLaw: 'Case law',
    institutions: 'Institutions',
    articles: 'Articles',
    news: 'News',
    texts: 'In legal texts',
  },
  noResults: {
    title: 'No results',
    message: 'Check the spelling or try fewer words. A plate code or a law number works too.',
    action: 'Clear search',
  },
  noGroupResults: {
    title: 'No results in this group',
    message: 'Your search matches records in other groups.',
    action: 'Show all results',
  },
  recent: { title: 'Recent searches', remove: 'Remove from recent searches: {{query}}' },
  examples: {
    title: 'Try searching for',
    office: { query: 'governor of urfa', hint: 'The current holder of an office' },
    article: { query: '5442 11/C', hint: 'A law number and article' },
    district: { query: 'bolu central district', hint: 'A province and its district' },
    plateCode: { query: '35', hint: 'A plate code' },
  },
  plateCode: 'Plate {{code}}',
  article: {
    main: 'Article {{number}}',
    ek: 'Additional Article {{number}}',
    gecici: 'Provisional Article {{number}}',
  },
  noDeputyGovernor: 'There is no confirmed record of the current deputy governors.',
};

export const search = { tr, en };
