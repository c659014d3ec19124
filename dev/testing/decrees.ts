import path from 'node:path';

import { readDataDirectory } from '@salname/dataset/node/dataDirectory';
import { DATA_DIRECTORY } from '@salname/dataset/node/paths';
import { type Dataset, mapTables } from '@salname/dataset/tables';

import type { DecreeCitation } from '../../backend/src/decrees/decreeRecord';
import { planDecreeImport } from '../../backend/src/decrees/planDecreeImport';
import type { Resolutions } from '../../backend/src/decrees/resolveRow';

export type TableCells = [name: string, previousPost: string, newPost: string];

export const { dataset: BUNDLED_DATASET } = readDataDirectory(DATA_DIRECTORY);

/** The real provinces and districts, with nobody on record. */
export const UNITS_ONLY_DATASET: Dataset = {
  ...mapTables(() => []),
  provinces: BUNDLED_DATASET.provinces,
  districts: BUNDLED_DATASET.districts,
};

export const REAL_DECREES = [
  { number: '2026/398', date: '2026-11-25', filePath: path.join(DATA_DIRECTORY, 'decree-tables/2026-398.tsv') },
  { number: '2026/440', date: '2026-12-25', filePath: path.join(DATA_DIRECTORY, 'decree-tables/2026-440.tsv') },
];

export function planRows(dataset: Dataset, citation: DecreeCitation, table: TableCells[], resolutions?: Resolutions) {
  const rows = table.map(([name, previousPost, newPost], index) => {
    return { rowNumber: index + 1, lineNumber: index + 2, name, previousPost, newPost };
  });
  return planDecreeImport(dataset, citation, rows, resolutions);
}

/** Returns the dataset after the import. Throws the problem of an unresolved row. */
export function importRows(...parameters: Parameters<typeof planRows>) {
  const { rows, dataset } = planRows(...parameters);
  for (const row of rows) if (row.status === 'unresolved') throw row.problem;
  return dataset;
}

/** One sorted line for each posting: `<personId> <unitId> <startDate>..<endDate>`. */
export function listPostings({ postings }: Dataset) {
  return postings.map((row) => `${row.personId} ${row.unitId} ${row.startDate}..${row.endDate ?? ''}`).sort();
}
