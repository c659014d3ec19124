import { comparePartialDates, isKnownDate, isPartialDate } from '@salname/dataset/partialDate';
import type { Posting } from '@salname/dataset/records/people';

type DatedPosting = Pick<Posting, 'startDate' | 'endDate' | 'observedDate'>;

export interface HolderOnDate<Row> {
  posting: Row;
  /** False when the date falls in a month or year that is all the source gives for the start or the end. */
  isCertain: boolean;
}

/**
 * The postings whose recorded span includes `date` (YYYY-MM-DD). A span with an unknown start or
 * end reaches only as far as its other known dates, so a gap in the record stays a gap.
 */
export function findHoldersOnDate<Row extends DatedPosting>(postings: Row[], date: string): HolderOnDate<Row>[] {
  return postings.flatMap((posting) => {
    const { startDate, endDate, observedDate } = posting;
    const firstDate = [startDate, observedDate, endDate].find(isKnownDate);
    const lastDate = endDate === null ? date : [endDate, observedDate, startDate].find(isKnownDate);
    if (!firstDate || !lastDate || comparePartialDates(date, firstDate) < 0 || comparePartialDates(date, lastDate) > 0)
      return [];
    const isOnCoarseBoundary = [firstDate, lastDate].some((boundary) => boundary !== date && date.startsWith(boundary));
    return [{ posting, isCertain: !isOnCoarseBoundary }];
  });
}

/** Turns typed digits into `DD.MM.YYYY`, adding the dots. A pasted `5.3.2024` or `2024-03-05` works too. */
export function maskDateInput(text: string): string {
  const unpadded = text.trim().replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3.$2.$1');
  const digits = unpadded
    .replace(/(^|\D)(\d)(?=\D)/g, '$10$2')
    .replace(/\D/g, '')
    .slice(0, 8);
  return [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)].filter(Boolean).join('.');
}

/** Returns the ISO date of a complete, real `DD.MM.YYYY`, else null. */
export function parseDateInput(text: string): string | null {
  const date = text.split('.').reverse().join('-');
  return date.length === 10 && isPartialDate(date) ? date : null;
}
