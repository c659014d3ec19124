import { formatProblem } from '@salname/dataset/node/dataDirectory';
import type { AnyRecord, TableName } from '@salname/dataset/tables';

import { CellError } from './cellError';
import { createCellParser } from './cellParser';
import type { LabelledTable } from './header';
import type { DecimalSeparator } from './numberCell';
import type { Cell } from './tableFile';

export interface ParsedRow {
  origin: string;
  cells: Record<string, Cell>;
  values: AnyRecord;
  /** The first error of each column. */
  errors: Map<string, string>;
}

export function parseRows(
  table: TableName,
  filePath: string,
  { columnIndexes, dataRows }: LabelledTable,
  decimalSeparator?: DecimalSeparator,
): ParsedRow[] {
  const columns = [...columnIndexes].map(([name, index]) => {
    const columnCells = dataRows.map(({ cells }) => cells[index] ?? '');
    return { name, index, parseCell: createCellParser(table, name, columnCells, decimalSeparator) };
  });

  return dataRows.map(({ rowNumber, cells, dateIndexes }) => {
    const row: ParsedRow = { origin: `${filePath}:${rowNumber}`, cells: {}, values: {}, errors: new Map() };
    for (const { name, index, parseCell } of columns) {
      const cell = cells[index] ?? '';
      row.cells[name] = cell;
      try {
        row.values[name] = parseCell(cell, dateIndexes?.includes(index));
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        row.errors.set(name, error.message);
      }
    }
    return row;
  });
}

export function formatRowErrors({ origin, cells, errors }: ParsedRow): string[] {
  return [...errors].map(([column, message]) => formatProblem(origin, column, cells[column], message));
}
