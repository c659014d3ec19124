import { isDeepStrictEqual } from 'node:util';

import { type AnyRecord, type Dataset, tableColumns } from '@salname/dataset/tables';

import { type Change, indexRecords } from '../publishing/changes';

function formatValue(value: AnyRecord[string] | undefined): string {
  return value === null ? '(empty)' : JSON.stringify(value);
}

function formatChange({ table, key, record }: Change, current: AnyRecord | undefined): string[] {
  const columns = tableColumns[table].map(({ name }) => name);
  if (record && current) {
    const changedColumns = columns.filter((name) => !isDeepStrictEqual(record[name], current[name]));
    return [
      `~ ${table} ${key}`,
      ...changedColumns.map((name) => `    ${name}: ${formatValue(current[name])} -> ${formatValue(record[name])}`),
    ];
  }
  const values = record ?? current ?? {};
  const filledColumns = columns.filter((name) => name !== 'id' && values[name] !== null);
  return [
    `${record ? '+' : '-'} ${table} ${key}`,
    ...filledColumns.map((name) => `    ${name}: ${formatValue(values[name])}`),
  ];
}

/** Lists each change against `base`, then the totals. */
export function formatDiff(base: Dataset, changes: Change[]): string {
  const index = indexRecords(base);
  const lines = changes.flatMap((change) => formatChange(change, index[change.table].get(change.key)));
  const removedCount = changes.filter(({ record }) => record === null).length;
  const addedCount = changes.filter(({ table, key }) => !index[table].has(key)).length;
  const changedCount = changes.length - addedCount - removedCount;
  return [...lines, `${addedCount} added, ${changedCount} changed, ${removedCount} removed.`].join('\n');
}
