const tr = {
  provinces: 'İl',
  districts: 'İlçe',
  peopleSubtitle: 'Vali ve kaymakamlar',
  legislation: 'Mevzuat',
  documentCount: '{{value}} belge',
  news: 'Haberler',
  newsSubtitle: 'Haber ve makaleler',
  tools: 'Araçlar',
  compareSubtitle: 'İki ila dört il veya ilçe yan yana',
  rankingsSubtitle: 'Ülkede, bölgede veya ilde',
};

const en: typeof tr = {
  provinces: 'Provinces',
  districts: 'Districts',
  peopleSubtitle: 'Who governs where',
  legislation: 'Legislation',
  documentCount: '{{value}} documents',
  news: 'News',
  newsSubtitle: 'News and articles',
  tools: 'Tools',
  compareSubtitle: 'Two to four provinces or districts',
  rankingsSubtitle: 'In the country, a region or a province',
};

export const explore = { tr, en };
