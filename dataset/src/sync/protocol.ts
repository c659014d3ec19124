import { z } from 'zod';

import { count, sha256 } from '../records/fields';
import { SCHEMA_VERSION } from '../sqlite/schema';
import { type Dataset, mapTables, type RecordOf, type TableName } from '../tables';

export interface DatasetState {
  version: number;
  contentHash: string;
}

export function isSameState(first: DatasetState, second: DatasetState): boolean {
  return first.version === second.version && first.contentHash === second.contentHash;
}

/** The server's answer breaks the protocol or an integrity rule. */
export class InvalidPayloadError extends Error {
  override name = 'InvalidPayloadError';
}

/** `deltaUrl` and `sha256` are null when the phone is current or ahead. */
export const manifestSchema = z.object({
  version: count,
  deltaUrl: z.string().startsWith('/delta/').nullable(),
  /** Digest of the delta's uncompressed bytes. */
  sha256: sha256.nullable(),
  contentHash: sha256,
  schemaVersion: count,
});

export type Manifest = z.infer<typeof manifestSchema>;

/** `changed` holds whole records and `removed` holds record keys. */
export type TableChanges = { [Table in TableName]: { changed: RecordOf<Table>[]; removed: string[] } };

/** `from` 0 is a snapshot, which replaces every row. `contentHash` is that of version `to`. */
export interface Delta {
  schemaVersion: number;
  from: number;
  to: number;
  contentHash: string;
  tables: TableChanges;
}

export const deltaHeaderSchema = z.object({ schemaVersion: count, from: count, to: count, contentHash: sha256 });

export function createSnapshot(dataset: Dataset, { version, contentHash }: DatasetState): Delta {
  const tables = mapTables((table) => ({ changed: dataset[table], removed: [] as string[] })) as TableChanges;
  return { schemaVersion: SCHEMA_VERSION, from: 0, to: version, contentHash, tables };
}
