import { openBundledDatabase } from '../../../../dev/testing/databases';
import { getNewsDetail, listNews, listNewsOfUnit } from './newsQueries';

const database = openBundledDatabase();

it('lists the newest item first', async () => {
  const dates = (await listNews(database)).map(({ publishedAt }) => publishedAt);

  expect(dates).toEqual(dates.toSorted().reverse());
});

it("matches a unit's whole id, not a part of another id", async () => {
  // Esenyurt's id, 2053, contains Rize's, 53.
  const ids = (await listNewsOfUnit(database, '53')).map(({ id }) => id);

  expect(ids).not.toContain('esenyurt-bir-milyonu-asti');
});

it("keeps the editor's order of related documents", async () => {
  const detail = await getNewsDetail(database, 'buyuksehirler-ve-diger-iller');

  expect(detail?.documents.map(({ id }) => id)).toEqual(['kanun-6360', 'kanun-5216', 'kanun-5302']);
});

it('finds a source for every model-written item', async () => {
  const items = await listNews(database);

  expect(items.filter((item) => item.isModelWritten && item.sourceUrls.length === 0)).toEqual([]);
});
