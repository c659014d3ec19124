const tr = {
  title: 'PDF',
  page: 'Sayfa',
  position: 'Sayfa {{pageNumber}} / {{pageCount}}',
  zoomIn: 'Yakınlaştır',
  zoomOut: 'Uzaklaştır',
  opening: 'PDF açılıyor',
  outdated: 'Bu belgenin daha yeni bir sürümü var. Cihazdaki eski kopya gösteriliyor.',
  openInBrowser: 'Tarayıcıda aç',
  openDocument: 'Belge sayfasına git',
  download: { title: 'PDF indiriliyor', connecting: 'Bağlanıyor…' },
  jump: {
    title: 'Sayfaya git',
    label: 'Sayfa numarası (1–{{pageCount}})',
    error: '1 ile {{pageCount}} arasında bir sayı yazın.',
    submit: 'Git',
    first: 'İlk sayfa',
    last: 'Son sayfa',
  },
  failures: {
    offline: {
      title: 'Bu PDF çevrimdışı kullanılamıyor',
      message: 'Cihazda kayıtlı değil. Bağlantı gelince indirilir ve sonra internetsiz de açılır.',
    },
    noPdf: { title: 'Bu belgenin PDF’i yok', message: 'Künyesini ve varsa metnini belge sayfasında bulabilirsiniz.' },
    aborted: { title: 'İndirme durduruldu', message: 'Dosya cihaza kaydedilmedi.' },
    transferFailure: {
      title: 'PDF indirilemedi',
      message: 'Bağlantınızı ve cihazdaki boş alanı denetleyip yeniden deneyin.',
    },
    invalidResponse: {
      title: 'Kaynak geçerli bir PDF göndermedi',
      message: 'Dosya eksik geldi ya da belgenin adresi değişmiş olabilir.',
    },
    tooLarge: {
      title: 'Bu PDF çok büyük',
      message: 'Uygulama en çok {{limit}} MB boyutundaki dosyaları açar. Belgeyi tarayıcıda açabilirsiniz.',
    },
    damagedPdf: { title: 'PDF okunamadı', message: 'Dosya bozuk görünüyor. Yeniden denerseniz baştan indirilir.' },
    passwordProtected: { title: 'Bu PDF parola korumalı', message: 'Parolayı biliyorsanız belgeyi tarayıcıda açın.' },
    viewerFailure: {
      title: 'PDF gösterilemedi',
      message: 'Görüntüleyici durdu. Cihazın belleği bu dosyaya yetmemiş olabilir.',
    },
  },
  cache: {
    title: 'Önbellek',
    pdfs: 'PDF’ler',
    pdfUsage: 'Dosya sayısı: {{fileCount}} · Sınır: {{limit}} MB',
    images: 'Görseller',
    imageUsage: 'Kapaklar ve fotoğraflar',
    note: 'Sınır aşılınca en uzun süredir açılmayan PDF silinir.',
    readFailed: 'Önbellek boyutu okunamadı.',
    clear: 'Önbelleği temizle',
    confirmTitle: 'Önbellek temizlensin mi?',
    confirmMessage:
      'Silinen PDF’leri yeniden açmak için internet gerekir. Favorileriniz ve indirilen mevzuat metinleri silinmez.',
    cleared: 'Önbellek temizlendi.',
    clearFailed: 'Önbellek temizlenemedi. Yeniden deneyin.',
  },
};

const en: typeof tr = {
  title: 'PDF',
  page: 'Page',
  position: 'Page {{pageNumber}} / {{pageCount}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  opening: 'Opening the PDF',
  outdated: 'A newer version of this document exists. This is the older copy on your device.',
  openInBrowser: 'Open in browser',
  openDocument: 'Go to the document',
  download: { title: 'Downloading the PDF', connecting: 'Connecting…' },
  jump: {
    title: 'Go to page',
    label: 'Page number (1–{{pageCount}})',
    error: 'Enter a number from 1 to {{pageCount}}.',
    submit: 'Go',
    first: 'First page',
    last: 'Last page',
  },
  failures: {
    offline: {
      title: 'This PDF is unavailable offline',
      message: 'It is not saved on this device. It will download when you reconnect, and then opens offline too.',
    },
    noPdf: { title: 'This document has no PDF', message: 'Its details and any text are on the document’s page.' },
    aborted: { title: 'Download stopped', message: 'The file was not saved on this device.' },
    transferFailure: {
      title: 'The PDF could not be downloaded',
      message: 'Check your connection and the free space on this device, then try again.',
    },
    invalidResponse: {
      title: 'The source did not send a valid PDF',
      message: 'The file arrived incomplete, or the document’s address may have changed.',
    },
    tooLarge: {
      title: 'This PDF is too large',
      message: 'The app opens files of up to {{limit}} MB. You can open this one in your browser.',
    },
    damagedPdf: {
      title: 'The PDF could not be read',
      message: 'The file seems to be damaged. Trying again downloads it afresh.',
    },
    passwordProtected: {
      title: 'This PDF needs a password',
      message: 'If you know the password, open the document in your browser.',
    },
    viewerFailure: {
      title: 'The PDF could not be shown',
      message: 'The viewer stopped. This device may not have enough memory for the file.',
    },
  },
  cache: {
    title: 'Cache',
    pdfs: 'PDFs',
    pdfUsage: 'Files: {{fileCount}} · Limit: {{limit}} MB',
    images: 'Images',
    imageUsage: 'Covers and photos',
    note: 'Over the limit, the PDF that was opened longest ago is removed.',
    readFailed: 'The cache size could not be read.',
    clear: 'Clear cache',
    confirmTitle: 'Clear the cache?',
    confirmMessage: 'You will need a connection to open these PDFs again. Favourites and downloaded legal texts stay.',
    cleared: 'Cache cleared.',
    clearFailed: 'The cache could not be cleared. Please try again.',
  },
};

export const pdf = { tr, en };
