import * as fc from 'fast-check';

import { readDataset } from '../../../dev/testing/databases';
import {
  type Changes,
  createDelta,
  createPeople,
  DISTRICT_POSTING,
  GEREDE,
  GOVERNOR,
  GOVERNOR_POSTING,
  SAMPLE_DATASET,
} from '../../../dev/testing/syncFixtures';
import { openNodeConnection } from '../node/sqliteConnection';
import { createDatabase, type Database } from '../sqlite/database';
import { migrateDatabase } from '../sqlite/migrate';
import { writeDelta } from '../sqlite/rowWriter';
import { DATASET_MIGRATIONS } from '../sqlite/schema';
import { createSnapshot } from '../sync/protocol';
import type { Dataset } from '../tables';
import { hashRecordId } from './entryKey';
import { searchDataset } from './searchDataset';
import { findCorrections } from './vocabulary';

const BOLU = SAMPLE_DATASET.provinces[0]!;
const OTHER_PROVINCE = { ...BOLU, id: '90', name: 'Başkail' };

async function openDatabase(dataset: Dataset, ...changeList: Changes[]) {
  const database = createDatabase(openNodeConnection(':memory:'));
  await migrateDatabase(database, DATASET_MIGRATIONS);
  await writeDelta(database, createSnapshot(dataset, { version: 1, contentHash: '' }));
  for (const changes of changeList) await writeDelta(database, createDelta(1, 2, changes));
  return database;
}

function readIndex(database: Database) {
  const tables = ['searchEntries', 'searchTextTerms', 'searchWords'];
  return Promise.all(tables.map((table) => database.query(`SELECT * FROM ${table} ORDER BY 1`)));
}

async function findIds(database: Database, query: string) {
  return (await searchDataset(database, query)).groups.flatMap(({ hits }) => hits.map(({ id }) => id));
}

it('finds an added record despite a typo in its new word', async () => {
  const changed = [{ ...GEREDE, id: '9001', name: 'Örnekkent' }];
  expect(await findIds(await openDatabase(SAMPLE_DATASET, { districts: { changed } }), 'ornekknet')).toEqual(['9001']);
});

it('no longer finds a record by its previous name', async () => {
  const changed = [{ ...GEREDE, name: 'Örnekkent' }];
  expect(await findIds(await openDatabase(SAMPLE_DATASET, { districts: { changed } }), 'gerede')).toEqual([]);
});

it('no longer corrects a term to the words of a removed record', async () => {
  const added = { districts: { changed: [{ ...GEREDE, id: '9001', name: 'Denemeköy' }] } };
  const database = await openDatabase(SAMPLE_DATASET, added, { districts: { removed: ['9001'] } });
  expect((await findCorrections(database, ['denemekyo'])).get('denemekyo')).toEqual([]);
});

it('finds a district by the new name of its province', async () => {
  const database = await openDatabase(SAMPLE_DATASET, { provinces: { changed: [{ ...BOLU, name: 'Yeniil' }] } });
  expect(await findIds(database, 'yeniil gerede')).toEqual([GEREDE.id]);
});

it('finds an institution by a new alias of its province', async () => {
  const database = await openDatabase(SAMPLE_DATASET, { provinces: { changed: [{ ...BOLU, aliases: ['Takmaad'] }] } });
  expect(await findIds(database, 'takmaad')).toContain(SAMPLE_DATASET.institutions[0]!.id);
});

it('shows the new population of a unit whose name is unchanged', async () => {
  const database = await openDatabase(SAMPLE_DATASET, { districts: { changed: [{ ...GEREDE, population: 7 }] } });
  expect((await searchDataset(database, 'gerede')).groups[0]?.hits[0]?.details).toMatchObject({ population: 7 });
});

it('drops a removed posting from its person and from office queries', async () => {
  const database = await openDatabase(SAMPLE_DATASET, { postings: { removed: [GOVERNOR_POSTING.id] } });
  expect(await findIds(database, 'bolu valisi')).toEqual([BOLU.id]);
  expect((await searchDataset(database, GOVERNOR.fullName)).groups[0]?.hits[0]?.details).toHaveProperty('postings', []);
});

it('drops a posting from its previous person when it moves to another', async () => {
  const [person] = createPeople(1);
  const postings = { changed: [{ ...GOVERNOR_POSTING, personId: person!.id }] };
  const database = await openDatabase(SAMPLE_DATASET, { people: { changed: [person!] }, postings });
  expect((await searchDataset(database, GOVERNOR.fullName)).groups[0]?.hits[0]?.details).toHaveProperty('postings', []);
});

