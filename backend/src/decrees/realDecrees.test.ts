import { findIntegrityViolations } from '@salname/dataset/integrity';
import type { Posting } from '@salname/dataset/records/people';
import type { Dataset } from '@salname/dataset/tables';

import { BUNDLED_DATASET, REAL_DECREES } from '../../../dev/testing/decrees';
import { readTableFile } from '../editor/tables/tableFile';
import { computeChanges } from '../publishing/changes';
import { parseDecreeTable } from './decreeTable';
import { planDecreeImport } from './planDecreeImport';

const DECREE_DATES = REAL_DECREES.map(({ date }) => date);
const SOURCE_IDS = ['rg-2026-398', 'rg-2026-440'];
const WITHOUT_DECREES: Dataset = { ...BUNDLED_DATASET, decrees: [], decreeEntries: [] };
const WITHOUT_POSTINGS: Dataset = { ...WITHOUT_DECREES, postings: [], people: [], sources: [] };

async function importDecrees(initialDataset: Dataset, decrees = REAL_DECREES) {
  let dataset = initialDataset;
  for (const decree of decrees) {
    dataset = planDecreeImport(dataset, decree, parseDecreeTable(await readTableFile(decree.filePath))).dataset;
  }
  return dataset;
}

/** Leaves out the id, and a start date that comes from another source. */
function listDecreeFields(postings: Posting[]) {
  return postings
    .filter(({ sourceId }) => SOURCE_IDS.includes(sourceId))
    .map(({ personId, title, unitType, unitId, startDate, endDate, observedDate, sourceId }) => {
      const decreeStartDate = DECREE_DATES.includes(startDate) ? startDate : 'unknown';
      return [personId, title, unitType, unitId, decreeStartDate, endDate, observedDate, sourceId].join();
    })
    .sort();
}

describe('both real decrees in a dataset with no postings', () => {
  let dataset: Dataset;
  beforeAll(async () => {
    dataset = await importDecrees(WITHOUT_POSTINGS);
  });

  it('accounts for all 211 rows', () => {
    expect(dataset.decreeEntries).toHaveLength(211);
  });

  it('yields 41 current governors from 2026/398', () => {
    const governors = dataset.postings.filter((row) => row.title === 'governor' && row.endDate === null);
    expect(governors.map(({ sourceId }) => sourceId)).toEqual(Array(41).fill('rg-2026-398'));
  });

  it('agrees with the bundled postings in every field that the decrees give', () => {
    expect(listDecreeFields(dataset.postings)).toEqual(listDecreeFields(BUNDLED_DATASET.postings));
  });

  it('gives each person the bundled id and spelling', () => {
    expect(BUNDLED_DATASET.people).toEqual(expect.arrayContaining(dataset.people));
  });

  it('derives the bundled sources and gazette documents', () => {
    expect(dataset.sources).toEqual(BUNDLED_DATASET.sources.filter(({ id }) => SOURCE_IDS.includes(id)));
    expect(dataset.decrees.map(({ documentId }) => documentId)).toEqual(['atama-20261125-3', 'atama-20261225-21']);
  });

  it('passes the integrity rules', () => {
    expect(findIntegrityViolations(dataset)).toEqual([]);
  });

  it('gives the same records with the newer decree first', async () => {
    const reversedDataset = await importDecrees(WITHOUT_POSTINGS, REAL_DECREES.toReversed());
    expect(computeChanges(dataset, reversedDataset, 'test')).toEqual([]);
  });

  it('reuses the recorded people when only the postings are missing', async () => {
    const { people, decreeEntries } = await importDecrees({ ...WITHOUT_DECREES, postings: [] });
    expect(decreeEntries).toHaveLength(211);
    expect(people).toEqual(BUNDLED_DATASET.people);
  });
});

describe('both real decrees in the bundled dataset', () => {
  it('changes nothing', async () => {
    expect(computeChanges(BUNDLED_DATASET, await importDecrees(BUNDLED_DATASET), 'test')).toEqual([]);
  });

  it('recreates the bundled entries with no duplicate person or posting', async () => {
    expect(computeChanges(BUNDLED_DATASET, await importDecrees(WITHOUT_DECREES), 'test')).toEqual([]);
  });
});
