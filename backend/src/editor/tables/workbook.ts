import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import ExcelJS from 'exceljs';

import { foldName } from './foldName';
import type { Cell, TableFileOptions, TableRow } from './tableFile';

/** Excel stores a typed `2019-08` as 1 August and hides the day, so the format gives the precision. */
function formatDate(date: Date, numberFormat = 'd'): string {
  const tokens = numberFormat.replace(/\[.*?\]|".*?"/g, '').toLowerCase();
  if (tokens.includes('d')) return date.toISOString().slice(0, 10);
  return date.toISOString().slice(0, tokens.includes('m') ? 7 : 4);
}

function convertValue(value: ExcelJS.CellValue, numberFormat?: string): Cell {
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return String(value);
  if (typeof value !== 'object') return value;
  if (value instanceof Date) return formatDate(value, numberFormat);
  if ('richText' in value) return value.richText.map(({ text }) => text).join('');
  if ('hyperlink' in value) return convertValue(value.text);
  if ('error' in value) return value.error;
  // A formula whose result the workbook does not store.
  return '#N/A';
}

function getCellValue(cell: ExcelJS.Cell): ExcelJS.CellValue {
  // `cell.value.result` omits 0 and false; `cell.result` has them.
  return cell.type === ExcelJS.ValueType.Formula ? (cell.result ?? cell.value) : cell.value;
}

function readSheet(sheet: ExcelJS.Worksheet): TableRow[] {
  const rows: TableRow[] = [];
  const { columnCount } = sheet;
  sheet.eachRow((row, rowNumber) => {
    const cells = Array.from({ length: columnCount }, (_, index) => row.getCell(index + 1));
    rows.push({
      rowNumber,
      cells: cells.map((cell) => convertValue(getCellValue(cell), cell.numFmt)),
      dateIndexes: cells.flatMap((cell, index) => (getCellValue(cell) instanceof Date ? index : [])),
    });
  });
  return rows;
}

function hasAnyColumn(rows: TableRow[], columns: string[]): boolean {
  const foldedNames = new Set(columns.map(foldName));
  return rows.some(({ cells }) => cells.some((cell) => foldedNames.has(foldName(String(cell)))));
}

export async function parseWorkbook(
  filePath: string,
  content: Buffer,
  { sheet: sheetName, columns }: TableFileOptions,
): Promise<TableRow[]> {
  const workbook = await new ExcelJS.Workbook().xlsx.load(new Uint8Array(content).buffer).catch(() => {
    throw new InvalidDataError([`${filePath}: The file is not an XLSX workbook, or it is damaged or encrypted.`]);
  });
  const sheets = workbook.worksheets
    .filter(({ state, actualRowCount }) => state === 'visible' && actualRowCount > 0)
    .map((sheet) => ({ name: sheet.name, rows: readSheet(sheet) }));
  if (sheets.length === 0) throw new InvalidDataError([`${filePath}: The workbook is empty.`]);

  const [match, otherMatch] = sheets.filter(({ name, rows }) => {
    if (sheetName !== undefined) return name === sheetName;
    return sheets.length === 1 || !columns || hasAnyColumn(rows, columns);
  });
  if (match && !otherMatch) return match.rows;
  const names = sheets.map(({ name }) => JSON.stringify(name)).join(', ');
  throw new InvalidDataError([`${filePath}: Pass --sheet with one of ${names}.`]);
}
