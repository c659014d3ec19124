import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import { CsvError, type Options, parse } from 'csv-parse/sync';

import type { TableRow } from './tableFile';

const DELIMITERS = ['\t', ';', ','];
const SAMPLE_ROW_COUNT = 50;
const PARSER_OPTIONS: Options = { relax_column_count: true, record_delimiter: ['\r\n', '\n', '\r'], trim: true };

/** Returns how many of the first rows share one width of two or more cells. */
function countAlignedRows(text: string, delimiter: string): number {
  const rows = parse(text, { ...PARSER_OPTIONS, delimiter, to: SAMPLE_ROW_COUNT, skip_records_with_error: true });
  const widths = rows.map((cells) => cells.length).filter((width) => width > 1);
  return Math.max(0, ...widths.map((width) => widths.filter((other) => other === width).length));
}

export function parseDelimitedText(filePath: string, text: string): TableRow[] {
  const rowCounts = DELIMITERS.map((delimiter) => countAlignedRows(text, delimiter));
  const delimiter = DELIMITERS[rowCounts.indexOf(Math.max(...rowCounts))];
  try {
    const rows = parse(text, { ...PARSER_OPTIONS, delimiter, relax_quotes: true });
    return rows.map((cells, index) => ({ rowNumber: index + 1, cells }));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InvalidDataError([`${filePath}: ${error.message}`]);
  }
}
