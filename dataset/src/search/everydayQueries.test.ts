import { openBundledDatabase } from '../../../dev/testing/databases';
import { searchDataset } from './searchDataset';

const database = openBundledDatabase();

async function findFirstHit(query: string) {
  return (await searchDataset(database, query)).groups[0]?.hits[0];
}

describe.each(
  Object.entries({
    'an inflected word': [
      ['ankarada', 'Ankara'],
      ['vanda', 'Van'],
      ['rizenin', 'Rize'],
      ['trabzondan', 'Trabzon'],
      ['ankara valilik', 'Ankara Valiliği'],
      ['özel idare kanunu', 'İl Özel İdaresi Kanunu'],
      ['il idare kanunu', 'İl İdaresi Kanunu'],
      ['köy kanun', 'Köy Kanunu'],
    ],
    'an unfinished word with a typo': [
      ['diyrab', 'Diyarbakır'],
      ['zongld', 'Zonguldak'],
      ['ankara valilg', 'Ankara Valiliği'],
    ],
    'a question about a unit': [
      ['bolu nüfusu', 'Bolu'],
      ['trabzon of nüfusu', 'Of'],
      ['population of izmir', 'İzmir'],
      ['plaka 34', 'İstanbul'],
      ['34 istanbul', 'İstanbul'],
      ['34 pendik', 'Pendik'],
      ['Bolu ili Gerede ilçesi', 'Gerede'],
    ],
    'a question about former holders': [
      ['eski bolu valisi', 'Bolu'],
      ['bolu valileri', 'Bolu'],
      ['former governor of bolu', 'Bolu'],
    ],
    'a question about a mayor': [
      ['pendik belediye başkanı', 'Pendik Belediyesi'],
      ['mayor of pendik', 'Pendik Belediyesi'],
    ],
    'an abbreviation or synonym': [
      ['tck', 'Türk Ceza Kanunu'],
      ['belediye yasası', 'Belediye Kanunu'],
      ['ODTÜ', 'Orta Doğu Teknik Üniversitesi'],
      ['bolu afad', 'Bolu İl Afet ve Acil Durum Müdürlüğü'],
    ],
    'pasted text': [
      ['T.C. Ankara Valiliği', 'Ankara Valiliği'],
      ['\ufb01nike', 'Finike'],
      ['Kah\u00adra\u00adman\u00admaraş', 'Kahramanmaraş'],
      ['657 sayılı Devlet Memurları Kanunu', 'Devlet Memurları Kanunu'],
    ],
  }),
)('%s', (_, cases) => {
  it.each(cases)('%s finds %s first', async (query, name) => {
    expect((await findFirstHit(query))?.name).toBe(name);
  });
});

it.each(['ankaranın valisi', 'ankara il valisi', 'yeni ankara valisi', 'ankara valisinin adı'])(
  '%s finds the governor of Ankara',
  async (query) => expect((await findFirstHit(query))?.id).toBe((await findFirstHit('ankara valisi'))!.id),
);

it.each(['Sayın _', 'Dr. _', '_ kimdir', 'Ankara Valisi _'])('finds the person in "%s"', async (template) => {
  const { id, name } = (await findFirstHit('ankara valisi'))!;
  expect((await findFirstHit(template.replace('_', name)))?.id).toBe(id);
});

it('lists the district governors of a province', async () => {
  expect((await findFirstHit('istanbul kaymakamları'))?.group).toBe('people');
});

it.each([
  ['5442 11/Ç', 'Ç'],
  ['5442 11ç'.normalize('NFD'), 'Ç'],
  ['5442 9/i', 'İ'],
  ['5442 9/ı', 'I'],
  ['İl İdaresi Kanunu 9/I', 'I'],
])('%s links to clause %s', async (query, clause) => {
  expect((await findFirstHit(query))?.reference?.clause).toBe(clause);
});

it('links to an article of an abbreviated law', async () => {
  expect(await findFirstHit('657 sayılı DMK 125')).toMatchObject({ id: 'kanun-657', reference: { article: '125' } });
});

it('finds a circular by its noun and number', async () => {
  expect(await findFirstHit('genelge 2026/15')).toMatchObject({ details: { category: 'circular', number: '2026/15' } });
});

it.each(['2026/9 esas', 'Esas No: 2026/9', '2026/197 karar', '2026/9 E., 2026/197 K.'])(
  '%s finds the court decision',
  async (query) => expect(await findFirstHit(query)).toMatchObject({ details: { number: 'E: 2026/9, K: 2026/197' } }),
);

it('finds news by a word of its summary alone', async () => {
  expect((await findFirstHit('çevrim içi'))?.group).toBe('news');
});

it('reads a single letter as an initial in a name', async () => {
  const { id, name } = (await findFirstHit('istanbul valisi'))!;
  expect((await findFirstHit(name.replace(/^(.)\S+/, '$1.')))?.id).toBe(id);
});

it('does not read a single letter as a prefix in a title', async () => {
  expect((await searchDataset(database, 'e-devlet')).groups).toEqual([]);
});

it('puts a law above its newer regulation', async () => {
  expect((await findFirstHit('bilgi edinme'))?.name).toBe('Bilgi Edinme Hakkı Kanunu');
});

it('puts an institution above the regulations that carry its name', async () => {
  expect((await findFirstHit('hacettepe'))?.name).toBe('Hacettepe Üniversitesi');
});

it.each(['xyzxyz', 'zngld'])('finds nothing for %s, which is past the typo limit', async (query) => {
  expect((await searchDataset(database, query)).groups).toEqual([]);
});
