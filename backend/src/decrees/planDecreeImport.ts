import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import type { Decree } from '@salname/dataset/records/decrees';
import type { Dataset } from '@salname/dataset/tables';

import { applyRows } from './applyRows';
import { createDecreeRecords, type DecreeCitation } from './decreeRecord';
import type { DecreeRow } from './decreeTable';
import { createOfficeIndex } from './offices';
import { isRowImported, type ResolutionContext, type Resolutions, type ResolvedRow, resolveRow } from './resolveRow';
import { RowProblem } from './rowProblem';

export type RowPlan =
  | { status: 'planned'; row: ResolvedRow }
  | { status: 'imported' | 'skipped'; row: DecreeRow }
  | { status: 'unresolved'; row: DecreeRow; problem: RowProblem };

export interface DecreePlan {
  decree: Decree;
  /** One for each row of the table, in its order. */
  rows: RowPlan[];
  /** The dataset after the import. Unchanged while any row is unresolved. */
  dataset: Dataset;
}

function planRow(context: ResolutionContext, row: DecreeRow): RowPlan {
  if (context.resolutions.skippedRows?.includes(row.rowNumber)) return { status: 'skipped', row };
  if (isRowImported(context, row)) return { status: 'imported', row };
  try {
    const resolvedRow = resolveRow(context, row);
    context.earlierRows.push(resolvedRow);
    return { status: 'planned', row: resolvedRow };
  } catch (error) {
    if (!(error instanceof RowProblem)) throw error;
    return { status: 'unresolved', row, problem: error };
  }
}

function checkRowNumbers({ personByRow = {}, skippedRows = [] }: Resolutions, rowCount: number): void {
  const rowNumber = [...Object.keys(personByRow).map(Number), ...skippedRows].find((value) => value > rowCount);
  if (rowNumber !== undefined) throw new InvalidDataError([`No row ${rowNumber}: the table has ${rowCount} rows`]);
}

function upsertRecord<Row extends { id: string }>(records: Row[], record: Row): Row[] {
  const index = records.findIndex(({ id }) => id === record.id);
  return index === -1 ? [...records, record] : records.with(index, record);
}

/** Computes the effect of a decree on `dataset`, which it does not mutate. */
export function planDecreeImport(
  dataset: Dataset,
  citation: DecreeCitation,
  tableRows: DecreeRow[],
  resolutions: Resolutions = {},
): DecreePlan {
  checkRowNumbers(resolutions, tableRows.length);
  const { decree, source } = createDecreeRecords(dataset, citation);
  const context: ResolutionContext = {
    dataset,
    decree,
    index: createOfficeIndex(dataset),
    resolutions,
    earlierRows: [],
  };
  const rowPlans = tableRows.map((row) => planRow(context, row));
  const resolvedRows = context.earlierRows;

  const history = structuredClone({
    postings: dataset.postings,
    decrees: upsertRecord(dataset.decrees, decree),
    decreeEntries: dataset.decreeEntries,
  });
  const problemByRow = applyRows(history, decree, resolvedRows);
  const rows = rowPlans.map((plan): RowPlan => {
    const problem = problemByRow.get(plan.row.rowNumber);
    return problem ? { status: 'unresolved', row: plan.row, problem } : plan;
  });
  const hasEntries = history.decreeEntries.some((entry) => entry.decreeId === decree.id);
  if (!hasEntries || rows.some(({ status }) => status === 'unresolved')) return { decree, rows, dataset };

  const newPeople = resolvedRows
    .filter((row) => row.isNewPerson)
    .map((row) => ({ id: row.personId, fullName: row.fullName, photoUrl: null }));
  const people = [...dataset.people, ...newPeople];
  return { decree, rows, dataset: { ...dataset, ...history, people, sources: upsertRecord(dataset.sources, source) } };
}
