import { BUNDLED_DATASET } from '../../../dev/testing/decrees';
import { createOfficeIndex, resolvePost } from './offices';

const index = createOfficeIndex(BUNDLED_DATASET);

it('resolves the label of every office to that office', () => {
  const mismatches = index.offices.filter((office) => {
    const resolution = resolvePost(index, office.label);
    return resolution.kind !== 'office' || resolution.office !== office;
  });
  expect(mismatches).toEqual([]);
});

it.each([
  ['Gümüşhane-Torul Kaymakamı', 'Gümüşhane - Torul Kaymakamı'],
  ['BURSA – YILDIRIM KAYMAKAMI', 'Bursa - Yıldırım Kaymakamı'],
  ['Bursa/Yıldırım Kaymakamlığına', 'Bursa - Yıldırım Kaymakamı'],
  ['Pendik Kaymakamı', 'İstanbul - Pendik Kaymakamı'],
  ['Van - Edremit Kaymakamı', 'Van - Edremit Kaymakamı'],
  ['Hakkâri Valiliğine', 'Hakkari Valisi'],
  ['Trabzon Vali Yrd.', 'Trabzon Vali Yardımcısı'],
])('resolves "%s" to %s', (post, label) => {
  expect(resolvePost(index, post)).toMatchObject({ kind: 'office', office: { label } });
});

it.each([
  'İçişleri Bakanlığı emrine',
  'Vali-Mülkiye Başmüfettişi',
  'Düzce Valiliği Kaymakam Adayı',
  'Kars Valiliği İl Hukuk İşleri Müdürü',
  'İller İdaresi Genel Müdür Yardımcılığına',
  'Kars Eski Valisi',
  'Merkez Valisi',
  'Bolu - Seben Kaymakam Vekili',
])('treats "%s" as a post that is not a posting', (post) => {
  expect(resolvePost(index, post)).toEqual({ kind: 'other' });
});

it.each([
  ['a misspelt district', 'Bursa - Yıldrım Kaymakamı', 'Bursa - Yıldırım Kaymakamı'],
  ['a misspelt province', 'Trabzn Valisi', 'Trabzon Valisi'],
  ['a misspelt title', 'Bolu - Mudurnu Kaymakmı', 'Bolu - Mudurnu Kaymakamı'],
  ['a missing title', 'Bursa - Yıldırım', 'Bursa - Yıldırım Kaymakamı'],
  ['a misspelt district with no title', 'Bursa - Yıldrım', 'Bursa - Yıldırım Kaymakamı'],
  ['the wrong province', 'Bursa - Pendik Kaymakamı', 'İstanbul - Pendik Kaymakamı'],
  ['an office with a second title', 'Kars Valisi ve Belediye Başkan Vekili', 'Kars Valisi'],
])('suggests the office for %s', (_, post, label) => {
  expect(resolvePost(index, post)).toEqual({ kind: 'unresolved', suggestions: expect.arrayContaining([label]) });
});

it('lists every district of a name that has no province', () => {
  expect(resolvePost(index, 'Edremit Kaymakamı')).toEqual({
    kind: 'unresolved',
    suggestions: ['Balıkesir - Edremit Kaymakamı', 'Van - Edremit Kaymakamı'],
  });
});

it('does not resolve a central district, which has no district governor', () => {
  expect(resolvePost(index, 'Bolu - Merkez Kaymakamı')).toEqual({ kind: 'centralDistrict' });
});

it('suggests no district for an unknown title', () => {
  expect(resolvePost(index, 'Büyükelçi')).toEqual({ kind: 'unresolved', suggestions: [] });
});
