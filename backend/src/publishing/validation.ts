import { findIntegrityViolations } from '@salname/dataset/integrity';
import { type Dataset, getRecordKey, tableSchemas } from '@salname/dataset/tables';

import type { Change } from './changes';

export function formatProblem(origin: string, column: string, value: unknown, message: string): string {
  return `${origin}: ${column} = ${JSON.stringify(value ?? null)}: ${message}`;
}

export function findSchemaProblems({ table, record, origin }: Change): string[] {
  if (record === null) return [];
  return (tableSchemas[table].safeParse(record).error?.issues ?? []).map(({ path, message }) => {
    const column = String(path[0]);
    return formatProblem(origin, column, record[column], record[column] === null ? 'A value is required' : message);
  });
}

/** `dataset` has `changes` applied. A problem names its change's origin, else the published record. */
export function findIntegrityProblems(dataset: Dataset, changes: Change[]): string[] {
  const originByRecord = new Map(changes.map(({ record, origin }) => [record, origin]));
  return findIntegrityViolations(dataset).map(({ table, record, column, message }) => {
    const origin = originByRecord.get(record) ?? `Published ${table} ${getRecordKey(table, record)}`;
    return formatProblem(origin, column, record[column], message);
  });
}
