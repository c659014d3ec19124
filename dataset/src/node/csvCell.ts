import type { AnyRecord, Column } from '../tables';

export const LIST_SEPARATOR = ';';

/** A spreadsheet would evaluate such text. Leading apostrophes match too, which keeps the escape reversible. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

export function formatCell(value: AnyRecord[string] | undefined): string {
  if (typeof value === 'number') return String(value);
  const text = Array.isArray(value) ? value.join(LIST_SEPARATOR) : String(value ?? '');
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `formatCell`. An unparseable cell is returned as text, so that the schema reports it. */
export function parseCell(cell: string, kind: Column['kind']): AnyRecord[string] {
  if (kind === 'list') return cell === '' ? [] : unescapeFormula(cell).split(LIST_SEPARATOR);
  if (cell === '') return null;
  if (kind === 'number' && /^-?\d+(\.\d+)?(e[+-]\d+)?$/.test(cell)) return Number(cell);
  if (kind === 'boolean' && (cell === 'true' || cell === 'false')) return cell === 'true';
  return unescapeFormula(cell);
}
