import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';

import { findIntegrityViolations } from '../integrity';
import {
  type AnyRecord,
  type Dataset,
  mapTables,
  TABLE_NAMES,
  tableColumns,
  type TableName,
  tableSchemas,
} from '../tables';
import { sortRecordsByKey } from './contentHash';
import { formatCell, parseCell } from './csvCell';

export interface VersionedDataset {
  version: number;
  dataset: Dataset;
}

/** Input that a person has to correct. Programs print `message` without a stack. */
export class InvalidDataError extends Error {
  constructor(readonly problems: string[]) {
    super(problems.join('\n'));
    this.name = 'InvalidDataError';
  }
}

export function formatProblem(location: string, column: string, value: unknown, message: string): string {
  return `${location}: ${column} = ${JSON.stringify(value ?? null)}: ${message}`;
}

interface CsvRow {
  record: Record<string, string>;
  info: { lines: number };
}

/** Passes the file's text to `parseText`, and names the file in any error. */
function parseFile<Result>(filePath: string, parseText: (text: string) => Result): Result {
  try {
    return parseText(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath)));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new InvalidDataError([`${filePath}: ${cause}`]);
  }
}

function readCsvRows(filePath: string, table: TableName): CsvRow[] {
  const columnNames = tableColumns[table].map(({ name }) => name);
  function checkHeader(header: string[]): string[] {
    const unknownName = header.find((name) => !columnNames.includes(name));
    if (unknownName !== undefined) throw new Error(`Unknown column "${unknownName}" on line 1`);
    const repeatedName = header.find((name, index) => header.indexOf(name) !== index);
    if (repeatedName !== undefined) throw new Error(`Repeated column "${repeatedName}" on line 1`);
    return header;
  }
  const options = { columns: checkHeader as never, info: true, skip_empty_lines: true };
  return parseFile(filePath, (text) => parse<CsvRow>(text, options));
}

function readVersion(filePath: string): number {
  return parseFile(filePath, (text) => z.object({ version: z.int().positive() }).parse(JSON.parse(text)).version);
}

/**
 * Reads `manifest.json` and one canonical CSV file for each table. Throws InvalidDataError with
 * the file, line and cause of every bad row.
 */
export function readDataDirectory(directory: string): VersionedDataset {
  const problems: string[] = [];
  const locations = new Map<AnyRecord, string>();
  function reportProblem(record: AnyRecord, column: string, message: string): void {
    problems.push(formatProblem(locations.get(record) ?? directory, column, record[column], message));
  }

  const dataset = mapTables((table) => {
    const filePath = path.join(directory, `${table}.csv`);
    return readCsvRows(filePath, table).map(({ record: cells, info }) => {
      const record = Object.fromEntries(
        tableColumns[table].map(({ name, kind }) => [name, parseCell(cells[name] ?? '', kind)]),
      );
      locations.set(record, `${filePath}:${info.lines}`);
      for (const issue of tableSchemas[table].safeParse(record).error?.issues ?? []) {
        reportProblem(record, String(issue.path[0]), issue.message);
      }
      return record;
    });
  }) as Dataset;

  if (problems.length === 0) {
    for (const { record, column, message } of findIntegrityViolations(dataset)) reportProblem(record, column, message);
  }
  if (problems.length > 0) throw new InvalidDataError(problems);

  return { version: readVersion(path.join(directory, 'manifest.json')), dataset };
}

/** Writes the files that `readDataDirectory` reads, with rows in key order. */
export function writeDataDirectory(directory: string, { version, dataset }: VersionedDataset): void {
  mkdirSync(directory, { recursive: true });
  for (const table of TABLE_NAMES) {
    const header = tableColumns[table].map(({ name }) => name);
    const records = sortRecordsByKey<AnyRecord>(table, dataset[table]);
    const rows = records.map((record) => header.map((name) => formatCell(record[name])));
    // Without the byte-order mark, Excel reads the file in the system's code page.
    writeFileSync(path.join(directory, `${table}.csv`), stringify([header, ...rows], { bom: true }));
  }
  writeFileSync(path.join(directory, 'manifest.json'), `{ "version": ${version} }\n`);
}
