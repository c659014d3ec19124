import { findIntegrityViolations } from '@salname/dataset/integrity';
import { formatProblem } from '@salname/dataset/node/dataDirectory';
import { type AnyRecord, getRecordKey, type TableName, tableSchemas } from '@salname/dataset/tables';

import type { Database, FileKind } from '../database/database';
import { indexRecords } from './changes';
import type { Draft } from './draft';
import { IMAGE_PATH_PREFIX } from './files';

const FILE_KIND_BY_COLUMN: Record<string, FileKind> = {
  textSha256: 'text',
  pdfSha256: 'pdf',
  coverUrl: 'image',
  photoUrl: 'image',
};

export function findSchemaIssues(table: TableName, record: AnyRecord): { column: string; message: string }[] {
  return (tableSchemas[table].safeParse(record).error?.issues ?? []).map(({ path, message }) => {
    const column = String(path[0]);
    return { column, message: record[column] === null ? 'A value is required' : message };
  });
}

/** A problem names its change's origin, else the published record. */
function findIntegrityProblems({ dataset, changes }: Draft): string[] {
  const originByRecord = new Map(changes.map(({ record, origin }) => [record, origin]));
  return findIntegrityViolations(dataset).map(({ table, record, column, message }) => {
    const origin = originByRecord.get(record) ?? `Published ${table} ${getRecordKey(table, record)}`;
    return formatProblem(origin, column, record[column], message);
  });
}

/** Only new references are checked: a database seeded from an export lacks the files until they are imported. */
async function findMissingFiles(database: Database, { published, changes }: Draft): Promise<string[]> {
  const files = await database.selectFrom('files').select(['kind', 'sha256']).execute();
  const storedFiles = new Set(files.map(({ kind, sha256 }) => `${kind}/${sha256}`));
  const publishedIndex = indexRecords(published);

  return changes.flatMap(({ table, key, record, origin }) =>
    Object.entries(FILE_KIND_BY_COLUMN).flatMap(([column, kind]) => {
      const value = record?.[column];
      if (typeof value !== 'string' || value.startsWith('https://')) return [];
      if (value === publishedIndex[table].get(key)?.[column]) return [];
      if (storedFiles.has(`${kind}/${value.replace(IMAGE_PATH_PREFIX, '')}`)) return [];
      return formatProblem(origin, column, value, `No such ${kind} is stored. Add it with "import-${kind}s"`);
    }),
  );
}

/** Returns everything that blocks publishing. Each record's schema was checked when it entered the draft. */
export async function findDraftProblems(database: Database, draft: Draft): Promise<string[]> {
  return [...findIntegrityProblems(draft), ...(await findMissingFiles(database, draft))];
}
