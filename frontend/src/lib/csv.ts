import { unparse } from 'papaparse';

export type CsvCell = string | number | null;

const BYTE_ORDER_MARK = '\uFEFF';

/** A cell that a spreadsheet would evaluate. A negative number is not one. */
const FORMULA_PATTERN = /^(?!-\d+(,\d+)?$)[=+\-@\t\r]/;

/** CSV as Turkish Excel reads it: UTF-8 with a byte order mark, semicolons and decimal commas. */
export function buildCsv(rows: CsvCell[][]): string {
  const textRows = rows.map((row) =>
    row.map((cell) => (typeof cell === 'number' ? String(cell).replace('.', ',') : cell)),
  );
  return BYTE_ORDER_MARK + unparse(textRows, { delimiter: ';', escapeFormulae: FORMULA_PATTERN });
}
