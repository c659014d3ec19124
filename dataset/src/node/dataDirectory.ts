import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { findIntegrityViolations } from '../integrity';
import {
  type AnyRecord,
  type Column,
  type Dataset,
  mapTables,
  tableColumns,
  type TableName,
  tableSchemas,
} from '../tables';

const LIST_SEPARATOR = ';';

export class InvalidDataError extends Error {
  constructor(readonly problems: string[]) {
    super(problems.join('\n'));
    this.name = 'InvalidDataError';
  }
}

interface CsvRow {
  record: Record<string, string>;
  info: { lines: number };
}

/** An unparseable cell is returned as text, so that the schema reports it. */
function parseCell(cell: string, kind: Column['kind']): AnyRecord[string] {
  if (kind === 'list') return cell === '' ? [] : cell.split(LIST_SEPARATOR);
  if (cell === '') return null;
  if (kind === 'number' && /^-?\d+(\.\d+)?$/.test(cell)) return Number(cell);
  if (kind === 'boolean' && (cell === 'true' || cell === 'false')) return cell === 'true';
  return cell;
}

function readCsvRows(filePath: string, table: TableName): CsvRow[] {
  const columnNames = tableColumns[table].map(({ name }) => name);
  function checkHeader(header: string[]): string[] {
    const unknownName = header.find((name) => !columnNames.includes(name));
    if (unknownName !== undefined) throw new Error(`Unknown column "${unknownName}" on line 1`);
    return header;
  }
  try {
    return parse<CsvRow>(readFileSync(filePath), {
      columns: checkHeader as never,
      bom: true,
      info: true,
      skip_empty_lines: true,
    });
  } catch (error) {
    throw new InvalidDataError([`${filePath}: ${(error as Error).message}`]);
  }
}

/**
 * Reads `manifest.json` and one canonical CSV file for each table. Throws InvalidDataError with
 * the file, line and cause of every bad row.
 */
export function readDataDirectory(directory: string): { version: number; dataset: Dataset } {
  const problems: string[] = [];
  const locations = new Map<AnyRecord, string>();
  function reportProblem(record: AnyRecord, column: string, message: string): void {
    problems.push(`${locations.get(record)}: ${column} = ${JSON.stringify(record[column])}: ${message}`);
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

  const manifest: unknown = JSON.parse(readFileSync(path.join(directory, 'manifest.json'), 'utf8'));
  return { version: z.object({ version: z.int().positive() }).parse(manifest).version, dataset };
}
