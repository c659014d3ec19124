import type { SqlConnection } from '@salname/dataset/sqlite/database';
import type { DatasetState } from '@salname/dataset/sync/protocol';

export interface DatabaseStorage {
  bundledState: DatasetState;
  /** Creates an empty database when `fileName` does not exist. */
  openConnection(fileName: string): Promise<SqlConnection>;
  /** Replaces `fileName`, which must be closed, and its journal with the bundled dataset. */
  copyBundledDataset(fileName: string): Promise<void>;
}
