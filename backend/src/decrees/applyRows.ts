import type { Decree, DecreeEntry } from '@salname/dataset/records/decrees';

import {
  findVacatedPosting,
  isCancelledLater,
  removeCancelledPosting,
  reopenHeldPosting,
  retainHeldPosting,
} from './cancellationChanges';
import { type ChangeContext, endOutdatedPostings, endPreviousPosting, startNewPosting } from './postingChanges';
import { findExclusivePostings, type History } from './postingHistory';
import type { ResolvedRow } from './resolveRow';
import { RowProblem } from './rowProblem';

type Step = (context: ChangeContext, entry: DecreeEntry) => void;

/** Each step runs for all rows before the next starts, so the order of the rows does not matter. */
const STEPS: Step[] = [
  function removeCancelled(context) {
    if (context.row.cancellation) removeCancelledPosting(context, context.row.cancellation);
  },
  function reopenHeld(context) {
    const { cancellation, previousOffice } = context.row;
    if (cancellation && previousOffice) reopenHeldPosting(context, previousOffice, cancellation.decreeDate);
  },
  function endPrevious(context, entry) {
    const { cancellation, previousOffice, isAppointment } = context.row;
    if (!isAppointment || !previousOffice || isCancelledLater(context)) return;
    const vacatedPosting = cancellation && findVacatedPosting(context, previousOffice, cancellation.decreeDate);
    if (!vacatedPosting) entry.endedPostingId = endPreviousPosting(context, previousOffice).id;
  },
  function startNew(context, entry) {
    const { newOffice } = context.row;
    if (newOffice && !isCancelledLater(context)) entry.startedPostingId = startNewPosting(context, newOffice).id;
  },
  function retainHeld(context, entry) {
    const { cancellation, previousOffice, isAppointment } = context.row;
    if (isAppointment || !cancellation || !previousOffice) return;
    if (findVacatedPosting(context, previousOffice, cancellation.decreeDate)) return;
    entry.startedPostingId = retainHeldPosting(context, previousOffice, cancellation.decreeDate).id;
  },
  function endOutdated(context, entry) {
    const { history, decree, row } = context;
    if (!row.isAppointment || isCancelledLater(context)) return;
    const outdatedPostings = history.postings
      .filter(({ id }) => id === entry.endedPostingId || id === entry.startedPostingId)
      .flatMap((posting) => findExclusivePostings(history, posting));
    const ownPostings = history.postings.filter(({ personId }) => personId === row.personId);
    endOutdatedPostings(history, [...outdatedPostings, ...ownPostings], decree.date);
  },
];

function createEntry(decree: Decree, row: ResolvedRow): DecreeEntry {
  return {
    id: `${decree.id}-${row.rowNumber}`,
    decreeId: decree.id,
    rowNumber: row.rowNumber,
    personId: row.personId,
    previousPost: row.previousPost,
    // A row that only cancels is printed across both columns.
    newPost: row.isAppointment ? row.newPost : row.previousPost,
    endedPostingId: null,
    startedPostingId: null,
    isCancellation: row.cancellation !== null,
  };
}

/** Writes the rows' postings and entries into `history`. Returns the conflict of each row that has one. */
export function applyRows(history: History, decree: Decree, rows: ResolvedRow[]): Map<number, RowProblem> {
  const problemByRow = new Map<number, RowProblem>();
  const items = rows.map((row) => ({ row, entry: createEntry(decree, row) }));
  for (const runStep of STEPS) {
    for (const { row, entry } of items.filter((item) => !problemByRow.has(item.row.rowNumber))) {
      try {
        runStep({ history, decree, row }, entry);
      } catch (error) {
        if (!(error instanceof RowProblem)) throw error;
        problemByRow.set(row.rowNumber, error);
      }
    }
  }
  history.decreeEntries.push(...items.map(({ entry }) => entry));
  return problemByRow;
}
