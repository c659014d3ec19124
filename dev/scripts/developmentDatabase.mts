import { existsSync } from 'node:fs';
import path from 'node:path';

import { computeContentHash } from '@salname/dataset/node/contentHash';
import { readDataDirectory } from '@salname/dataset/node/dataDirectory';
import { DATA_DIRECTORY } from '@salname/dataset/node/paths';
import { sql } from 'kysely';
import pg from 'pg';

import { type Database, openDatabase } from '../../backend/src/database/database';
import { migrateDatabase } from '../../backend/src/database/migrate';
import { describeFailure } from '../../backend/src/describeFailure';
import { importPdfs } from '../../backend/src/editor/files/importPdfs';
import { importTexts } from '../../backend/src/editor/files/importTexts';
import { discardDraft, readDraft } from '../../backend/src/publishing/draft';
import { publishDraft, seedDatabase } from '../../backend/src/publishing/publish';
import { listVersions } from '../../backend/src/publishing/versions';
import { createDatabase } from './postgres.mjs';

const UNKNOWN_DATABASE_STATE = '3D000';
const EXTERNAL_FILES_MESSAGE = 'External texts and PDFs';

async function createIfMissing(database: Database, databaseUrl: string): Promise<void> {
  try {
    await sql`SELECT 1`.execute(database);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_STATE)) throw error;
    await createDatabase(databaseUrl);
  }
}

async function seedIfEmpty(database: Database): Promise<void> {
  const bundled = readDataDirectory(DATA_DIRECTORY);
  if (await seedDatabase(database, bundled)) return console.log(`Seeded the database with version ${bundled.version}.`);

  const bundledHash = computeContentHash(bundled.dataset);
  if ((await listVersions(database)).some(({ contentHash }) => contentHash === bundledHash)) return;
  console.warn(
    'dataset/data differs from every version in the database, so a sync replaces it with the published data. ' +
      'Drop the database to seed it again.',
  );
}

/** Publishes them once, so that a later edit or revert is never overwritten. */
async function publishExternalFiles(database: Database, externalDirectory: string): Promise<void> {
  const imports = [
    { directory: path.join(externalDirectory, 'texts'), importFiles: importTexts },
    { directory: path.join(externalDirectory, 'pdfs'), importFiles: importPdfs },
  ].filter(({ directory }) => existsSync(directory));
  if (imports.length === 0)
    return console.log(`No texts or PDFs in ${externalDirectory}; documents have citations only.`);
  if ((await listVersions(database)).some(({ message }) => message === EXTERNAL_FILES_MESSAGE)) return;
  if ((await readDraft(database)).changes.length > 0) {
    return console.warn('The external texts and PDFs are not imported while the draft has unpublished changes.');
  }

  try {
    for (const { directory, importFiles } of imports) await importFiles(database, directory);
    if ((await readDraft(database)).changes.length === 0) return;
    const { version } = await publishDraft(database, { message: EXTERNAL_FILES_MESSAGE });
    console.log(`Published the external texts and PDFs as version ${version}.`);
  } catch (error) {
    await discardDraft(database);
    console.warn(`The external texts and PDFs were not imported:\n${describeFailure(error)}`);
  }
}

/** Creates, migrates and seeds the database. A later run changes nothing. */
export async function prepareDatabase(databaseUrl: string, externalDirectory: string): Promise<void> {
  const database = openDatabase(databaseUrl);
  try {
    await createIfMissing(database, databaseUrl);
    await migrateDatabase(database);
    await seedIfEmpty(database);
    await publishExternalFiles(database, externalDirectory);
  } finally {
    await database.destroy();
  }
}
