import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import { documentSchema } from '@salname/dataset/records/documents';
import type { AnyRecord } from '@salname/dataset/tables';

import { splitHeader } from '../tables/header';
import { formatRowErrors, parseRows } from '../tables/parsedRows';
import { readTableFile } from '../tables/tableFile';

const COLUMNS = ['documentId', 'textAsOfDate', 'textQuality'];
const metadataSchema = documentSchema.pick({ textAsOfDate: true, textQuality: true });

/** Returns `textAsOfDate` and `textQuality` by document id. */
export async function readTextMetadata(filePath: string): Promise<Map<string, AnyRecord>> {
  const labelledTable = splitHeader(filePath, await readTableFile(filePath), COLUMNS);
  if (labelledTable.columnIndexes.size < COLUMNS.length) {
    throw new InvalidDataError([`${filePath}: The header needs ${COLUMNS.join(', ')}`]);
  }
  const rows = parseRows('documents', filePath, labelledTable);
  for (const { values, errors } of rows) {
    for (const { path, message } of metadataSchema.safeParse(values).error?.issues ?? []) {
      if (!errors.has(String(path[0]))) errors.set(String(path[0]), message);
    }
  }
  const problems = [...labelledTable.problems, ...rows.flatMap(formatRowErrors)];
  if (problems.length > 0) throw new InvalidDataError(problems);
  return new Map(rows.map(({ values }) => [String(values.documentId), values]));
}
