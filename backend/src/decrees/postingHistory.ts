import { comparePartialDates, isKnownDate } from '@salname/dataset/partialDate';
import type { DecreeEntry } from '@salname/dataset/records/decrees';
import type { Posting } from '@salname/dataset/records/people';
import type { Dataset } from '@salname/dataset/tables';

import { isSameOffice, type Office } from './offices';

export type History = Pick<Dataset, 'postings' | 'decrees' | 'decreeEntries'>;

type Holder = Pick<Posting, 'personId' | 'title' | 'unitId'>;

export function isBefore(first: string | null, second: string | null): boolean {
  return isKnownDate(first) && isKnownDate(second) && comparePartialDates(first, second) < 0;
}

/** Compares at the coarser precision, so `2026-11` matches `2026-11-25`. */
export function isSameDate(first: string | null, second: string): boolean {
  return isKnownDate(first) && comparePartialDates(first, second) === 0;
}

function getEntryDates(history: History, isIncluded: (entry: DecreeEntry) => boolean): string[] {
  const decreeIds = history.decreeEntries.filter(isIncluded).map((entry) => entry.decreeId);
  return history.decrees.filter((decree) => decreeIds.includes(decree.id)).map((decree) => decree.date);
}

/** The dates on which the posting is known to be held, oldest first. A cancellation confirms the retained posting. */
export function getConfirmedDates(history: History, posting: Posting): string[] {
  const entryDates = getEntryDates(history, (entry) => entry.startedPostingId === posting.id);
  return [posting.startDate, posting.observedDate, posting.endDate, ...entryDates].filter(isKnownDate).sort();
}

export function isConfirmedAfter(history: History, posting: Posting, date: string): boolean {
  return getConfirmedDates(history, posting).some((confirmedDate) => isBefore(date, confirmedDate));
}

export function findPostings(history: History, personId: string, office: Office): Posting[] {
  return history.postings.filter((posting) => posting.personId === personId && isSameOffice(posting, office));
}

/** The postings that cannot overlap the holder's: their own elsewhere, and others' in a single-holder office. */
export function findExclusivePostings(history: History, holder: Holder): Posting[] {
  return history.postings.filter((posting) =>
    posting.personId === holder.personId
      ? !isSameOffice(posting, holder)
      : isSameOffice(posting, holder) && holder.title !== 'deputy_governor',
  );
}

/** True when a record strictly between the dates shows the person elsewhere, or someone else in the office. */
export function isInterrupted(history: History, holder: Holder, fromDate: string, toDate?: string): boolean {
  const ownPostingIds = history.postings
    .filter((posting) => posting.personId === holder.personId && isSameOffice(posting, holder))
    .map((posting) => posting.id);
  const dates = [
    ...findExclusivePostings(history, holder).flatMap((posting) => getConfirmedDates(history, posting)),
    ...getEntryDates(
      history,
      (entry) => entry.personId === holder.personId && !ownPostingIds.includes(entry.startedPostingId ?? ''),
    ),
  ];
  return dates.some((date) => isBefore(fromDate, date) && (toDate === undefined || isBefore(date, toDate)));
}

/** True when the posting is first confirmed after `date`, and nothing on record separates it from that date. */
export function canExtendBackTo(history: History, posting: Posting, date: string): boolean {
  const [firstDate] = getConfirmedDates(history, posting);
  return isBefore(date, firstDate ?? null) && !isInterrupted(history, posting, date, firstDate);
}

/** True when the posting is confirmed both before and after `date`. */
export function spansDate(history: History, posting: Posting, date: string): boolean {
  return isBefore(posting.startDate, date) && isConfirmedAfter(history, posting, date);
}
