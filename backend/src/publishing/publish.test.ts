import { readFileSync } from 'node:fs';
import path from 'node:path';

import { computeContentHash } from '@salname/dataset/node/contentHash';
import { GENERATED_ASSETS_DIRECTORY } from '@salname/dataset/node/paths';
import { sql } from 'kysely';

import { createSeededDatabase } from '../../../dev/testing/backend';
import { createSampleDatabase, publishRecord, removeRecord, saveRecord } from '../../../dev/testing/publishing';
import {
  createPeople,
  DISTRICT_GOVERNOR,
  GOVERNOR,
  GOVERNOR_POSTING,
  SAMPLE_DATASET,
} from '../../../dev/testing/syncFixtures';
import { discardDraft, readDraft } from './draft';
import { publishDraft, revertToVersion, seedDatabase } from './publish';
import { getLatestVersion, listVersions, readPublishedDataset } from './versions';

const RENAMED_GOVERNOR = { ...GOVERNOR, fullName: 'Deniz Yeni' };
const SEED_HASH = computeContentHash(SAMPLE_DATASET);

describe('seeding', () => {
  test("gives the bundle's version and content hash", async () => {
    const { database, drop } = await createSeededDatabase();
    onTestFinished(drop);
    const bundledState = JSON.parse(readFileSync(path.join(GENERATED_ASSETS_DIRECTORY, 'datasetState.json'), 'utf8'));
    expect(await getLatestVersion(database)).toMatchObject(bundledState);
  });

  test('leaves a seeded database alone', async () => {
    const { database } = await createSampleDatabase();
    expect(await seedDatabase(database, { version: 5, dataset: SAMPLE_DATASET })).toBeNull();
  });
});

describe('the draft', () => {
  test('does not alter the published data', async () => {
    const { database } = await createSampleDatabase();
    await saveRecord(database, 'people', RENAMED_GOVERNOR);
    expect(computeContentHash((await readPublishedDataset(database)).dataset)).toBe(SEED_HASH);
  });

  test('drops a change that returns to the published value', async () => {
    const { database } = await createSampleDatabase();
    await saveRecord(database, 'people', RENAMED_GOVERNOR);
    await saveRecord(database, 'people', GOVERNOR);
    expect((await readDraft(database)).changes).toEqual([]);
  });

  test('refuses a record that breaks its schema', async () => {
    const { database } = await createSampleDatabase();
    await expect(saveRecord(database, 'people', { ...GOVERNOR, fullName: null })).rejects.toThrow(
      'table.csv:2: fullName = null: A value is required',
    );
  });

  test('is empty after a discard', async () => {
    const { database } = await createSampleDatabase();
    await saveRecord(database, 'people', RENAMED_GOVERNOR);
    await discardDraft(database);
    expect((await readDraft(database)).changes).toEqual([]);
  });
});

describe('publishing', () => {
  test('turns the draft into the next version', async () => {
    const { database } = await createSampleDatabase();
    const contentHash = computeContentHash({ ...SAMPLE_DATASET, people: [RENAMED_GOVERNOR, DISTRICT_GOVERNOR] });
    expect(await publishRecord(database, 'people', RENAMED_GOVERNOR)).toMatchObject({ version: 2, contentHash });
    expect((await readDraft(database)).changes).toEqual([]);
  });

  test('refuses an empty draft', async () => {
    await expect(publishDraft((await createSampleDatabase()).database)).rejects.toThrow('Nothing to publish');
  });

  test('reports every problem with its origin, column and value', async () => {
    const { database } = await createSampleDatabase();
    await removeRecord(database, 'people', DISTRICT_GOVERNOR.id);
    await saveRecord(database, 'postings', { ...GOVERNOR_POSTING, id: 'a-second' }, 'postings.xlsx:7');
    await saveRecord(database, 'people', { ...GOVERNOR, photoUrl: `/images/${'a'.repeat(64)}` }, 'people.csv:3');
    await expect(publishDraft(database)).rejects.toMatchObject({
      problems: [
        'Published postings ilke-deneme-gerede: personId = "ilke-deneme": No record ilke-deneme in people',
        expect.stringMatching(/^postings\.xlsx:7: endDate = null: Unit 14 has two current holders/),
        expect.stringMatching(/^people\.csv:3: photoUrl = "\/images\/a+": No such image is stored/),
      ],
    });
  });

  test('changes nothing when its last statement fails', async () => {
    const { database } = await createSampleDatabase();
    await saveRecord(database, 'people', RENAMED_GOVERNOR);
    const draft = await readDraft(database);
    await sql`CREATE RULE fail AS ON DELETE TO draft_changes DO ALSO SELECT 1 / 0`.execute(database);
    await expect(publishDraft(database)).rejects.toThrow('division by zero');
    expect(await readDraft(database)).toEqual(draft);
  });

  test('by two editors at once yields one version', async () => {
    const { database } = await createSampleDatabase();
    await saveRecord(database, 'people', RENAMED_GOVERNOR);
    const results = await Promise.allSettled([publishDraft(database), publishDraft(database)]);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { message: 'Nothing to publish: the data equals version 2.' } },
    ]);
    expect(await listVersions(database)).toHaveLength(2);
  });

  test('loses no edit when several editors edit and publish at once', async () => {
    const { database } = await createSampleDatabase();
    const people = createPeople(8);
    await Promise.allSettled(people.map((person) => publishRecord(database, 'people', person)));
    const { dataset } = await readPublishedDataset(database);
    expect(dataset.people).toEqual(expect.arrayContaining(people));
    expect((await getLatestVersion(database)).contentHash).toBe(computeContentHash(dataset));
  });

  test('can skip to a higher version with the same data', async () => {
    const { database } = await createSampleDatabase();
    expect(await publishDraft(database, { asVersion: 50 })).toMatchObject({ version: 50, contentHash: SEED_HASH });
  });

  test('never reuses a version number', async () => {
    const { database } = await createSampleDatabase();
    await expect(publishDraft(database, { asVersion: 1 })).rejects.toThrow('must exceed the latest version, 1');
  });
});

describe('reverting', () => {
  test('publishes the earlier data as a new version', async () => {
    const { database } = await createSampleDatabase();
    await removeRecord(database, 'postings', GOVERNOR_POSTING.id);
    await saveRecord(database, 'people', RENAMED_GOVERNOR);
    await publishRecord(database, 'people', createPeople(1)[0]);
    await revertToVersion(database, 1);
    const { version, dataset } = await readPublishedDataset(database);
    expect([version, computeContentHash(dataset)]).toEqual([3, SEED_HASH]);
  });

  test('refuses an unknown version', async () => {
    await expect(revertToVersion((await createSampleDatabase()).database, 9)).rejects.toThrow('does not exist');
  });

  test('refuses while the draft has changes', async () => {
    const { database } = await createSampleDatabase();
    await saveRecord(database, 'people', RENAMED_GOVERNOR);
    await expect(revertToVersion(database, 1)).rejects.toThrow('The draft has unpublished changes');
  });
});