it('shows the new details of a record whose name is unchanged', async () => {
  const photoUrl = 'https://example.org/photo.jpg';
  const database = await openDatabase(SAMPLE_DATASET, { people: { changed: [{ ...GOVERNOR, photoUrl }] } });
  expect((await searchDataset(database, GOVERNOR.fullName)).groups[0]?.hits[0]?.details).toMatchObject({ photoUrl });
});

it('drops the records that a later snapshot lacks', async () => {
  const database = await openDatabase(SAMPLE_DATASET);
  const dataset = { ...SAMPLE_DATASET, people: [], postings: [] };
  await writeDelta(database, createSnapshot(dataset, { version: 2, contentHash: '' }));
  expect(await findIds(database, GOVERNOR.fullName)).toEqual([]);
});

it('indexes more records than one batch holds', async () => {
  const database = await openDatabase(SAMPLE_DATASET, { people: { changed: createPeople(1200) } });
  expect((await searchDataset(database, 'örnek kişi')).groups[0]?.totalCount).toBe(1200);
});

describe('two ids with the same hash', () => {
  const people = ['costarring', 'liquid'].map((id) => ({ id, fullName: 'Ege Deneme', photoUrl: null }));

  it.each([
    ['one delta', [{ people: { changed: people } }]],
    ['separate deltas', people.map((person) => ({ people: { changed: [person] } }))],
  ])('are both indexed when they arrive in %s', async (_, changeList) => {
    expect(hashRecordId('costarring')).toBe(hashRecordId('liquid'));
    expect(await findIds(await openDatabase(SAMPLE_DATASET, ...changeList), 'ege deneme')).toHaveLength(2);
  });
});

it('gives the results of a fresh snapshot after any sequence of deltas', async () => {
  const name = fc.constantFrom('Bolu', 'Gerede', 'Örnekkent', 'Örnek Kent', 'Deneme');
  const provinceId = fc.constantFrom(BOLU.id, OTHER_PROVINCE.id);
  const anyChanges = fc.oneof<fc.Arbitrary<Changes>[]>(
    fc.record({ name, aliases: fc.array(name, { maxLength: 2 }) }).map((fields) => ({
      provinces: { changed: [{ ...BOLU, ...fields }] },
    })),
    fc
      .record({ name, id: fc.constantFrom(GEREDE.id, '9001', '9002'), population: fc.nat(2), provinceId })
      .map((fields) => ({
        districts: { changed: [{ ...GEREDE, ...fields }] },
      })),
    fc.record({ fullName: name, id: fc.constantFrom(GOVERNOR.id, 'a', 'b', 'c') }).map((fields) => ({
      people: { changed: [{ ...GOVERNOR, ...fields }] },
    })),
    fc
      .record({ personId: fc.constantFrom(GOVERNOR.id, 'a'), endDate: fc.constantFrom(null, '2025') })
      .map((fields) => ({
        postings: { changed: [{ ...DISTRICT_POSTING, ...fields }] },
      })),
    fc.record({ title: name, isCore: fc.boolean(), duplicateOfId: fc.constantFrom(null, 'kanun-3') }).map((fields) => ({
      documents: { changed: [{ ...SAMPLE_DATASET.documents[0]!, ...fields }] },
    })),
    fc.constantFrom(null, 'circular', 'court_decision').map((category) => ({
      documents: { changed: [{ ...SAMPLE_DATASET.documents[0]!, category }] },
    })),
    fc.constantFrom<Changes[]>(
      { postings: { removed: [GOVERNOR_POSTING.id] } },
      { people: { removed: ['a', 'b'] } },
      { districts: { removed: ['9001'] } },
      { institutions: { removed: [SAMPLE_DATASET.institutions[0]!.id] } },
    ),
  );
  const queries = ['bo', 'bolu', 'gerde', 'ornek', 'ornekknet', 'deneme', 'bolu valisi', 'gerede kaymakamı', '14'];

  const property = fc.asyncProperty(fc.array(anyChanges, { minLength: 1, maxLength: 8 }), async (changeList) => {
    const updatedDatabase = await openDatabase(
      SAMPLE_DATASET,
      { provinces: { changed: [OTHER_PROVINCE] } },
      ...changeList,
    );
    const freshDatabase = await openDatabase(await readDataset(updatedDatabase));
    expect(await readIndex(updatedDatabase)).toEqual(await readIndex(freshDatabase));
    for (const query of queries) {
      expect(await searchDataset(updatedDatabase, query)).toEqual(await searchDataset(freshDatabase, query));
    }
  });
  await fc.assert(property, { seed: 1 });
});
