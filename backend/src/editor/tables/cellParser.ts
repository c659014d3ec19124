import { LIST_SEPARATOR, unescapeFormula } from '@salname/dataset/node/csvCell';
import * as fields from '@salname/dataset/records/fields';
import { type AnyRecord, type TableName, tableSchemas } from '@salname/dataset/tables';
import { z } from 'zod';

import { CellError } from './cellError';
import { parseDateCell } from './dateCell';
import { foldId, foldName } from './foldName';
import { type DecimalSeparator, inferDecimalSeparator, parseNumberCell } from './numberCell';
import type { Cell } from './tableFile';

const DATE_SCHEMAS: unknown[] = [fields.partialDate, fields.fullDate, fields.partialDateOrUnknown];
const PLATE_CODE_SCHEMAS: unknown[] = [fields.provinceId, fields.unitId];

const MULTI_LINE_COLUMNS = ['body', 'bodyEn'];

const TRUE_WORDS = ['true', 'yes', '1', 'dogru', 'evet'];
const FALSE_WORDS = ['false', 'no', '0', 'yanlis', 'hayir'];

const TURKISH_ENUM_VALUES = new Map([
  ['vali', 'governor'],
  ['valiyardimcisi', 'deputy_governor'],
  ['kaymakam', 'district_governor'],
  ['il', 'province'],
  ['ilce', 'district'],
]);

/** `#N/A`, `#YOK`, `#BAŞV!`, `#DIV/0!` and `#####`. */
const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|YOK|#+|[\p{Lu}/0]+[!?])$/u;
/** Control characters, U+FFFD, and Turkish letters in UTF-8 that were once read as a Windows code page. */
const GARBLED_TEXT_PATTERN = /[^\P{Cc}\t\n]|\ufffd|Ã[§¶¼‡–œ¢]|Ä[±°Ÿ]|ÅŸ/u;

export type CellParser = (cell: Cell, isDateCell?: boolean) => AnyRecord[string];

function parseBoolean(text: string): boolean {
  const word = /^\p{L}+$/u.test(text) ? foldName(text) : text;
  if (TRUE_WORDS.includes(word)) return true;
  if (FALSE_WORDS.includes(word)) return false;
  throw new CellError('Expected true or false, DOĞRU or YANLIŞ, evet or hayır, 1 or 0');
}

function parseText(text: string, schema: unknown): string {
  if (DATE_SCHEMAS.includes(schema)) return parseDateCell(text);
  if (PLATE_CODE_SCHEMAS.includes(schema)) return text.replace(/^\d$/, '0$&');
  if (schema === fields.slug || schema === fields.sha256) return foldId(text);
  if (schema instanceof z.ZodEnum) {
    const foldedName = foldName(text);
    const option = schema.options.map(String).find((name) => foldName(name) === foldedName);
    return option ?? TURKISH_ENUM_VALUES.get(foldedName) ?? text;
  }
  return text;
}

function parseList(text: string, itemSchema: unknown): string[] {
  // Free text and URLs can contain a comma; codes and ids cannot.
  const allowsComma = itemSchema === fields.text || itemSchema === fields.webUrl;
  return text
    .split(new RegExp(`[${LIST_SEPARATOR}\n${allowsComma ? '' : ','}]`))
    .map((item) => item.trim())
    .filter((item) => item !== '')
    .map((item) => parseText(item, itemSchema));
}

function getColumnSchema(table: TableName, column: string): unknown {
  const schema = (tableSchemas[table].shape as z.ZodRawShape)[column];
  return schema instanceof z.ZodNullable ? schema.unwrap() : schema;
}

/**
 * Returns a function that reads one cell of `column` as a spreadsheet or a person writes it, and
 * throws CellError if it cannot. `columnCells` show which decimal separator the column uses.
 */
export function createCellParser(
  table: TableName,
  column: string,
  columnCells: Cell[] = [],
  decimalSeparator?: DecimalSeparator,
): CellParser {
  const schema = getColumnSchema(table, column);
  const textCells = columnCells.filter((cell) => typeof cell === 'string');
  const separator =
    decimalSeparator ?? (schema instanceof z.ZodNumber ? inferDecimalSeparator(textCells, schema) : undefined);

  return (cell, isDateCell = false) => {
    const text = unescapeFormula(String(cell)).replace(/[^\S\n]+/g, ' ');
    if (SPREADSHEET_ERROR_PATTERN.test(text)) throw new CellError('The cell holds a spreadsheet error');
    if (GARBLED_TEXT_PATTERN.test(text)) throw new CellError('The text is garbled or has control characters');
    if (isDateCell && !DATE_SCHEMAS.includes(schema)) {
      throw new CellError('The spreadsheet turned this cell into a date. Format it as text and type it again');
    }

    if (schema instanceof z.ZodArray) return parseList(text, schema.element);
    if (text === '') return null;
    if (schema instanceof z.ZodNumber)
      return typeof cell === 'number' ? cell : parseNumberCell(text, schema, separator);
    if (schema instanceof z.ZodBoolean) return parseBoolean(text);
    return parseText(MULTI_LINE_COLUMNS.includes(column) ? text : text.replace(/\s+/g, ' '), schema);
  };
}
