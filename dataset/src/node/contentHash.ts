import { createHash } from 'node:crypto';

import { type AnyRecord, type Dataset, getRecordKey, TABLE_NAMES, tableColumns, type TableName } from '../tables';

export function sortRecordsByKey<Row extends AnyRecord>(table: TableName, records: Row[]): Row[] {
  return records
    .map((record) => ({ record, key: getRecordKey(table, record) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ record }) => record);
}

/** SHA-256 over all records, in table, key and column order. */
export function computeContentHash(dataset: Dataset): string {
  const hash = createHash('sha256');
  for (const table of TABLE_NAMES) {
    const records = sortRecordsByKey<AnyRecord>(table, dataset[table]);
    const rows = records.map((record) => tableColumns[table].map(({ name }) => record[name]));
    hash.update(JSON.stringify([table, rows]));
  }
  return hash.digest('hex');
}
