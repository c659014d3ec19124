const tr = {
  title: 'Veriler',
  version: 'Veri sürümü {{version}}',
  lastSync: 'Son eşitleme: {{time}}',
  neverSynced: 'Henüz eşitlenmedi',
  syncNow: 'Şimdi eşitle',
  syncing: 'Eşitleniyor',
  schedule: 'Uygulamayı açtığınızda veriler günde bir kez kendiliğinden eşitlenir.',
  noApiUrl: 'Bu kurulumda sunucu adresi tanımlı değil. Veriler güncellenmez; cihazdaki veriler kullanılır.',
  offline: 'Çevrim dışısınız. Cihazdaki veriler kullanılıyor; eşitlemek için internete bağlanın.',
  progress: {
    checking: 'Yeni sürüm denetleniyor…',
    downloading: 'Güncelleme indiriliyor: {{size}}',
    applying: 'Güncelleme doğrulanıp kaydediliyor…',
  },
  updated: 'Veriler güncellendi.',
  current: 'Verileriniz güncel.',
  failures: {
    unreachable: 'Sunucuya ulaşılamadı. Bağlantınızı denetleyip yeniden deneyin.',
    timeout: 'Sunucu zamanında yanıt vermedi. Bağlantınızı denetleyip yeniden deneyin.',
    serverError: 'Sunucu şu anda hizmet veremiyor. Biraz sonra yeniden deneyin.',
    invalidData: 'Gelen güncelleme doğrulanamadı. Daha sonra ya da başka bir ağda yeniden deneyin.',
    appOutdated: 'Yeni verileri almak için Salname’yi uygulama mağazasından güncelleyin.',
    diskFull: 'Cihazda yeterli boş alan yok. Yer açıp yeniden deneyin.',
    writeFailed: 'Güncelleme cihaza kaydedilemedi. Uygulamayı kapatıp açarak yeniden deneyin.',
  },
  dataKept: 'Mevcut verileriniz korundu.',
};

const en: typeof tr = {
  title: 'Data',
  version: 'Dataset version {{version}}',
  lastSync: 'Last sync: {{time}}',
  neverSynced: 'Not synced yet',
  syncNow: 'Sync now',
  syncing: 'Syncing',
  schedule: 'The data syncs automatically once a day, when you open the app.',
  noApiUrl: 'This build has no server address. It uses the data on this device and receives no updates.',
  offline: 'You are offline and using the data on this device. Connect to the internet to sync.',
  progress: {
    checking: 'Checking for a new version…',
    downloading: 'Downloading the update: {{size}}',
    applying: 'Verifying and saving the update…',
  },
  updated: 'The data has been updated.',
  current: 'Your data is up to date.',
  failures: {
    unreachable: 'The server could not be reached. Check your connection and try again.',
    timeout: 'The server did not respond in time. Check your connection and try again.',
    serverError: 'The server is unavailable at the moment. Try again shortly.',
    invalidData: 'The update could not be verified. Try again later or on another network.',
    appOutdated: 'Update Salname from the app store to receive the new data.',
    diskFull: 'This device is out of storage. Free some space and try again.',
    writeFailed: 'The update could not be saved on this device. Restart the app and try again.',
  },
  dataKept: 'Your existing data is unchanged.',
};

export const sync = { tr, en };
