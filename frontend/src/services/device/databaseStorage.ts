import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseStorage } from '../databaseStorage';
import { bundledState } from '../generatedAssets';
import { getAssetFile } from './assets';

// expo-sqlite's default directory on both platforms.
const databaseDirectory = new Directory(Paths.document, 'SQLite');

async function deleteDatabase(fileName: string): Promise<void> {
  for (const file of [new File(databaseDirectory, fileName), new File(databaseDirectory, `${fileName}-journal`)]) {
    if (file.exists) file.delete();
  }
}

export const deviceDatabaseStorage: DatabaseStorage = {
  bundledState,
  deleteDatabase,

  async openConnection(fileName) {
    // Finalizing on close also finalizes FTS5's own statements, which SQLite then frees again.
    const database = await openDatabaseAsync(fileName, {
      useNewConnection: true,
      finalizeUnusedStatementsBeforeClosing: false,
    });
    return {
      query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      executeScript: (sql) => database.execAsync(sql),
      close: () => database.closeAsync(),
    };
  },

  async copyBundledDataset(fileName) {
    databaseDirectory.create({ idempotent: true });
    const partialFile = new File(databaseDirectory, `${fileName}.part`);
    await (await getAssetFile('dataset.db')).copy(partialFile, { overwrite: true });
    await deleteDatabase(fileName);
    await partialFile.move(new File(databaseDirectory, fileName));
  },
};
