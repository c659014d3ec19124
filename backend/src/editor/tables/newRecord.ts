import { type AnyRecord, tableColumns, type TableName } from '@salname/dataset/tables';

import { computeSha256 } from '../../publishing/files';

const POSTING_ID_DIGEST_LENGTH = 10;

export function createBlankRecord(table: TableName): AnyRecord {
  return Object.fromEntries(tableColumns[table].map(({ name, kind }) => [name, kind === 'list' ? [] : null]));
}

/** Derived from the appointment, so that importing a file twice adds its postings once. */
export function createPostingId({ personId, title, unitId, startDate }: AnyRecord): string {
  const digest = computeSha256(Buffer.from(JSON.stringify([personId, title, unitId, startDate])));
  return `posting-${digest.slice(0, POSTING_ID_DIGEST_LENGTH)}`;
}
