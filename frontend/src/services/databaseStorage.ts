import type { SqlConnection } from '@salname/dataset/sqlite/database';
import type { DatasetState } from '@salname/dataset/sync/protocol';

export interface DatabaseStorage {
  bundledState: DatasetState;
  /** Creates an empty database when `fileName` does not exist. */
  openConnection(fileName: string): Promise<SqlConnection>;
  /** Deletes `fileName`, which must be closed, and its journal. A missing file is no error. */
  deleteDatabase(fileName: string): Promise<void>;
  /** Replaces `fileName`, which must be closed, and its journal with the bundled dataset. */
  copyBundledDataset(fileName: string): Promise<void>;
}
