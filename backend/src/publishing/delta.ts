import { SCHEMA_VERSION } from '@salname/dataset/sqlite/schema';
import type { DatasetState } from '@salname/dataset/sync/protocol';
import { mapTables, TABLE_NAMES, type TableName } from '@salname/dataset/tables';
import { sql } from 'kysely';

import type { Database } from '../database/database';

interface DeltaRow {
  tableName: TableName;
  recordKey: string;
  recordJson: string | null;
}

/**
 * Serializes the net change between two versions; `from` 0 gives a snapshot. The bytes depend only
 * on the two versions' records, so every instance returns the same ones.
 */
export async function serializeDelta(database: Database, from: number, to: DatasetState): Promise<Buffer> {
  const { rows } = await sql<DeltaRow>`
    WITH ended AS (
      SELECT table_name, record_key, record::text FROM revisions
      WHERE valid_from <= ${from} AND valid_to > ${from} AND valid_to <= ${to.version}
    ), started AS (
      SELECT table_name, record_key, record::text FROM revisions
      WHERE valid_from > ${from} AND valid_from <= ${to.version} AND (valid_to IS NULL OR valid_to > ${to.version})
    )
    SELECT table_name, record_key, started.record AS record_json
    FROM ended FULL JOIN started USING (table_name, record_key)
    WHERE started.record IS DISTINCT FROM ended.record
    ORDER BY record_key
  `.execute(database);

  const tables = mapTables(() => ({ changed: [] as string[], removed: [] as string[] }));
  for (const { tableName, recordKey, recordJson } of rows) {
    if (recordJson === null) tables[tableName].removed.push(recordKey);
    else tables[tableName].changed.push(recordJson);
  }
  // Records stay JSON text: parsing and serializing them again would only cost time and memory.
  const tableEntries = TABLE_NAMES.map((table) => {
    const { changed, removed } = tables[table];
    return `"${table}":{"changed":[${changed.join()}],"removed":${JSON.stringify(removed)}}`;
  });
  const header = `"schemaVersion":${SCHEMA_VERSION},"from":${from},"to":${to.version},"contentHash":"${to.contentHash}"`;
  return Buffer.from(`{${header},"tables":{${tableEntries.join()}}}`);
}
