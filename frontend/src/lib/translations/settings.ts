const tr = {
  language: 'Dil',
  languages: { system: 'Sistem', tr: 'Türkçe', en: 'English' },
  theme: 'Görünüm',
  themes: { system: 'Sistem', light: 'Açık', dark: 'Koyu' },
  about: {
    title: 'Hakkında',
    subtitle: 'Veri kaynakları ve gizlilik',
    version: 'Sürüm {{version}}',
    independenceTitle: 'Bağımsız bir başvuru kaynağı',
    independence:
      'Salname resmî bir yayın değildir ve hiçbir kamu kurumuna bağlı değildir. Adını, her vilayetin yöneticilerini, nüfusunu ve coğrafyasını kaydeden Osmanlı yıllıklarından alır. Resmî işlemlerde Resmî Gazete’yi esas alın.',
    privacyTitle: 'Gizlilik',
    privacy: {
      local:
        'Salname kişisel veri toplamaz. Hesap, reklam ve kullanım ölçümü yoktur. Aramalarınız ve favorileriniz cihazınızda kalır. Konumunuz yalnızca “Yakınımda”ya dokunduğunuzda bir kez okunur; saklanmaz ve gönderilmez.',
      downloads: 'Güncellemeler ve belgeler Salname sunucusundan indirilir. Sunucu IP adresinizi kaydetmez.',
      alerts:
        'Bildirimleri açarsanız sunucuda rastgele bir kurulum kimliği, bildirim anahtarı, cihaz platformu, dil ve seçtiğiniz konular tutulur. Bildirimleri kapattığınızda bu kayıt silinir. Bildirimleri Apple ya da Google iletir.',
      thirdParties:
        'Çevrimiçiyken altlık haritayı Apple ya da Google sağlar. Sunucuda kopyası bulunmayan bir PDF, resmî sitesinden indirilir.',
    },
    creditsTitle: 'Veri kaynakları ve sınırları',
    credits: {
      population: {
        title: 'Nüfus',
        text: 'TÜİK Adrese Dayalı Nüfus Kayıt Sistemi. Her yıl, o yılın sınırlarına göredir; ilçelerde değişim bu yüzden 2018’den itibaren hesaplanır.',
      },
      figures: {
        title: 'Yüzölçümü ve gelişmişlik',
        text: 'Harita Genel Müdürlüğü; Sanayi ve Teknoloji Bakanlığı SEGE 2017 (iller) ve 2022 (ilçeler). ubeydeozdmr/turkiye-api ve karci199/VeriAtlas (MIT) aracılığıyla. On bir ilçenin yüzölçümü, haritadaki alanından %10’dan fazla farklıdır.',
      },
      boundaries: {
        title: 'Sınırlar ve merkez koordinatları',
        text: '© OpenStreetMap katkıcıları (ODbL), hamiKumbasae/turkiye-secim-haritasi aracılığıyla; 100 m’ye sadeleştirilmiştir. Komşu ülkeler ve göller: Natural Earth.',
      },
      postings: {
        title: 'Mülki amirler',
        text: 'Resmî Gazete atama kararları (taramalardan yapay zekâ modeliyle aktarılmıştır), haber ve özgeçmiş sayfaları. Birçok ilçede doğrulanmış kayıt yoktur ya da kayıt tek bir habere dayanır. Tarihler çoğunlukla kararın yayım tarihidir; bir kısmı birkaç kaynaktan çıkarılmıştır.',
      },
      institutions: {
        title: 'Kurumlar',
        text: 'YÖK, HSK, Sağlık Bakanlığı (2022) ve belediye listeleri. Türetilmiş adlar ve doğrulanmamış adresler kurumun sayfasında belirtilir.',
      },
      legislation: {
        title: 'Mevzuat',
        text: 'mevzuat.gov.tr ve resmigazete.gov.tr künyeleri, kamuya açık kopyalar aracılığıyla. Yürürlük durumu doğrulanmamıştır; Resmî Gazete’nin yalnızca bazı dönemleri vardır ve İçişleri Bakanlığı genelgeleri yoktur. Temel mevzuat ve örnek karar seçimi bir yapay zekâ modeliyle yapılmıştır.',
      },
      news: {
        title: 'Haberler ve makaleler',
        text: 'Bir yapay zekâ modelinin, gösterilen kaynaklardan yazdığı içerikler etiketlenir.',
      },
      software: {
        title: 'Yazı tipi ve yazılım',
        text: 'Plus Jakarta Sans (SIL OFL), Ionicons (MIT), PDF.js (Apache 2.0), Foxit (BSD), Liberation (SIL OFL).',
      },
    },
  },
};

