/**
 * A partial date is an ISO date at its source's precision: `2019`, `2019-08` or `2019-08-08`.
 * It is handled as text, so no time zone can shift it.
 */
const PARTIAL_DATE_PATTERN = /^\d{4}(-(0[1-9]|1[0-2])(-(0[1-9]|[12]\d|3[01]))?)?$/;

export interface DateParts {
  year: number;
  month?: number;
  day?: number;
}

export function splitPartialDate(date: string): DateParts {
  const [year, month, day] = date.split('-').map(Number);
  return { year: year as number, month, day };
}

export function isPartialDate(value: string): boolean {
  if (!PARTIAL_DATE_PATTERN.test(value)) return false;
  if (value.slice(8) <= '28') return true;
  const { year, month = 1, day = 1 } = splitPartialDate(value);
  return day <= new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Compares at the coarser precision, so `2019` equals `2019-08-08`. */
export function comparePartialDates(first: string, second: string): number {
  const length = Math.min(first.length, second.length);
  const firstPrefix = first.slice(0, length);
  const secondPrefix = second.slice(0, length);
  if (firstPrefix === secondPrefix) return 0;
  return firstPrefix < secondPrefix ? -1 : 1;
}

export function isKnownDate(date: string | null): date is string {
  return date !== null && date !== 'unknown';
}
