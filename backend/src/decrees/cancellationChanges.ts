import { isKnownDate } from '@salname/dataset/partialDate';
import type { Posting } from '@salname/dataset/records/people';

import { parseCancellation } from './cancellation';
import type { Office } from './offices';
import { addPosting, type ChangeContext, citeDecree, createConflict, endOutdatedPostings } from './postingChanges';
import {
  findExclusivePostings,
  findPostings,
  type History,
  isBefore,
  isConfirmedAfter,
  isInterrupted,
  isSameDate,
} from './postingHistory';
import type { Cancellation } from './resolvePosts';

function hasSuccessorOn(history: History, posting: Posting, date: string): boolean {
  return findExclusivePostings(history, posting).some(({ startDate }) => isSameDate(startDate, date));
}

/** True when a decree on record cancels this row's appointment. */
export function isCancelledLater({ history, decree, row }: ChangeContext): boolean {
  return history.decreeEntries.some(
    (entry) => entry.personId === row.personId && parseCancellation(entry.previousPost)?.decreeNumber === decree.number,
  );
}

/** A cancelled appointment never took effect, so its posting is removed. */
export function removeCancelledPosting({ history, row }: ChangeContext, { office, decreeDate }: Cancellation): void {
  if (!office) return;
  const posting = findPostings(history, row.personId, office).find(
    ({ startDate, endDate }) => endDate === null || isSameDate(startDate, decreeDate),
  );
  if (!posting) return;
  if (!isSameDate(posting.startDate, decreeDate) || isConfirmedAfter(history, posting, decreeDate)) {
    throw createConflict(posting, 'has a source other than the appointment that this row cancels');
  }
  history.postings = history.postings.filter((other) => other !== posting);
  for (const entry of history.decreeEntries) {
    if (entry.startedPostingId === posting.id) entry.startedPostingId = null;
  }
}

/** The posting that the cancelled decree of `decreeDate` ended. */
export function findVacatedPosting(
  { history, row }: ChangeContext,
  office: Office,
  decreeDate: string,
): Posting | undefined {
  return findPostings(history, row.personId, office).find(({ endDate }) => endDate === decreeDate);
}

/** Reopens the posting that the cancelled appointment ended, unless someone else has held the office since. */
export function reopenHeldPosting(context: ChangeContext, office: Office, decreeDate: string): void {
  const { history, decree } = context;
  const posting = findVacatedPosting(context, office, decreeDate);
  if (!posting) return;
  if (hasSuccessorOn(history, posting, decreeDate) || isInterrupted(history, posting, decreeDate, decree.date)) return;
  posting.endDate = null;
  for (const entry of history.decreeEntries) {
    if (entry.endedPostingId === posting.id) entry.endedPostingId = null;
  }
}

/** Records the posting that the person keeps. The decree confirms it as of the cancelled decree's date. */
export function retainHeldPosting(context: ChangeContext, office: Office, decreeDate: string): Posting {
  const { history, decree, row } = context;
  const posting =
    findPostings(history, row.personId, office).find(
      ({ startDate, endDate }) => !isBefore(decree.date, startDate) && !isBefore(endDate, decreeDate),
    ) ?? addPosting(context, office, 'previous');
  citeDecree(posting, decree, decreeDate);
  if (isKnownDate(posting.endDate) || isConfirmedAfter(history, posting, decree.date)) return posting;

  if (hasSuccessorOn(history, posting, decreeDate) || isInterrupted(history, posting, decreeDate))
    posting.endDate = 'unknown';
  else endOutdatedPostings(history, findExclusivePostings(history, posting), decreeDate);
  return posting;
}
