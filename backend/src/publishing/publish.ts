import { computeContentHash } from '@salname/dataset/node/contentHash';
import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import { type Dataset, TABLE_NAMES } from '@salname/dataset/tables';

import type { Database } from '../database/database';
import { createUpsert } from './changes';
import { readDraft } from './draft';
import { findIntegrityProblems } from './validation';
import { insertVersion, listVersions, type Version, withEditorLock } from './versions';

/** Publishes `dataset` as the first version. Returns null if the database already has a version. */
export function seedDatabase(
  database: Database,
  { version, dataset }: { version: number; dataset: Dataset },
): Promise<Version | null> {
  return withEditorLock(database, async (transaction) => {
    if ((await listVersions(transaction)).length > 0) return null;
    const changes = TABLE_NAMES.flatMap((table) => dataset[table].map((record) => createUpsert(table, record, 'seed')));
    return insertVersion(transaction, { version, contentHash: computeContentHash(dataset), message: 'Seed' }, changes);
  });
}

export interface PublishOptions {
  message?: string;
}

/** Publishes the draft as the next version, or throws InvalidDataError with every problem. */
export function publishDraft(database: Database, { message = '' }: PublishOptions = {}): Promise<Version> {
  return withEditorLock(database, async (transaction) => {
    const { version, dataset, changes } = await readDraft(transaction);
    if (changes.length === 0) throw new InvalidDataError([`Nothing to publish: the draft equals version ${version}.`]);
    const problems = findIntegrityProblems(dataset, changes);
    if (problems.length > 0) throw new InvalidDataError(problems);

    await transaction.deleteFrom('draftChanges').execute();
    const contentHash = computeContentHash(dataset);
    return insertVersion(transaction, { version: version + 1, contentHash, message }, changes);
  });
}