const en: typeof tr = {
  language: 'Language',
  languages: { system: 'System', tr: 'Türkçe', en: 'English' },
  theme: 'Appearance',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  about: {
    title: 'About',
    subtitle: 'Data sources and privacy',
    version: 'Version {{version}}',
    independenceTitle: 'An independent reference',
    independence:
      'Salname is not an official publication and belongs to no public body. It is named after the Ottoman yearbooks that recorded each province’s officials, population and geography. For official purposes, rely on the Official Gazette.',
    privacyTitle: 'Privacy',
    privacy: {
      local:
        'Salname collects no personal data. It has no accounts, advertising or analytics. Your searches and favourites stay on your device. Your location is read once when you tap “Near me”, and is never stored or sent.',
      downloads: 'Updates and documents are downloaded from the Salname server, which does not record your IP address.',
      alerts:
        'If you turn alerts on, the server keeps a random installation id, a push token, your platform, your language and your topics. Turning alerts off deletes that record. Apple or Google delivers the alerts.',
      thirdParties:
        'When you are online, Apple or Google provides the base map. A PDF that the server has no copy of is downloaded from its official site.',
    },
    creditsTitle: 'Data sources and limits',
    credits: {
      population: {
        title: 'Population',
        text: 'TÜİK Address Based Population Registration System. Each year uses that year’s boundaries, so district change is computed from 2018.',
      },
      figures: {
        title: 'Area and development',
        text: 'General Directorate of Mapping (HGM); Ministry of Industry and Technology SEGE 2017 (provinces) and 2022 (districts). Through ubeydeozdmr/turkiye-api and karci199/VeriAtlas (MIT). Eleven district areas differ from their shape on the map by more than 10%.',
      },
      boundaries: {
        title: 'Boundaries and seat coordinates',
        text: '© OpenStreetMap contributors (ODbL), through hamiKumbasae/turkiye-secim-haritasi; simplified to 100 m. Neighbouring land and lakes: Natural Earth.',
      },
      postings: {
        title: 'Administrators',
        text: 'Official Gazette appointment decisions (transcribed from scans by an AI model), news and biography pages. Many districts have no confirmed record, or one that rests on a single news mention. Dates are mostly the decision’s publication date; some were deduced from several sources.',
      },
      institutions: {
        title: 'Institutions',
        text: 'Lists from YÖK, HSK, the Ministry of Health (2022) and municipalities. Derived names and unverified addresses are marked on each page.',
      },
      legislation: {
        title: 'Legislation',
        text: 'Citations from mevzuat.gov.tr and resmigazete.gov.tr, through public mirrors. In-force status is unverified, the gazette covers only some periods, and there are no Interior Ministry circulars. An AI model chose the core laws and decision cases.',
      },
      news: { title: 'News and articles', text: 'Items that an AI model wrote from the cited sources are labelled.' },
      software: {
        title: 'Typeface and software',
        text: 'Plus Jakarta Sans (SIL OFL), Ionicons (MIT), PDF.js (Apache 2.0), Foxit (BSD), Liberation (SIL OFL).',
      },
    },
  },
};

export const settings = { tr, en };
