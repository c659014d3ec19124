import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import { type AnyRecord, getRecordKey, type TableName } from '@salname/dataset/tables';

import type { Database } from '../../database/database';
import { type Change, createUpsert } from '../../publishing/changes';
import { editDraft } from '../../publishing/draft';
import { createProgress } from '../progress';
import { foldKey } from '../tables/foldName';

/** A file whose name, without the extension, is a record's id. */
export interface RecordFile {
  table: TableName;
  key: string;
  filePath: string;
}

const SYSTEM_FILE_PATTERN = /^(\..*|thumbs\.db|desktop\.ini)$/i;

/** Lists the entries of `directory`, without those that the operating system adds. */
export async function listEntryNames(directory: string): Promise<string[]> {
  return (await readdir(directory)).filter((name) => !SYSTEM_FILE_PATTERN.test(name)).sort();
}

/** Lists the files that have one of `extensions`, and reports the others as skipped. */
export async function listRecordFiles(
  table: TableName,
  directory: string,
  extensions: string[],
): Promise<RecordFile[]> {
  return (await listEntryNames(directory)).flatMap((fileName) => {
    const filePath = path.join(directory, fileName);
    const { name, ext } = path.parse(fileName);
    if (extensions.includes(ext.toLowerCase())) return { table, key: foldKey(name), filePath };
    console.warn(`Skipped ${filePath}: expected ${extensions.join(', ')}`);
    return [];
  });
}

/**
 * Calls `storeContent` for each file and puts the columns that it returns on the file's record.
 * If any file is invalid, the error lists them all and neither files nor records are saved.
 */
export function importRecordFiles(
  database: Database,
  directory: string,
  files: RecordFile[],
  storeContent: (transaction: Database, file: RecordFile) => Promise<AnyRecord>,
): Promise<Change[]> {
  if (files.length === 0) throw new InvalidDataError([`${directory}: No files to import`]);

  return editDraft(database, async (dataset, transaction) => {
    const records = new Map<string, AnyRecord>();
    for (const table of new Set(files.map((file) => file.table))) {
      for (const record of dataset[table]) records.set(`${table}/${getRecordKey(table, record)}`, record);
    }
    const changes = new Map<string, Change>();
    const problems: string[] = [];
    const reportProgress = createProgress(directory, files.length);

    for (const file of files) {
      const { table, key, filePath } = file;
      const record = records.get(`${table}/${key}`);
      const earlierChange = changes.get(`${table}/${key}`);
      try {
        if (!record) throw new InvalidDataError([`${filePath}: No record ${key} in ${table}`]);
        if (earlierChange) throw new InvalidDataError([`${filePath}: ${earlierChange.origin} is also for ${key}`]);
        const columns = await storeContent(transaction, file);
        changes.set(`${table}/${key}`, createUpsert(table, { ...record, ...columns }, filePath));
      } catch (error) {
        if (!(error instanceof InvalidDataError)) throw error;
        problems.push(...error.problems);
      }
      reportProgress();
    }
    if (problems.length > 0) throw new InvalidDataError(problems);
    return [...changes.values()];
  });
}
