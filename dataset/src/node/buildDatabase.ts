import { rmSync } from 'node:fs';

import { createDatabase } from '../sqlite/database';
import { migrateDatabase } from '../sqlite/migrate';
import { writeDelta } from '../sqlite/rowWriter';
import { DATASET_MIGRATIONS } from '../sqlite/schema';
import { createSnapshot, type DatasetState } from '../sync/protocol';
import type { Dataset } from '../tables';
import { computeContentHash } from './contentHash';
import { openNodeConnection } from './sqliteConnection';

/** Writes the SQLite file that the app opens on first launch. */
export async function buildDatabase(dataset: Dataset, version: number, outputPath: string): Promise<DatasetState> {
  const state = { version, contentHash: computeContentHash(dataset) };
  rmSync(outputPath, { force: true });
  const database = createDatabase(openNodeConnection(outputPath));
  await migrateDatabase(database, DATASET_MIGRATIONS);
  await database.runTransaction((transaction) => writeDelta(transaction, createSnapshot(dataset, state)));
  await database.executeScript('VACUUM');
  await database.close();
  return state;
}
