import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { buildDatabase } from '@salname/dataset/node/buildDatabase';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import type { Delta } from '@salname/dataset/sync/protocol';
import { expect, onTestFinished } from 'vitest';

import { DATASET_FILE_NAME, openDataset } from '@/database/openDataset';
import type { DatabaseStorage } from '@/services/databaseStorage';

import { createDeltaHandler, type DeltaServerFaults } from './deltaServer';
import { type Bundle, createFileStorage } from './fileStorage';
import type { KilledAppOptions } from './killedApp';
import { startLoopbackServer } from './loopbackServer';
import { createNodeApi } from './nodeApi';
import { SAMPLE_DATASET } from './syncFixtures';
import { createTemporaryDirectory } from './temporaryDirectory';

export async function buildBundle(version: number, dataset = SAMPLE_DATASET): Promise<Bundle> {
  const filePath = path.join(createTemporaryDirectory(), 'bundle.db');
  return { filePath, state: await buildDatabase(dataset, version, filePath) };
}

/** Opens the dataset as the app does at launch, and closes it when the test ends. */
export async function launchApp(storage: DatabaseStorage) {
  const database = await openDataset(storage);
  onTestFinished(() => database.close());
  return database;
}

/** A fresh install that has not been launched. */
export async function installApp(version: number, dataset = SAMPLE_DATASET) {
  const directory = createTemporaryDirectory();
  const bundle = await buildBundle(version, dataset);
  const storage = createFileStorage(directory, bundle);
  return { directory, bundle, storage, databasePath: path.join(directory, DATASET_FILE_NAME) };
}

export async function serveDelta(delta: Delta, faults?: DeltaServerFaults) {
  const server = await startLoopbackServer(createDeltaHandler(delta, faults));
  onTestFinished(server.close);
  return createNodeApi(server.url);
}

/** Every stored row: records, search index and version. */
export async function dumpDatabase(database: SqlExecutor) {
  const tables = await database.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND rootpage > 0",
  );
  const dump: Record<string, unknown[]> = {};
  for (const { name } of tables) dump[name] = await database.query(`SELECT * FROM ${name}`);
  return dump;
}

export async function runUntilKilled(options: KilledAppOptions) {
  const scriptPath = path.join(import.meta.dirname, 'killedApp.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath, JSON.stringify(options)], { stdio: 'inherit' });
  const [, signal] = await once(child, 'exit');
  expect(signal).toBe('SIGKILL');
}
