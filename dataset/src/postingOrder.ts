import { comparePartialDates, isKnownDate } from './partialDate';
import type { Posting } from './records/people';

type DatedPosting = Pick<Posting, 'id' | 'startDate' | 'endDate'>;

function getOrderDate({ startDate, endDate }: DatedPosting): string | null {
  if (isKnownDate(startDate)) return startDate;
  return isKnownDate(endDate) ? endDate : null;
}

function compareNewestFirst(first: string | null, second: string | null): number {
  if (isKnownDate(first) && isKnownDate(second)) return comparePartialDates(second, first);
  return Number(isKnownDate(second)) - Number(isKnownDate(first));
}

/** Current first, then newest first by start date (else end date), undated last. */
export function comparePostings(first: DatedPosting, second: DatedPosting): number {
  return (
    Number(second.endDate === null) - Number(first.endDate === null) ||
    compareNewestFirst(getOrderDate(first), getOrderDate(second)) ||
    compareNewestFirst(first.endDate, second.endDate) ||
    // A posting that starts on a date is newer than one that is only known to end on it.
    Number(isKnownDate(second.startDate)) - Number(isKnownDate(first.startDate)) ||
    (first.id < second.id ? -1 : 1)
  );
}

/** The governor or district governor among one unit's postings. The latest start wins a conflict. */
export function findCurrentHolder<Row extends DatedPosting & Pick<Posting, 'title'>>(postings: Row[]): Row | undefined {
  return postings
    .filter((posting) => posting.endDate === null && posting.title !== 'deputy_governor')
    .sort(comparePostings)[0];
}
