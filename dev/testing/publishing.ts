import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { AnyRecord, Dataset, TableName } from '@salname/dataset/tables';
import { onTestFinished } from 'vitest';

import type { Database } from '../../backend/src/database/database';
import { createUpsert } from '../../backend/src/publishing/changes';
import { editDraft } from '../../backend/src/publishing/draft';
import { publishDraft } from '../../backend/src/publishing/publish';
import { createSeededDatabase, startTestServer } from './backend';
import { SAMPLE_DATASET } from './syncFixtures';
import { createTemporaryDirectory } from './temporaryDirectory';

/** A database with `dataset` as version 1, dropped when the running test ends. */
export async function createSampleDatabase(dataset: Dataset = SAMPLE_DATASET) {
  const testDatabase = await createSeededDatabase(dataset);
  onTestFinished(testDatabase.drop);
  return testDatabase;
}

/** A server that stops when the running test ends. */
export async function startSampleServer(databaseUrl: string, environment?: Record<string, string>) {
  const server = await startTestServer(databaseUrl, environment);
  onTestFinished(server.stop);
  return server;
}

export function saveRecord(database: Database, table: TableName, record: AnyRecord, origin = 'table.csv:2') {
  return editDraft(database, () => [createUpsert(table, record, origin)]);
}

export function removeRecord(database: Database, table: TableName, key: string) {
  return editDraft(database, () => [{ table, key, record: null, origin: 'remove' }]);
}

export async function publishRecord(database: Database, table: TableName, record: AnyRecord) {
  await saveRecord(database, table, record);
  return publishDraft(database);
}

/** Returns a temporary directory that holds `files`, keyed by relative path. */
export function writeTemporaryFiles(files: Record<string, string | Buffer>) {
  const directory = createTemporaryDirectory();
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  return directory;
}
