import { InvalidDataError } from '@salname/dataset/node/dataDirectory';

import { foldName } from './foldName';
import type { TableRow } from './tableFile';

const TITLE_ROW_LIMIT = 20;

export interface LabelledTable {
  /** The index of each column that the header names. */
  columnIndexes: Map<string, number>;
  dataRows: TableRow[];
  /** Unknown or repeated columns, and the rows left out because they do not fit the header. */
  problems: string[];
}

function findRowProblem({ rowNumber, cells }: TableRow, header: TableRow): string | undefined {
  const columnCount = header.cells.findLastIndex((cell) => cell !== '') + 1;
  if (cells.length < columnCount) return `${rowNumber}: Expected ${columnCount} cells, found ${cells.length}`;
  const strayIndex = cells.findIndex((cell, index) => cell !== '' && (header.cells[index] ?? '') === '');
  if (strayIndex < 0) return undefined;
  return `${rowNumber}: Cell ${strayIndex + 1} holds ${JSON.stringify(cells[strayIndex])}, but its column has no header`;
}

/** The header is the early row that names the most of `columns`. Title rows above it are ignored. */
export function splitHeader(
  filePath: string,
  rows: TableRow[],
  columns: string[],
  ignoredColumns: string[] = [],
): LabelledTable {
  const columnByFoldedName = new Map(columns.map((column) => [foldName(column), column]));
  const matchColumns = ({ cells }: TableRow): (string | undefined)[] =>
    cells.map((cell) => columnByFoldedName.get(foldName(String(cell))));

  const matchCounts = rows.slice(0, TITLE_ROW_LIMIT).map((row) => new Set(matchColumns(row).filter(Boolean)).size);
  const headerIndex = matchCounts.indexOf(Math.max(1, ...matchCounts));
  const header = rows[headerIndex];
  if (!header) throw new InvalidDataError([`${filePath}: No header row found. Its columns are ${columns.join(', ')}`]);

  const problems: string[] = [];
  const columnIndexes = new Map<string, number>();
  matchColumns(header).forEach((column, index) => {
    const name = String(header.cells[index]);
    if (name === '' || ignoredColumns.map(foldName).includes(foldName(name))) return;
    const prefix = `${filePath}:${header.rowNumber}: Column ${JSON.stringify(name)}`;
    if (column === undefined) problems.push(`${prefix} is unknown. Pass --ignore-column, or use ${columns.join(', ')}`);
    else if (columnIndexes.has(column)) problems.push(`${prefix} is repeated`);
    else columnIndexes.set(column, index);
  });

  const dataRows = rows.slice(headerIndex + 1).filter((row) => {
    const isRepeatedHeader = row.cells.every((cell, index) => cell === header.cells[index]);
    const problem = findRowProblem(row, header);
    if (problem) problems.push(`${filePath}:${problem}`);
    return !isRepeatedHeader && !problem;
  });
  return { columnIndexes, dataRows, problems };
}
