import type { z } from 'zod';

import { CellError } from './cellError';

export type DecimalSeparator = ',' | '.';

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  ',': /^[+-]?(\d+|[1-9]\d{0,2}(\.\d{3})+|[1-9]\d{0,2}(\s\d{3})+)(,\d+)?$/,
  '.': /^[+-]?(\d+|[1-9]\d{0,2}(,\d{3})+|[1-9]\d{0,2}(\s\d{3})+)(\.\d+)?$/,
};

interface Reading {
  separator: DecimalSeparator;
  value: number;
}

/** Returns the cell's value under each decimal separator. The column's schema rules out impossible ones. */
function getReadings(cell: string, schema: z.ZodNumber): Reading[] {
  const readings = ([',', '.'] as const)
    .filter((separator) => NUMBER_PATTERNS[separator].test(cell))
    .map((separator) => {
      const parts = cell.split(separator).map((part) => part.replace(/[\s.,]/g, ''));
      return { separator, value: Number(parts.join('.')) };
    });
  // In a column of counts, `15.000` has a thousands separator and not three decimals.
  const validReadings = readings.filter(
    ({ separator, value }) =>
      schema.safeParse(value).success && !(schema.format === 'safeint' && cell.includes(separator)),
  );
  return validReadings.length > 0 ? validReadings : readings;
}

/** Returns the separator on which all cells that have a single reading agree. */
export function inferDecimalSeparator(cells: string[], schema: z.ZodNumber): DecimalSeparator | undefined {
  const singleReadings = cells.map((cell) => getReadings(cell, schema)).filter((readings) => readings.length === 1);
  const [separator, otherSeparator] = new Set(singleReadings.flat().map((reading) => reading.separator));
  return otherSeparator === undefined ? separator : undefined;
}

/** `separator` decides between the two readings of a cell such as `1.234`. */
export function parseNumberCell(cell: string, schema: z.ZodNumber, separator?: DecimalSeparator): number {
  const [first, second] = getReadings(cell, schema);
  if (/^[\d.,]+e[+-]?\d+$/i.test(cell)) throw new CellError('Scientific notation may be rounded. Write every digit');
  if (!first) throw new CellError('Expected a number such as 1234, 1234.5 or 1.234,5');
  if (!second || first.value === second.value || first.separator === separator) return first.value;
  if (second.separator === separator) return second.value;
  throw new CellError(
    `Ambiguous number. Pass --decimal-separator "," to read ${first.value}, or "." to read ${second.value}`,
  );
}
