const tr = {
  empty: {
    title: 'Henüz favoriniz yok',
    message: 'Takip etmek istediğiniz il veya ilçenin sayfasındaki yıldıza dokunun.',
    action: 'İllere göz at',
  },
  hint: 'Son bakışınızdan beri değişenler burada işaretlenir. Çıkarmak için satırı sola kaydırın.',
  removed: '{{name}} favorilerden çıkarıldı.',
  changes: {
    holder: 'Yeni yönetici: {{name}}',
    holderLeft: 'Yöneticisi artık kayıtlı değil',
    population: 'Yeni nüfus ({{year}}): {{value}}',
    news_one: '{{count}} yeni haber',
    news_other: '{{count}} yeni haber',
  },
};

const en: typeof tr = {
  empty: {
    title: 'No favourites yet',
    message: 'Tap the star on any province or district that you want to follow.',
    action: 'Browse provinces',
  },
  hint: 'Changes since your last visit are marked here. Swipe a row to the left to remove it.',
  removed: '{{name}} was removed from favourites.',
  changes: {
    holder: 'New holder: {{name}}',
    holderLeft: 'Holder no longer on record',
    population: 'New population ({{year}}): {{value}}',
    news_one: '{{count}} new story',
    news_other: '{{count}} new stories',
  },
};

export const favourites = { tr, en };
