import type { LegalDocument } from '@salname/dataset/records/documents';

import { computeSha256 } from './nodeApi';

function createRoutineArticle(number: number) {
  return `Madde
${number} –
Uçurtma şenliğinin ${number} numaralı alanı, her yıl ilkbahardan önce şenlik
kurulu tarafından denetlenir ve sonuç bir tutanakla belgelenir.`;
}

function createRoutineArticles(firstNumber: number, lastNumber: number) {
  return Array.from({ length: lastNumber - firstNumber + 1 }, (_, index) => createRoutineArticle(firstNumber + index));
}

/** An invented act, laid out as mevzuat.gov.tr's text export is: wrapped lines, notes and closing footnotes. */
export const FICTIONAL_LAW_TEXT = [
  'UÇURTMA ŞENLİKLERİ KANUNU\n[1]',
  'Kanun Numarası : 9901',
  'BİRİNCİ\nBÖLÜM',
  'Genel\nHükümler',
  'Amaç',
  `Madde 1 – (Değişik:
1/4/2001-9950/1 md.)`,
  `Bu Kanunun
amacı, uçurtma şenliklerinin güvenle yapılmasını sağlamaktır.`,
  'Dayanak',
  `Madde 2 –
Şenlik alanındaki kolluk hizmetlerinde 4/7/1934 tarihli ve 2559 sayılı Polis Vazife ve Salahiyet
Kanunu, rüzgâr ölçümünde 9977 sayılı Rüzgâr Kanunu uygulanır.`,
  'İKİNCİ BÖLÜM',
  'Şenlik Alanları',
  ...createRoutineArticles(3, 10),
  'Madde\n11 –\n[2]',
  `A) Şenlik başkanı, alandaki bütün uçurtma görevlilerinin
amiridir ve iplerin dolaşmaması için gereken tedbirleri alır.`,
  `B)
Şenlik başkanı, rüzgârın yönünü her saat başında ilan eder.`,
  'C)',
  `(Ek cümle: 2/5/2010-9960/3 md.)
Fırtına beklenen günlerde şenlik başkanı uçurtmaların
indirilmesine karar verebilir.`,
  'Bu karar alandaki çanla duyurulur ve gün batımına kadar geçerlidir.\n[3]',
  `Ç)
Kopan uçurtmalar kayıp eşya çadırına teslim edilir.`,
  'Kuyruk uzunluğu',
  'Madde 12 –\nUçurtma kuyruğu on metreyi geçemez.',
  'Gece uçuşu',
  'Madde 12/A-\n(Ek: 2/5/2010-9960/4 md.)',
  'Gece uçurulan uçurtmalara fener takılır.',
  'ÜÇÜNCÜ BÖLÜM',
  'Denetim ve Son Hükümler',
  ...createRoutineArticles(13, 78),
  'Ek\nMadde 2 – (Ek: 2/5/2010-9960/5 md.)',
  'Şenlikte dereceye girenlere makara verilir.',
  'Geçici\nMadde 3 –\nEski fenerler bir yıl daha kullanılabilir.',
  'Madde 79 –\nBu Kanun ilk rüzgârlı günde yürürlüğe girer.',
  'Madde 80 –\nBu Kanun hükümlerini Şenlik Kurulu yürütür.',
  '9901\nSAYILI KANUNA EK VE DEĞİŞİKLİK GETİREN MEVZUATIN',
  'YÜRÜRLÜĞE GİRİŞ TARİHİNİ GÖSTERİR LİSTE',
  'Değiştiren Kanun',
  'Maddeler',
  'Tarih',
  ...['9950', '1', '1/5/2001', '9960', 'Ek Madde 2', '1/6/2010'],
  '[1]',
  'Bu metin kurgusaldır ve yalnızca deneme amacıyla yazılmıştır.',
  '[2]',
  '2/5/2010 tarihli ve 9960 sayılı Kanunla, bu maddedeki “şenlikçi” ibaresi\n“şenlik başkanı” olmuştur.',
  '[3]',
  'Çanın yerine düdük de kullanılabileceği 9950 sayılı Kanunla kabul edilmiştir.',
].join('\n\n');

/** Returns the record of the invented act, with `text` as its published body. */
export function createFictionalLaw(fields: Partial<LegalDocument> = {}, text = FICTIONAL_LAW_TEXT) {
  return {
    id: 'kanun-9901',
    section: 'legislation',
    docType: 'law',
    category: null,
    number: '9901',
    title: 'Uçurtma Şenlikleri Kanunu',
    date: '1999-04-01',
    adoptionDate: '1999-03-25',
    gazetteNumber: '99001',
    issuer: null,
    sourceUrl: 'https://example.org/9901',
    pdfUrl: 'https://example.org/9901.pdf',
    isCore: false,
    duplicateOfId: null,
    textSha256: computeSha256(text),
    textByteCount: Buffer.byteLength(text),
    textAsOfDate: '2027-01-02',
    textQuality: 'digital',
    pdfSha256: null,
    pdfByteCount: null,
    ...fields,
  } as LegalDocument & { textSha256: string };
}
