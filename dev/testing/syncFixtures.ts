import { computeContentHash } from '@salname/dataset/node/contentHash';
import { readDataDirectory } from '@salname/dataset/node/dataDirectory';
import { DATA_DIRECTORY } from '@salname/dataset/node/paths';
import type { Posting } from '@salname/dataset/records/people';
import { SCHEMA_VERSION } from '@salname/dataset/sqlite/schema';
import type { Delta, TableChanges } from '@salname/dataset/sync/protocol';
import { type Dataset, mapTables, type TableName } from '@salname/dataset/tables';

const { dataset: bundledDataset } = readDataDirectory(DATA_DIRECTORY);

export const GOVERNOR = { id: 'deniz-ornek', fullName: 'Deniz Örnek', photoUrl: null };
export const DISTRICT_GOVERNOR = { id: 'ilke-deneme', fullName: 'İlke Deneme', photoUrl: null };

export const GOVERNOR_POSTING: Posting = {
  id: 'deniz-ornek-14',
  personId: GOVERNOR.id,
  title: 'governor',
  unitType: 'province',
  unitId: '14',
  startDate: '2024-02-12',
  endDate: null,
  observedDate: null,
  sourceId: 'sample-source',
};

const districts = bundledDataset.districts.filter(({ provinceId }) => provinceId === '14');
export const GEREDE = districts.find(({ name }) => name === 'Gerede')!;

export const DISTRICT_POSTING: Posting = {
  ...GOVERNOR_POSTING,
  id: 'ilke-deneme-gerede',
  personId: DISTRICT_GOVERNOR.id,
  title: 'district_governor',
  unitType: 'district',
  unitId: GEREDE.id,
};

/** The province of Bolu, with fictional office holders. */
export const SAMPLE_DATASET: Dataset = {
  ...mapTables(() => []),
  provinces: bundledDataset.provinces.filter(({ id }) => id === '14'),
  districts,
  population: bundledDataset.population.filter(({ unitId }) => unitId === '14'),
  institutions: bundledDataset.institutions.filter(({ unitId }) => unitId === '14'),
  documents: bundledDataset.documents.filter(({ section }) => section === 'legislation').slice(0, 5),
  sources: [{ id: 'sample-source', title: 'Örnek', url: 'https://example.org/', publisher: 'Örnek', date: null }],
  people: [GOVERNOR, DISTRICT_GOVERNOR],
  postings: [GOVERNOR_POSTING, DISTRICT_POSTING],
};

export type Changes = { [Table in TableName]?: Partial<TableChanges[Table]> };

/** The phone only stores `contentHash`, so any digest serves. */
export function createDelta(from: number, to: number, changes: Changes): Delta {
  const tables = mapTables((table) => ({ changed: [], removed: [], ...changes[table] })) as TableChanges;
  const contentHash = computeContentHash(mapTables((table) => tables[table].changed) as Dataset);
  return { schemaVersion: SCHEMA_VERSION, from, to, contentHash, tables };
}

export function createPeople(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: `kisi-${index}`,
    fullName: `Örnek Kişi ${index}`,
    photoUrl: null,
  }));
}
