import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import ExcelJS from 'exceljs';

import type { Cell, TableRow } from './tableFile';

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
  return convertValue(value.result, numberFormat);
}

function selectSheet(filePath: string, workbook: ExcelJS.Workbook, sheetName?: string): ExcelJS.Worksheet {
  const sheets = workbook.worksheets.filter((sheet) => sheet.state === 'visible' && sheet.actualRowCount > 0);
  const [sheet, otherSheet] = sheets.filter(({ name }) => sheetName === undefined || name === sheetName);
  if (sheet && !otherSheet) return sheet;
  if (sheets.length === 0) throw new InvalidDataError([`${filePath}: The workbook is empty.`]);
  const names = sheets.map(({ name }) => JSON.stringify(name)).join(', ');
  throw new InvalidDataError([`${filePath}: Pass --sheet with one of ${names}.`]);
}

export async function parseWorkbook(filePath: string, content: Buffer, sheetName?: string): Promise<TableRow[]> {
  const workbook = await new ExcelJS.Workbook().xlsx.load(new Uint8Array(content).buffer).catch(() => {
    throw new InvalidDataError([`${filePath}: The file is not an XLSX workbook, or it is damaged or encrypted.`]);
  });
  const rows: TableRow[] = [];
  selectSheet(filePath, workbook, sheetName).eachRow((row, rowNumber) => {
    const cells = Array.from({ length: row.cellCount }, (_, index) => row.getCell(index + 1));
    rows.push({ rowNumber, cells: cells.map(({ value, numFmt }) => convertValue(value, numFmt)) });
  });
  return rows;
}
