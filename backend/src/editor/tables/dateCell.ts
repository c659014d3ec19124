import { normalizeSearchText } from '@salname/dataset/text/normalize';

import { CellError } from './cellError';

const MONTH_NAMES = [
  'ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik',
  'oca sub mar nis may haz tem agu eyl eki kas ara',
  'january february march april may june july august september october november december',
  'jan feb mar apr may jun jul aug sep oct nov dec',
].flatMap((names) => names.split(' '));

/** A time with a UTC offset stays, and is rejected: its calendar date depends on the zone. */
const LOCAL_TIME_PATTERN = /[ T]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?$/;

function joinDate(year: string, ...monthAndDay: (string | number | undefined)[]): string {
  const parts = monthAndDay.filter((part) => part !== undefined).map((part) => String(part).padStart(2, '0'));
  return [year, ...parts].join('-');
}

/** `25/11/2026` and `11/25/2026` have one reading each, and `01/02/2026` has two. */
function resolveDayOrder(first: number, second: number, year: string): string {
  if (first > 12 || first === second) return joinDate(year, second, first);
  if (second > 12) return joinDate(year, first, second);
  throw new CellError(`Ambiguous date. Write ${joinDate(year, second, first)} or ${joinDate(year, first, second)}`);
}

/** Returns an ISO date at the cell's precision. Any other text is returned for the schema to reject. */
export function parseDateCell(cell: string): string {
  const text = cell.replace(LOCAL_TIME_PATTERN, '');
  const words = normalizeSearchText(text);
  if (words === 'unknown' || words === 'bilinmiyor') return 'unknown';

  const yearFirst = /^(\d{4})[-./](\d{1,2})(?:[-./](\d{1,2}))?$/.exec(text);
  if (yearFirst?.[1]) return joinDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const dotted = /^(?:(\d{1,2})\.)?(\d{1,2})\.(\d{4})$/.exec(text);
  if (dotted?.[3]) return joinDate(dotted[3], dotted[2], dotted[1]);

  const slashed = /^(\d{1,2})[-/](\d{1,2})[-/](\d{4})$/.exec(text);
  if (slashed?.[3]) return resolveDayOrder(Number(slashed[1]), Number(slashed[2]), slashed[3]);

  const named = /^(?:(\d{1,2}) )?([a-z]+) (\d{4})$/.exec(words);
  const monthIndex = MONTH_NAMES.indexOf(named?.[2] ?? '');
  if (named?.[3] && monthIndex >= 0) return joinDate(named[3], (monthIndex % 12) + 1, named[1]);

  return cell;
}
