import { openBundledDatabase } from '../../../dev/testing/databases';
import { createDelta, GOVERNOR_POSTING } from '../../../dev/testing/syncFixtures';
import type { PostingTitle } from '../records/people';
import { readRecords } from '../sqlite/rowReader';
import { writeDelta } from '../sqlite/rowWriter';
import { searchDataset } from './searchDataset';

const database = openBundledDatabase();

async function addHolder(fullName: string, title: PostingTitle, unitName: string, dates = {}) {
  const [unit] = await database.query<{ id: string }>('SELECT id FROM units WHERE name = ?', [unitName]);
  const posting = { ...GOVERNOR_POSTING, id: `${fullName}-${unitName}`, personId: fullName, title, unitId: unit!.id };
  const people = { changed: [{ id: fullName, fullName, photoUrl: null }] };
  await writeDelta(database, createDelta(1, 1, { people, postings: { changed: [{ ...posting, ...dates }] } }));
}

async function findFirstNames(query: string) {
  return (await searchDataset(database, query)).groups[0]?.hits.map(({ name }) => name);
}

beforeAll(async () => {
  const removed = (await readRecords(database, 'postings')).map(({ id }) => id);
  await writeDelta(database, createDelta(1, 1, { postings: { removed } }));
  await addHolder('Deniz Örnek', 'governor', 'Şanlıurfa');
  await addHolder('Ada Örnek', 'governor', 'Şanlıurfa', { startDate: '2020', endDate: '2024' });
  await addHolder('Ege Deneme', 'deputy_governor', 'Şanlıurfa');
  await addHolder('Su Deneme', 'deputy_governor', 'Şanlıurfa');
  await addHolder('İlke Deneme', 'district_governor', 'Pendik');
  await addHolder('İlke Deneme', 'district_governor', 'Tuzla');
  await addHolder('Selim Örnek', 'district_governor', 'Of');
  await addHolder('Can Örnek', 'district_governor', 'Kahramankazan');
  await addHolder('Önceki Kayıt', 'governor', 'Bolu', { startDate: '2021' });
  await addHolder('Sonraki Kayıt', 'governor', 'Bolu', { startDate: '2025' });
});

it.each([
  'urfa valisi',
  "Şanlıurfa'nın valisi kim",
  '63 valisi',
  'urfa valis',
  'şanlıurfa vali',
  'sanliufra vlaisi',
  'governor of urfa',
  'who is the governor of Şanlıurfa',
  'urfa governor',
])('%s finds the current governor alone', async (query) => {
  expect(await findFirstNames(query)).toEqual(['Deniz Örnek']);
});

it.each(['pendik kaymakamı', 'istanbul pendik kaymakam', 'pendik ilçe kaymakamı', 'district governor of pendik'])(
  '%s finds the district governor',
  async (query) => expect(await findFirstNames(query)).toEqual(['İlke Deneme']),
);

it.each(['pendik governor', 'governor of pendik', 'pendik valisi'])(
  '%s reads the governor of a district as its district governor',
  async (query) => expect(await findFirstNames(query)).toEqual(['İlke Deneme']),
);

it('shows the district İzmit, not the governor of İzmir', async () => {
  expect(await findFirstNames('izmit valisi')).toEqual(['İzmit']);
});

it.each(['urfa vali yardımcısı', 'urfa vali yar', 'deputy governors of urfa'])(
  '%s finds every deputy',
  async (query) => {
    expect(await findFirstNames(query)).toEqual(['Ege Deneme', 'Su Deneme']);
  },
);

it.each(['of kaymakamı', 'district governor of of'])('%s reads Of as the district', async (query) => {
  expect(await findFirstNames(query)).toEqual(['Selim Örnek']);
});

it('shows the latest start among two current governors', async () => {
  expect(await findFirstNames('bolu valisi')).toEqual(['Sonraki Kayıt']);
});

it('lists a holder of two districts once', async () => {
  expect(await findFirstNames('istanbul kaymakamı')).toEqual(['İlke Deneme']);
});

it('shows a holder of two districts with the posting that was asked for', async () => {
  const [people] = (await searchDataset(database, 'tuzla kaymakamı')).groups;
  expect(people?.hits[0]?.details).toMatchObject({ postings: [{ unit: { name: 'Tuzla' } }] });
});

it('shows a district without a holder, not a namesake', async () => {
  expect(await findFirstNames('selim kaymakamı')).toEqual(['Selim']);
});

it('shows a district without a holder, not the holder of a similarly spelt one', async () => {
  expect((await findFirstNames('kozan kaymakamı'))?.[0]).toBe('Kozan');
});

it('finds a person by title and name', async () => {
  expect(await findFirstNames('vali deniz örnek')).toEqual(['Deniz Örnek']);
});

describe('a name with a unit', () => {
  it.each([
    ['deniz örnek urfa', 'Deniz Örnek'],
    ['şanlı urfa deniz örnek', 'Deniz Örnek'],
    ['ada örnek şanlıurfa', 'Ada Örnek'],
    ['ilke deneme istanbul', 'İlke Deneme'],
  ])('%s finds %s, who serves or served there', async (query, name) => {
    expect(await findFirstNames(query)).toEqual([name]);
  });

  it('finds nobody in a unit where the person never served', async () => {
    expect(await findFirstNames('deniz örnek bolu')).toBeUndefined();
  });

  it('shows the posting in that unit', async () => {
    const [people] = (await searchDataset(database, 'ilke deneme tuzla')).groups;
    expect(people?.hits[0]?.details).toMatchObject({ postings: [{ unit: { name: 'Tuzla' } }] });
  });
});

it('ranks people of one surname by current office', async () => {
  const names = (await searchDataset(database, 'örnek')).groups.find(({ group }) => group === 'people')?.hits;
  expect([names?.at(0)?.name, names?.at(-1)?.name]).toEqual(['Deniz Örnek', 'Ada Örnek']);
});
