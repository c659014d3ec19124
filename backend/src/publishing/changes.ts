import {
  type AnyRecord,
  type Dataset,
  getRecordKey,
  mapTables,
  TABLE_NAMES,
  tableColumns,
  type TableName,
} from '@salname/dataset/tables';

export interface Change {
  table: TableName;
  key: string;
  /** The whole record, or null to remove the key. */
  record: AnyRecord | null;
  /** Where the change came from, such as `postings.xlsx:12`. Error messages start with it. */
  origin: string;
}

export type RecordIndex = Record<TableName, Map<string, AnyRecord>>;

export function createUpsert(table: TableName, record: AnyRecord, origin: string): Change {
  return { table, key: getRecordKey(table, record), record, origin };
}

/** Canonical JSON: equal records give equal bytes. */
export function serializeRecord(table: TableName, record: AnyRecord): string {
  return JSON.stringify(Object.fromEntries(tableColumns[table].map(({ name }) => [name, record[name]])));
}

export function indexRecords(dataset: Dataset): RecordIndex {
  return mapTables((table) => new Map(dataset[table].map((record) => [getRecordKey(table, record), record])));
}

/** False when applying `change` would leave `index` as it is. */
export function isEffectiveChange(index: RecordIndex, { table, key, record }: Change): boolean {
  const current = index[table].get(key);
  if (current === undefined) return record !== null;
  return record === null || serializeRecord(table, record) !== serializeRecord(table, current);
}

/** Changed records come last, so that a conflict between two records is reported on the changed one. */
export function applyChanges(dataset: Dataset, changes: Change[]): Dataset {
  const index = indexRecords(dataset);
  for (const { table, key, record } of changes) {
    index[table].delete(key);
    if (record) index[table].set(key, record);
  }
  return mapTables((table) => [...index[table].values()]) as Dataset;
}

/** Returns the changes that turn `source` into `target`. */
export function computeChanges(source: Dataset, target: Dataset, origin: string): Change[] {
  const sourceIndex = indexRecords(source);
  const targetIndex = indexRecords(target);
  return TABLE_NAMES.flatMap((table) => {
    const keys = new Set([...sourceIndex[table].keys(), ...targetIndex[table].keys()]);
    return [...keys]
      .map((key) => ({ table, key, record: targetIndex[table].get(key) ?? null, origin }))
      .filter((change) => isEffectiveChange(sourceIndex, change));
  });
}
