import { formatProblem, InvalidDataError } from '@salname/dataset/node/dataDirectory';
import type { Dataset } from '@salname/dataset/tables';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { applyChanges, type Change, indexRecords, isEffectiveChange } from './changes';
import { findSchemaIssues } from './validation';
import { createChangeBatches, readPublishedDataset, withEditorLock } from './versions';

export interface Draft {
  /** The latest published version, which the draft builds on. */
  version: number;
  published: Dataset;
  changes: Change[];
  /** `published` with `changes` applied. */
  dataset: Dataset;
}

export async function readDraft(database: Database): Promise<Draft> {
  const { version, dataset: published } = await readPublishedDataset(database);
  const changes = await database
    .selectFrom('draftChanges')
    .select(['tableName as table', 'recordKey as key', 'record', 'origin'])
    .orderBy('tableName')
    .orderBy('recordKey')
    .execute();
  return { version, published, changes, dataset: applyChanges(published, changes) };
}

function findSchemaProblems({ table, record, origin }: Change): string[] {
  if (record === null) return [];
  return findSchemaIssues(table, record).map(({ column, message }) =>
    formatProblem(origin, column, record[column], message),
  );
}

/**
 * Adds the changes that `createChanges` derives from the draft's dataset, and returns those that
 * altered it. The last change to a key wins. If the callback throws or a record breaks its schema,
 * nothing is saved. Rules that span records are checked on publishing.
 */
export function editDraft(
  database: Database,
  createChanges: (dataset: Dataset, transaction: Database) => Change[] | Promise<Change[]>,
): Promise<Change[]> {
  return withEditorLock(database, async (transaction) => {
    const { published, dataset } = await readDraft(transaction);
    const proposedChanges = await createChanges(dataset, transaction);
    const changeByKey = new Map(proposedChanges.map((change) => [`${change.table}/${change.key}`, change]));
    const draftIndex = indexRecords(dataset);
    const changes = [...changeByKey.values()].filter((change) => isEffectiveChange(draftIndex, change));

    const problems = changes.flatMap(findSchemaProblems);
    if (problems.length > 0) throw new InvalidDataError(problems);

    for (const batch of createChangeBatches(changes)) {
      await sql`
        DELETE FROM draft_changes WHERE (table_name, record_key) IN (SELECT table_name, record_key FROM ${batch})
      `.execute(transaction);
    }
    // A change back to the published value leaves the draft.
    const publishedIndex = indexRecords(published);
    for (const batch of createChangeBatches(changes.filter((change) => isEffectiveChange(publishedIndex, change)))) {
      await sql`INSERT INTO draft_changes SELECT * FROM ${batch}`.execute(transaction);
    }
    return changes;
  });
}

/** Returns the number of discarded changes. */
export function discardDraft(database: Database): Promise<number> {
  return withEditorLock(database, async (transaction) => {
    const { numDeletedRows } = await transaction.deleteFrom('draftChanges').executeTakeFirstOrThrow();
    return Number(numDeletedRows);
  });
}
