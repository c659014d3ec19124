import { isKnownDate } from '@salname/dataset/partialDate';
import type { Decree } from '@salname/dataset/records/decrees';
import type { Posting } from '@salname/dataset/records/people';

import type { Office } from './offices';
import {
  canExtendBackTo,
  findExclusivePostings,
  findPostings,
  getConfirmedDates,
  type History,
  isBefore,
  isConfirmedAfter,
  isInterrupted,
  isSameDate,
  spansDate,
} from './postingHistory';
import type { ResolvedRow } from './resolveRow';
import { RowProblem } from './rowProblem';

/** `history` is the planner's working copy, which the functions that take this context mutate. */
export interface ChangeContext {
  history: History;
  decree: Decree;
  row: ResolvedRow;
}

export function createConflict(posting: Posting, contradiction: string): RowProblem {
  const { id, personId, startDate, endDate, observedDate } = posting;
  const dates = `${startDate} to ${endDate ?? 'present'}, observed ${observedDate ?? 'never'}`;
  return new RowProblem(`Posting ${id} (${personId}, ${dates}) ${contradiction}`, [
    `Correct the dates of ${id} in the postings table`,
    'Import the decrees in between first, if it is a separate term',
  ]);
}

export function addPosting({ history, decree, row }: ChangeContext, office: Office, role: 'previous' | 'new'): Posting {
  const posting: Posting = {
    id: `posting-${decree.id}-${row.rowNumber}-${role}`,
    personId: row.personId,
    title: office.title,
    unitType: office.unitType,
    unitId: office.unitId,
    startDate: 'unknown',
    endDate: null,
    observedDate: null,
    sourceId: decree.sourceId,
  };
  history.postings.push(posting);
  return posting;
}

/** Cites the decree, unless a later source confirms the posting. */
export function citeDecree(posting: Posting, decree: Decree, observedDate = decree.date): void {
  if (isBefore(observedDate, posting.observedDate)) return;
  posting.observedDate = observedDate;
  posting.sourceId = decree.sourceId;
}

/**
 * Ends the current postings among `postings`, except one that starts on `date` or is confirmed later.
 * The decree does not say when they ended, so `endDate` becomes `unknown`.
 */
export function endOutdatedPostings(history: History, postings: Posting[], date: string): void {
  for (const posting of postings) {
    const isUpToDate = isSameDate(posting.startDate, date) || isConfirmedAfter(history, posting, date);
    if (posting.endDate === null && !isUpToDate) posting.endDate = 'unknown';
  }
}

export function endPreviousPosting(context: ChangeContext, office: Office): Posting {
  const { history, decree, row } = context;
  const { date } = decree;
  const postings = findPostings(history, row.personId, office).filter(({ startDate }) => !isBefore(date, startDate));

  const laterPosting = postings.find(
    (other) => spansDate(history, other, date) || canExtendBackTo(history, other, date),
  );
  if (laterPosting) throw createConflict(laterPosting, `is confirmed after the decree ends it on ${date}`);

  function isOpenOnDate(other: Posting): boolean {
    if (isKnownDate(other.endDate) || isConfirmedAfter(history, other, date)) return false;
    const lastDate = getConfirmedDates(history, other).at(-1);
    return other.endDate === null || lastDate === undefined || !isInterrupted(history, other, lastDate, date);
  }
  const openPostings = postings.filter(isOpenOnDate);
  const posting =
    postings.find(({ endDate }) => isSameDate(endDate, date)) ??
    openPostings.find(({ endDate }) => endDate === null) ??
    openPostings[0] ??
    addPosting(context, office, 'previous');
  posting.endDate = date;
  citeDecree(posting, decree);
  return posting;
}

/** Finds the record of this appointment that another source, or a later decree, has already given. */
function findStartedPosting({ history, decree: { date }, row }: ChangeContext, office: Office): Posting | undefined {
  const postings = findPostings(history, row.personId, office);
  const datedPosting = postings.find(({ startDate }) => isSameDate(startDate, date));
  if (datedPosting) return datedPosting;

  for (const posting of postings) {
    const isHeldOnDate = posting.endDate === null && !isConfirmedAfter(history, posting, date);
    if (isHeldOnDate || spansDate(history, posting, date) || canExtendBackTo(history, posting, date)) {
      if (isKnownDate(posting.startDate)) throw createConflict(posting, `does not start on the decree's date ${date}`);
      return posting;
    }
  }
  const undatedPosting = postings.find((posting) => getConfirmedDates(history, posting).length === 0);
  return undatedPosting && isInterrupted(history, undatedPosting, date) ? undatedPosting : undefined;
}

/** True when the record does not show whether `posting` is older or newer than an appointment on `date`. */
function isOrderUnknown(history: History, posting: Posting, date: string): boolean {
  if (isSameDate(posting.startDate, date)) return posting.endDate !== date;
  if (posting.endDate !== null) return false;
  const isObservedInSamePeriod = posting.observedDate !== date && isSameDate(posting.observedDate, date);
  return isObservedInSamePeriod || getConfirmedDates(history, posting).length === 0;
}

export function startNewPosting(context: ChangeContext, office: Office): Posting {
  const { history, decree } = context;
  const { date } = decree;
  const posting = findStartedPosting(context, office) ?? addPosting(context, office, 'new');

  const unorderedPosting = findExclusivePostings(history, posting).find((other) =>
    isOrderUnknown(history, other, date),
  );
  if (unorderedPosting) throw createConflict(unorderedPosting, `cannot be ordered against ${date}`);

  const isSuperseded = !isConfirmedAfter(history, posting, date) && isInterrupted(history, posting, date);
  if (posting.endDate === null && isSuperseded) posting.endDate = 'unknown';
  posting.startDate = date;
  citeDecree(posting, decree);
  return posting;
}
