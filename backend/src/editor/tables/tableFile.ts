import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { InvalidDataError } from '@salname/dataset/node/dataDirectory';

import { decodeText } from '../decodeText';
import { parseDelimitedText } from './delimitedText';

const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.xlsm', '.ods', '.numbers'];

/** A number is a numeric XLSX cell. An XLSX date is ISO text, and an empty cell is ''. */
export type Cell = string | number;

export interface TableRow {
  /** The row number that a spreadsheet shows. */
  rowNumber: number;
  cells: Cell[];
  /** The indexes of XLSX date cells. */
  dateIndexes?: number[];
}

export interface TableFileOptions {
  encoding?: string;
  sheet?: string;
  /** Without `sheet`, a worksheet that names none of these columns is passed over. */
  columns?: string[];
}

function cleanCell(cell: Cell): Cell {
  if (typeof cell === 'number') return cell;
  return cell
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\r\n?/g, '\n')
    .trim();
}

async function readRows(filePath: string, options: TableFileOptions): Promise<TableRow[]> {
  if (statSync(filePath, { throwIfNoEntry: false })?.isDirectory()) {
    throw new InvalidDataError([`${filePath}: Expected a CSV or XLSX file, not a directory.`]);
  }
  const content = await readFile(filePath);
  const extension = path.extname(filePath).toLowerCase();
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new InvalidDataError([`${filePath}: ${extension} is not supported. Save the table as XLSX or CSV.`]);
  }
  if (extension !== '.xlsx') return parseDelimitedText(filePath, decodeText(filePath, content, options.encoding));
  // Loaded on demand, because exceljs would slow the start of every command.
  const { parseWorkbook } = await import('./workbook');
  return parseWorkbook(filePath, content, options);
}

/** Reads the non-empty rows of a CSV, TSV or XLSX file, titles and header included. Text is trimmed NFC. */
export async function readTableFile(filePath: string, options: TableFileOptions = {}): Promise<TableRow[]> {
  return (await readRows(filePath, options))
    .map((row) => ({ ...row, cells: row.cells.map(cleanCell) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
}
