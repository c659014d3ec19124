import { InvalidDataError, type VersionedDataset } from '@salname/dataset/node/dataDirectory';
import { type AnyRecord, type Dataset, mapTables } from '@salname/dataset/tables';
import { type RawBuilder, type Selectable, sql } from 'kysely';

import type { Database, Tables } from '../database/database';
import { type Change, serializeRecord } from './changes';

export type Version = Selectable<Tables['versions']>;

/** Newest first. */
export function listVersions(database: Database): Promise<Version[]> {
  return database.selectFrom('versions').selectAll().orderBy('version', 'desc').execute();
}

export async function getLatestVersion(database: Database): Promise<Version> {
  const latest = await database.selectFrom('versions').selectAll().orderBy('version', 'desc').limit(1).execute();
  if (!latest[0]) throw new InvalidDataError(['The database has no published version. Run "seed" first.']);
  return latest[0];
}

export async function readDataset(database: Database, version: number): Promise<Dataset> {
  const revisions = await database
    .selectFrom('revisions')
    .select(['tableName', 'record'])
    .where('validFrom', '<=', version)
    .where(({ eb, or }) => or([eb('validTo', 'is', null), eb('validTo', '>', version)]))
    .execute();
  const dataset = mapTables((): AnyRecord[] => []);
  for (const { tableName, record } of revisions) dataset[tableName].push(record);
  return dataset as Dataset;
}

export async function readPublishedDataset(database: Database): Promise<VersionedDataset> {
  const { version } = await getLatestVersion(database);
  return { version, dataset: await readDataset(database, version) };
}

/** Runs `task` in a transaction that excludes every other editor. Readers are never blocked. */
export function withEditorLock<Result>(
  database: Database,
  task: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE draft_changes IN EXCLUSIVE MODE`.execute(transaction);
    return task(transaction);
  });
}

const BATCH_ROW_COUNT = 5000;

/** Yields a `(table_name, record_key, record, origin)` relation for each batch of `changes`. */
export function* createChangeBatches(changes: Change[]): Generator<RawBuilder<unknown>> {
  for (let offset = 0; offset < changes.length; offset += BATCH_ROW_COUNT) {
    const batch = changes.slice(offset, offset + BATCH_ROW_COUNT);
    yield sql`unnest(
      ${batch.map(({ table }) => table)}::text[],
      ${batch.map(({ key }) => key)}::text[],
      ${batch.map(({ table, record }) => record && serializeRecord(table, record))}::json[],
      ${batch.map(({ origin }) => origin)}::text[]
    ) AS change (table_name, record_key, record, origin)`;
  }
}

/** Records `changes` as a new version. The caller holds the editor lock. */
export async function insertVersion(
  transaction: Database,
  { version, contentHash, message }: Pick<Version, 'version' | 'contentHash' | 'message'>,
  changes: Change[],
): Promise<Version> {
  for (const batch of createChangeBatches(changes)) {
    await sql`
      UPDATE revisions SET valid_to = ${version} FROM ${batch}
      WHERE revisions.table_name = change.table_name AND revisions.record_key = change.record_key AND valid_to IS NULL
    `.execute(transaction);
    await sql`
      INSERT INTO revisions (table_name, record_key, valid_from, record)
      SELECT table_name, record_key, ${version}, record FROM ${batch} WHERE record IS NOT NULL
    `.execute(transaction);
  }
  const removedCount = changes.filter(({ record }) => record === null).length;
  return transaction
    .insertInto('versions')
    .values({ version, contentHash, message, changedCount: changes.length - removedCount, removedCount })
    .returningAll()
    .executeTakeFirstOrThrow();
}
