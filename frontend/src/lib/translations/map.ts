const tr = {
  search: 'İl, ilçe, kişi veya mevzuat ara',
  description: 'Türkiye haritası. Birim seçmek için liste düğmesini kullanın.',
  open: 'Aç',
  reset: 'Tüm Türkiye’yi göster',
  zoomIn: 'Yakınlaştır',
  zoomOut: 'Uzaklaştır',
  attribution: '© OpenStreetMap katkıcıları',
  schematic: 'Sınırlar şematik ve yaklaşıktır',
  noGeometry: 'Bu birimin sınırları henüz haritada yok.',
  loadFailed: 'İlçe sınırları yüklenemedi.',
  seas: { black: 'Karadeniz', mediterranean: 'Akdeniz', aegean: 'Ege Denizi', marmara: 'Marmara Denizi' },
  list: {
    show: 'Liste olarak göster',
    provinces: 'İller',
    districts: '{{name}} ilçeleri',
    allProvinces: 'Tüm iller',
  },
  layers: {
    boundaries: 'Sınırlar',
    population: 'Nüfus',
    density: 'Yoğunluk',
    change: 'Değişim',
    development: 'Gelişmişlik',
  },
  legend: {
    titles: {
      population: 'Nüfus',
      density: 'Nüfus yoğunluğu',
      change: 'Nüfus değişimi',
      development: 'Gelişmişlik kademesi',
    },
    sources: {
      population: 'kişi · TÜİK {{populationYear}}',
      density: 'kişi/km² · TÜİK {{populationYear}}, HGM',
      change: 'yüzde · TÜİK {{baseYear}}–{{populationYear}}',
      development: '1 en yüksek · SEGE {{developmentYear}}',
    },
    levels: { province: 'İl ölçeği', district: 'İlçe ölçeği' },
    breaks: 'Renk sınıflarının eşikleri: {{values}}',
    noData: 'Veri yok',
  },
  developmentLevel: '{{level}}. kademe',
  ranks: { province: '{{total}} il içinde {{rank}}.', district: '{{total}} ilçe içinde {{rank}}.' },
  nearMe: {
    button: 'Yakınımda',
    inside: 'Buradasınız',
    approximate: 'Yaklaşık',
    nearest: 'En yakın',
    seatDistance: 'İlçe merkezine {{distance}} km',
    distance: '{{distance}} km uzakta',
    denied: {
      title: 'Konum izni gerekli',
      message: 'Bulunduğunuz ilçeyi göstermek için konumunuz bir kez okunur. Saklanmaz ve hiçbir yere gönderilmez.',
    },
    blocked: {
      title: 'Konum izni kapalı',
      message:
        'Bulunduğunuz ilçeyi görmek için ayarlardan Salname’ye konum izni verin. Konumunuz saklanmaz ve hiçbir yere gönderilmez.',
    },
    disabled: {
      title: 'Konum hizmetleri kapalı',
      message: 'Bulunduğunuz ilçeyi görmek için cihaz ayarlarından konum hizmetlerini açın.',
    },
    unavailable: {
      title: 'Konum alınamadı.',
      message: 'Cihazınız konumunu belirleyemedi. Açık bir alanda yeniden deneyin.',
    },
  },
};

const en: typeof tr = {
  search: 'Search places, people or legislation',
  description: 'Map of Türkiye. Use the list button to choose a unit.',
  open: 'Open',
  reset: 'Show all of Türkiye',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  attribution: '© OpenStreetMap contributors',
  schematic: 'Boundaries are schematic and approximate',
  noGeometry: 'This unit’s boundaries are not on the map yet.',
  loadFailed: 'District boundaries could not be loaded.',
  seas: { black: 'Black Sea', mediterranean: 'Mediterranean', aegean: 'Aegean Sea', marmara: 'Sea of Marmara' },
  list: {
    show: 'Show as a list',
    provinces: 'Provinces',
    districts: 'Districts of {{name}}',
    allProvinces: 'All provinces',
  },
  layers: {
    boundaries: 'Boundaries',
    population: 'Population',
    density: 'Density',
    change: 'Change',
    development: 'Development',
  },
  legend: {
    titles: {
      population: 'Population',
      density: 'Population density',
      change: 'Population change',
      development: 'Development level',
    },
    sources: {
      population: 'people · TÜİK {{populationYear}}',
      density: 'people/km² · TÜİK {{populationYear}}, HGM',
      change: 'percent · TÜİK {{baseYear}}–{{populationYear}}',
      development: '1 is highest · SEGE {{developmentYear}}',
    },
    levels: { province: 'Province scale', district: 'District scale' },
    breaks: 'Colour class thresholds: {{values}}',
    noData: 'No data',
  },
  developmentLevel: 'Level {{level}}',
  ranks: { province: 'No. {{rank}} of {{total}} provinces', district: 'No. {{rank}} of {{total}} districts' },
  nearMe: {
    button: 'Near me',
    inside: 'You are here',
    approximate: 'Approximate',
    nearest: 'Nearest',
    seatDistance: '{{distance}} km from the district seat',
    distance: '{{distance}} km away',
    denied: {
      title: 'Location permission is needed',
      message: 'Your position is read once, to show which district you are in. It is never stored or sent.',
    },
    blocked: {
      title: 'Location permission is off',
      message:
        'To see which district you are in, allow Salname to use your location in Settings. Your position is never stored or sent.',
    },
    disabled: {
      title: 'Location services are off',
      message: 'To see which district you are in, turn on location services in your device’s settings.',
    },
    unavailable: {
      title: 'Location unavailable.',
      message: 'Your device could not find its position. Try again outdoors.',
    },
  },
};

export const map = { tr, en };
