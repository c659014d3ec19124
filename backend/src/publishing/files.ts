import { createHash } from 'node:crypto';

import type { Database, FileKind } from '../database/database';

export const IMAGE_PATH_PREFIX = '/images/';

export function computeSha256(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Stores `content` under its digest, which it returns. Storing it again changes nothing. */
export async function storeFile(database: Database, kind: FileKind, content: Buffer): Promise<string> {
  const sha256 = computeSha256(content);
  await database
    .insertInto('files')
    .values({ kind, sha256, content })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return sha256;
}
