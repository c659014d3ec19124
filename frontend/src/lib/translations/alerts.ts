const tr = {
  title: 'Bildirimler',
  channelName: 'Önemli gelişmeler',
  mainSwitch: { title: 'Bildirim al', subtitle: 'Önemli gelişmeler yayımlandığında haberiniz olsun' },
  topics: {
    appointments: { title: 'Atamalar', subtitle: 'Vali ve kaymakam atama kararları' },
    legislation: { title: 'Mevzuat', subtitle: 'Kanun, yönetmelik ve genelgeler' },
    gazette: { title: 'Resmî Gazete', subtitle: 'Mülki idareyi ilgilendiren kararlar' },
    news: { title: 'Haberler', subtitle: 'İl ve ilçelerden gelişmeler' },
  },
  privacy: 'Sunucuda yalnızca rastgele bir kimlik, bildirim adresi, cihaz türü, dil ve seçtiğiniz konular saklanır.',
  denied: 'Bildirim izni verilmedi. Cihaz ayarlarından Salname’ye izin verip bildirimleri yeniden açın.',
  unavailable: 'Uygulamanın bu sürümünde bildirimler kullanılamıyor.',
  noTopics: 'Bildirim almak için en az bir konu seçin.',
  registrationFailed: 'Sunucuya ulaşılamadı. Tercihleriniz saklandı; bağlantı kurulunca iletilecek.',
  unregistrationFailed: 'Sunucuya ulaşılamadı. Bağlantı kurulana kadar bildirim gelebilir.',
  permissionFailed: 'Bildirim izni istenemedi. Yeniden deneyin.',
  loadingTarget: 'Bildirimdeki kayıt indiriliyor…',
  targetUnavailable: 'Bildirimdeki kayda şu an ulaşılamıyor.',
};

const en: typeof tr = {
  title: 'Notifications',
  channelName: 'Important developments',
  mainSwitch: { title: 'Get alerts', subtitle: 'Important developments, as they are published' },
  topics: {
    appointments: { title: 'Appointments', subtitle: 'Governors and district governors' },
    legislation: { title: 'Legislation', subtitle: 'New laws, regulations and circulars' },
    gazette: { title: 'Official Gazette', subtitle: 'Administrative decisions' },
    news: { title: 'News', subtitle: 'From provinces and districts' },
  },
  privacy: 'The server keeps only a random ID, a notification address, the device type, your language and your topics.',
  denied: 'Notifications are not allowed. Allow them for Salname in the system settings, then turn alerts on again.',
  unavailable: 'Alerts are unavailable in this version of the app.',
  noTopics: 'Choose at least one topic to get alerts.',
  registrationFailed: 'The server could not be reached. Your choices are saved and will be sent once it is.',
  unregistrationFailed: 'The server could not be reached. Alerts may keep arriving until it is.',
  permissionFailed: 'Permission could not be requested. Please try again.',
  loadingTarget: 'Downloading the item in this alert…',
  targetUnavailable: 'The item in this alert is unavailable right now.',
};

export const alerts = { tr, en };
