import type { Posting } from '@salname/dataset/records/people';
import type { Dataset } from '@salname/dataset/tables';

import { createOfficeIndex, getOfficeLabel, type Office } from './offices';
import type { DecreePlan, RowPlan } from './planDecreeImport';

function formatPost(post: string, office: Office | null): string {
  return office ? `${office.label} [${office.unitId}]` : post;
}

function formatRow(plan: RowPlan): string[] {
  if (plan.status === 'skipped') return [`${plan.row.rowNumber}. ${plan.row.name}: skipped`];
  if (plan.status !== 'planned') return [];
  const { rowNumber, fullName, isNewPerson, cancellation, isAppointment, ...row } = plan.row;
  const actions = [
    cancellation && `cancels the appointment in ${cancellation.decreeNumber}`,
    isAppointment && `${formatPost(row.previousPost, row.previousOffice)} → ${formatPost(row.newPost, row.newOffice)}`,
  ];
  return [`${rowNumber}. ${fullName}${isNewPerson ? ' (new person)' : ''}: ${actions.filter(Boolean).join('; ')}`];
}

/** Lists the changes that the rows do not show. */
function formatNotes(before: Dataset, { decree, dataset: after }: DecreePlan): string[] {
  const index = createOfficeIndex(after);
  function describePosting(posting: Posting): string {
    const fullName = after.people.find(({ id }) => id === posting.personId)?.fullName;
    return `${fullName}, ${getOfficeLabel(index, posting)} (${posting.id})`;
  }

  const postingsBefore = new Map(before.postings.map((posting) => [posting.id, posting]));
  const removedPostings = before.postings.filter(({ id }) => !after.postings.some((posting) => posting.id === id));
  const changeNotes = after.postings.flatMap((posting) => {
    const earlierVersion = postingsBefore.get(posting.id);
    if (posting.endDate === earlierVersion?.endDate) return [];
    if (posting.endDate === null && earlierVersion) return `Reopened: ${describePosting(posting)}`;
    if (posting.endDate !== 'unknown') return [];
    return earlierVersion && posting.startDate !== decree.date
      ? `Ended with endDate "unknown", because the decree does not give it: ${describePosting(posting)}`
      : `Added to history only, because a newer record exists: ${describePosting(posting)}`;
  });
  return [...removedPostings.map((posting) => `Removed as cancelled: ${describePosting(posting)}`), ...changeNotes];
}

function formatTotals({ rows }: DecreePlan): string {
  const countRows = (status: RowPlan['status']): number => rows.filter((row) => row.status === status).length;
  return (
    `${rows.length} rows: ${countRows('planned')} planned, ${countRows('imported')} already imported, ` +
    `${countRows('skipped')} skipped, ${countRows('unresolved')} unresolved.`
  );
}

export function formatPlan(before: Dataset, plan: DecreePlan): string {
  const { number, date, sourceId } = plan.decree;
  const sourceUrl = plan.dataset.sources.find(({ id }) => id === sourceId)?.url;
  const paragraphs = [
    [`Decree ${number} of ${date}`, ...(sourceUrl ? [`Source: ${sourceUrl}`] : [])],
    plan.rows.flatMap(formatRow),
    formatNotes(before, plan),
    [formatTotals(plan)],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

/** One paragraph for each unresolved row, with the ways to resolve it. */
export function formatProblems(filePath: string, { rows }: DecreePlan): string[] {
  return rows.flatMap((plan) => {
    if (plan.status !== 'unresolved') return [];
    const { rowNumber, lineNumber, name } = plan.row;
    const resolutions = [...plan.problem.resolutions, `--skip ${rowNumber} to leave the row out`];
    const heading = `${filePath}:${lineNumber}: row ${rowNumber}, ${name}: ${plan.problem.message}`;
    return [heading, ...resolutions.map((resolution) => `  - ${resolution}`)].join('\n');
  });
}
