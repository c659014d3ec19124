import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import { getUnitType } from '@salname/dataset/records/units';
import {
  type AnyRecord,
  type Dataset,
  getKeyColumns,
  getRecordKey,
  tableColumns,
  type TableName,
} from '@salname/dataset/tables';

import { type Change, createUpsert } from '../../publishing/changes';
import { findSchemaIssues } from '../../publishing/validation';
import { splitHeader } from './header';
import { createBlankRecord, createPostingId } from './newRecord';
import type { DecimalSeparator } from './numberCell';
import { formatRowErrors, type ParsedRow, parseRows } from './parsedRows';
import type { TableRow } from './tableFile';

export interface TableImport {
  table: TableName;
  filePath: string;
  rows: TableRow[];
  decimalSeparator?: DecimalSeparator;
  ignoredColumns?: string[];
}

/** Gives each posting without an id its own, unless the appointment is already recorded under another. */
function assignPostingIds(rows: ParsedRow[], dataset: Dataset): void {
  const recordedIds = new Map(dataset.postings.map((posting) => [createPostingId(posting), posting.id]));
  for (const { values, errors } of rows.filter((row) => !row.values.id)) {
    values.id = createPostingId(values);
    const recordedId = recordedIds.get(values.id) ?? values.id;
    if (recordedId === values.id) continue;
    errors.set('id', `${recordedId} has this person, title, unit and startDate. Enter that id, or a new one`);
  }
}

/** An error about a row's key is reported on this column. */
function getLastKeyColumn(table: TableName): string {
  return getKeyColumns(table).at(-1) as string;
}

function mergeRow(table: TableName, { cells, values, errors }: ParsedRow, current: AnyRecord | undefined): AnyRecord {
  const record = { ...(current ?? createBlankRecord(table)), ...values };
  if (typeof values.unitId === 'string' && !values.unitType) record.unitType = getUnitType(values.unitId);
  // Case is ignored only when matching an id, so that a footer such as "Toplam" never becomes a record.
  if (!current && /\p{Lu}/u.test(String(cells.id ?? '')))
    errors.set('id', 'No such record, and a new id is lower case');

  const missingColumns: string[] = [];
  for (const { column, message } of findSchemaIssues(table, record)) {
    if (column in cells) errors.set(column, errors.get(column) ?? message);
    // `unitType` follows from `unitId`, whose own problem is reported.
    else if (column !== 'unitType') missingColumns.push(column);
  }
  const keyColumn = getLastKeyColumn(table);
  if (missingColumns.length > 0 && !errors.has(keyColumn)) {
    errors.set(keyColumn, `No such record. To add it, the file needs ${missingColumns.join(', ')}`);
  }
  return record;
}

/** Upserts each row by key into `dataset`'s records. Throws InvalidDataError with every problem in the file. */
export function createTableChanges(tableImport: TableImport, dataset: Dataset): Change[] {
  const { table, filePath } = tableImport;
  const labelledTable = splitHeader(
    filePath,
    tableImport.rows,
    tableColumns[table].map(({ name }) => name),
    tableImport.ignoredColumns,
  );
  const { columnIndexes, problems } = labelledTable;

  const keyColumns = getKeyColumns(table);
  const addsPostings = table === 'postings' && columnIndexes.has('personId');
  if (!addsPostings && !keyColumns.every((column) => columnIndexes.has(column))) {
    throw new InvalidDataError([...problems, `${filePath}: The header needs ${keyColumns.join(' and ')}`]);
  }

  const rows = parseRows(table, filePath, labelledTable, tableImport.decimalSeparator);
  if (table === 'postings') assignPostingIds(rows, dataset);

  const currentRecords = new Map(dataset[table].map((record) => [getRecordKey(table, record), record]));
  const originByKey = new Map<string, string>();
  const changes = rows.map((row) => {
    const key = getRecordKey(table, row.values);
    const record = mergeRow(table, row, currentRecords.get(key));
    const keyColumn = getLastKeyColumn(table);
    if (originByKey.has(key) && !row.errors.has(keyColumn))
      row.errors.set(keyColumn, `Repeats ${originByKey.get(key)}`);
    originByKey.set(key, row.origin);

    problems.push(...formatRowErrors(row));
    return createUpsert(table, record, row.origin);
  });

  if (rows.length === 0 && problems.length === 0) problems.push(`${filePath}: No rows follow the header`);
  if (problems.length > 0) throw new InvalidDataError(problems);
  return changes;
}
