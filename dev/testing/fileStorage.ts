import { copyFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { openNodeConnection } from '@salname/dataset/node/sqliteConnection';
import type { DatasetState } from '@salname/dataset/sync/protocol';

import type { DatabaseStorage } from '@/services/databaseStorage';

export interface Bundle {
  filePath: string;
  state: DatasetState;
}

/** Keeps databases as files in `directory`, as a phone does. */
export function createFileStorage(directory: string, bundle: Bundle): DatabaseStorage {
  async function deleteDatabase(fileName: string) {
    for (const name of [fileName, `${fileName}-journal`]) await rm(path.join(directory, name), { force: true });
  }
  return {
    bundledState: bundle.state,
    deleteDatabase,
    openConnection: async (fileName) => openNodeConnection(path.join(directory, fileName)),
    async copyBundledDataset(fileName) {
      await deleteDatabase(fileName);
      await copyFile(bundle.filePath, path.join(directory, fileName));
    },
  };
}
