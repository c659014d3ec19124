/** A process that launches and syncs as the app does, and sends itself SIGKILL at `killPoint`. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { openDataset } from '@/database/openDataset';
import { syncDataset } from '@/features/sync/syncDataset';
import type { DatabaseStorage } from '@/services/databaseStorage';

import { type Bundle, createFileStorage } from './fileStorage';
import { createNodeApi } from './nodeApi';

export interface KilledAppOptions {
  directory: string;
  bundle: Bundle;
  apiUrl: string | null;
  killPoint: 'duringCopy' | 'beforeCommit' | 'afterCommit';
}

const { directory, bundle, apiUrl, killPoint } = JSON.parse(process.argv[2]!) as KilledAppOptions;
const fileStorage = createFileStorage(directory, bundle);

function killProcess() {
  process.kill(process.pid, 'SIGKILL');
}

const storage: DatabaseStorage = {
  ...fileStorage,
  async copyBundledDataset(fileName) {
    if (killPoint !== 'duringCopy') return fileStorage.copyBundledDataset(fileName);
    const bytes = readFileSync(bundle.filePath);
    writeFileSync(path.join(directory, fileName), bytes.subarray(0, bytes.length / 2));
    killProcess();
  },
  async openConnection(fileName) {
    const connection = await fileStorage.openConnection(fileName);
    // A small cache makes SQLite write uncommitted pages to the file, as a large delta does.
    await connection.executeScript('PRAGMA cache_size = 1');
    return {
      ...connection,
      async executeScript(sql) {
        if (sql === 'COMMIT' && killPoint === 'beforeCommit') killProcess();
        await connection.executeScript(sql);
        if (sql === 'COMMIT' && killPoint === 'afterCommit') killProcess();
      },
    };
  },
};

void openDataset(storage).then((database) => syncDataset(createNodeApi(apiUrl), database));
