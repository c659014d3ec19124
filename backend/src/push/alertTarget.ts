import { type AlertPayload, getAlertTargetTable } from '@salname/dataset/alerts';
import { InvalidDataError } from '@salname/dataset/node/dataDirectory';

import type { Database } from '../database/database';

/** Returns the title or name of the target in the latest version. Throws when it is unknown or only in the draft. */
export async function getPublishedTargetTitle(database: Database, payload: AlertPayload): Promise<string> {
  const revision = await database
    .selectFrom('revisions')
    .select('record')
    .where('tableName', '=', getAlertTargetTable(payload))
    .where('recordKey', '=', payload.id)
    .where('validTo', 'is', null)
    .executeTakeFirst();
  if (!revision) {
    throw new InvalidDataError([`Unknown target ${payload.type}:${payload.id}. Check the id, and publish it first.`]);
  }
  return String(revision.record.title ?? revision.record.name);
}
