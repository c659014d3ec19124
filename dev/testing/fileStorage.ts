import { copyFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { openNodeConnection } from '@salname/dataset/node/sqliteConnection';
import type { DatasetState } from '@salname/dataset/sync/protocol';

import type { DatabaseFiles } from '@/database/recoverableDatabase';
import type { DatabaseStorage } from '@/services/databaseStorage';

export interface Bundle {
  filePath: string;
  state: DatasetState;
}

/** Keeps databases as files in `directory`, as a phone does. */
export function createDatabaseFiles(directory: string): DatabaseFiles {
  return {
    openConnection: async (fileName) => openNodeConnection(path.join(directory, fileName)),
    async deleteDatabase(fileName) {
      for (const name of [fileName, `${fileName}-journal`]) await rm(path.join(directory, name), { force: true });
    },
  };
}

export function createFileStorage(directory: string, bundle: Bundle): DatabaseStorage {
  const files = createDatabaseFiles(directory);
  return {
    ...files,
    bundledState: bundle.state,
    async copyBundledDataset(fileName) {
      await files.deleteDatabase(fileName);
      await copyFile(bundle.filePath, path.join(directory, fileName));
    },
  };
}
