import type { Decree, DecreeEntry } from '@salname/dataset/records/decrees';
import type { Dataset } from '@salname/dataset/tables';

import type { DecreeRow } from './decreeTable';
import { isSameOffice, type OfficeIndex } from './offices';
import { createPersonId, isSameName, isSimilarName, parsePersonName } from './personName';
import { type NamedRow, resolvePerson } from './resolvePerson';
import { resolvePosts } from './resolvePosts';
import { RowProblem } from './rowProblem';

/** The editor's answers to the problems of an earlier run. */
export interface Resolutions {
  /** A person id, or `new`, by row number. */
  personByRow?: Record<number, string>;
  otherPosts?: string[];
  skippedRows?: number[];
}

export interface ResolvedRow extends NamedRow {
  personId: string;
  isNewPerson: boolean;
}

export interface ResolutionContext {
  dataset: Dataset;
  decree: Decree;
  index: OfficeIndex;
  resolutions: Resolutions;
  /** The rows of this table that are resolved so far. */
  earlierRows: ResolvedRow[];
}

/** Matches by content, so that a sorted or shortened copy of the table is still recognized. */
export function isRowImported({ dataset, decree, resolutions }: ResolutionContext, row: DecreeRow): boolean {
  const fullName = parsePersonName(row.name) ?? row.name;
  function hasSamePerson({ personId, rowNumber }: DecreeEntry): boolean {
    const recordedName = dataset.people.find((person) => person.id === personId)?.fullName ?? '';
    if (rowNumber !== row.rowNumber) return isSameName(recordedName, fullName);
    return isSimilarName(recordedName, fullName) || personId === resolutions.personByRow?.[rowNumber];
  }
  return dataset.decreeEntries.some(
    (entry) =>
      entry.decreeId === decree.id &&
      isSameName(entry.previousPost, row.previousPost) &&
      isSameName(entry.newPost, row.newPost || row.previousPost) &&
      hasSamePerson(entry),
  );
}

function checkRecordedEntries({ dataset, decree }: ResolutionContext, rowNumber: number, personId: string): void {
  const entry = dataset.decreeEntries.find(
    (row) => row.decreeId === decree.id && (row.rowNumber === rowNumber || row.personId === personId),
  );
  if (!entry) return;
  throw new RowProblem(
    `Decree ${decree.number} already has row ${entry.rowNumber}: ${entry.personId}, "${entry.previousPost}" to "${entry.newPost}"`,
    [
      'Check --number',
      'To add rows to an imported decree, append them to its full table',
      'To correct an unpublished row, discard the draft and import the table again',
    ],
  );
}

function checkEarlierRows({ earlierRows }: ResolutionContext, row: ResolvedRow, isPersonChosen: boolean): void {
  for (const earlierRow of earlierRows) {
    for (const column of ['previousOffice', 'newOffice'] as const) {
      const office = row[column];
      if (!office || office.title === 'deputy_governor' || !isSameOffice(office, earlierRow[column])) continue;
      const message = `Row ${earlierRow.rowNumber} has ${office.label} in the same column, and that office has one holder`;
      throw new RowProblem(message, ['Correct one of the rows']);
    }
    const isUnconfirmedNamesake = row.isNewPerson && !isPersonChosen && isSameName(earlierRow.fullName, row.fullName);
    if (earlierRow.personId === row.personId || isUnconfirmedNamesake) {
      throw new RowProblem(`Row ${earlierRow.rowNumber} also names ${row.fullName}`, [
        `--person ${row.rowNumber}=new for a different person`,
      ]);
    }
  }
}

/** Identifies the row's person and offices. Throws RowProblem where it would have to guess. */
export function resolveRow(context: ResolutionContext, row: DecreeRow): ResolvedRow {
  const { dataset, decree, index, resolutions, earlierRows } = context;
  const fullName = parsePersonName(row.name);
  if (fullName === null) throw new RowProblem(`"${row.name}" is not a given name and a surname`, ['Correct the cell']);

  const namedRow = { ...row, ...resolvePosts(index, row, resolutions.otherPosts ?? []), fullName };
  if (namedRow.cancellation && namedRow.cancellation.decreeDate > decree.date) {
    throw new RowProblem(`The cancelled decree is dated after ${decree.date}`, ['Correct the cell or --date']);
  }
  const choice = resolutions.personByRow?.[row.rowNumber];
  const person = resolvePerson(dataset, index, namedRow, choice);
  const existingIds = [...dataset.people.map(({ id }) => id), ...earlierRows.map(({ personId }) => personId)];
  const resolvedRow = {
    ...namedRow,
    personId: person?.id ?? createPersonId(fullName, existingIds),
    isNewPerson: person === null,
  };
  checkRecordedEntries(context, row.rowNumber, resolvedRow.personId);
  checkEarlierRows(context, resolvedRow, choice !== undefined);
  return resolvedRow;
}
