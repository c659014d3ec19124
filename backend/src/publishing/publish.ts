import { computeContentHash } from '@salname/dataset/node/contentHash';
import { InvalidDataError, type VersionedDataset } from '@salname/dataset/node/dataDirectory';
import { TABLE_NAMES } from '@salname/dataset/tables';

import type { Database } from '../database/database';
import { computeChanges, createUpsert } from './changes';
import { type Draft, readDraft } from './draft';
import { findDraftProblems } from './validation';
import { insertVersion, listVersions, readDataset, type Version, withEditorLock } from './versions';

export interface PublishOptions {
  message?: string;
  /** Replaces the next version number, to overtake phones that are ahead of a restored database. */
  asVersion?: number;
}

/** Publishes `dataset` as the first version. Returns null if the database already has a version. */
export function seedDatabase(database: Database, { version, dataset }: VersionedDataset): Promise<Version | null> {
  return withEditorLock(database, async (transaction) => {
    if ((await listVersions(transaction)).length > 0) return null;
    const changes = TABLE_NAMES.flatMap((table) => dataset[table].map((record) => createUpsert(table, record, 'seed')));
    return insertVersion(transaction, { version, contentHash: computeContentHash(dataset), message: 'Seed' }, changes);
  });
}

async function publishChanges(
  transaction: Database,
  draft: Draft,
  { message = '', asVersion }: PublishOptions,
): Promise<Version> {
  if (asVersion === undefined && draft.changes.length === 0) {
    throw new InvalidDataError([`Nothing to publish: the data equals version ${draft.version}.`]);
  }
  const version = asVersion ?? draft.version + 1;
  if (version <= draft.version) {
    throw new InvalidDataError([`--as-version ${version} must exceed the latest version, ${draft.version}.`]);
  }
  const problems = await findDraftProblems(transaction, draft);
  if (problems.length > 0) throw new InvalidDataError(problems);

  return insertVersion(
    transaction,
    { version, contentHash: computeContentHash(draft.dataset), message },
    draft.changes,
  );
}

/** Publishes the draft as the next version, or throws InvalidDataError with every problem. */
export function publishDraft(database: Database, options: PublishOptions = {}): Promise<Version> {
  return withEditorLock(database, async (transaction) => {
    const version = await publishChanges(transaction, await readDraft(transaction), options);
    await transaction.deleteFrom('draftChanges').execute();
    return version;
  });
}

/** Publishes the records of `targetVersion` as the next version, since a phone never moves to a lower one. */
export function revertToVersion(database: Database, targetVersion: number): Promise<Version> {
  return withEditorLock(database, async (transaction) => {
    const draft = await readDraft(transaction);
    if (draft.changes.length > 0) {
      throw new InvalidDataError(['The draft has unpublished changes. Run "publish" or "discard" first.']);
    }
    if (!(await listVersions(transaction)).some(({ version }) => version === targetVersion)) {
      throw new InvalidDataError([`Version ${targetVersion} does not exist. See "list-versions".`]);
    }
    const dataset = await readDataset(transaction, targetVersion);
    const changes = computeChanges(draft.published, dataset, `Version ${targetVersion}`);
    return publishChanges(transaction, { ...draft, dataset, changes }, { message: `Revert to ${targetVersion}` });
  });
}
