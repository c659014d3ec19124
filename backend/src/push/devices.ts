import type { AlertTopic, DevicePlatform, DeviceRegistration } from '@salname/dataset/alerts';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database, Tables } from '../database/database';
import type { Recipient } from './sender';

export interface Audience {
  topic: AlertTopic;
  platform: DevicePlatform;
}

/** A reinstalled app can keep its token under a new install id. The old row is deleted, or it would get a copy. */
export async function saveRegistration(database: Database, registration: DeviceRegistration): Promise<void> {
  const { installId, ...fields } = registration;
  await database
    .with('replaced', (query) =>
      query.deleteFrom('devices').where('pushToken', '=', fields.pushToken).where('installId', '!=', installId),
    )
    .insertInto('devices')
    .values(registration)
    .onConflict((conflict) => conflict.column('installId').doUpdateSet(fields))
    .execute();
}

export async function deleteRegistration(database: Database, installId: string): Promise<void> {
  await database.deleteFrom('devices').where('installId', '=', installId).execute();
}

/** Deletes by token, so that a device which has registered a new one meanwhile is kept. */
export async function deleteTokens(database: Database, pushTokens: string[]): Promise<void> {
  if (pushTokens.length > 0) await database.deleteFrom('devices').where('pushToken', 'in', pushTokens).execute();
}

function selectAudience(database: Database, audience: Audience): SelectQueryBuilder<Tables, 'devices', object> {
  return database
    .selectFrom('devices')
    .where('platform', '=', audience.platform)
    .where(sql<boolean>`${audience.topic} = ANY(topics)`);
}

export async function countAudience(database: Database, audience: Audience): Promise<number> {
  const { count } = await selectAudience(database, audience)
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

export async function* readInstallIdPages(
  database: Database,
  audience: Audience,
  pageSize: number,
): AsyncGenerator<string[]> {
  const firstPageQuery = selectAudience(database, audience).select('installId').orderBy('installId').limit(pageSize);
  let rows = await firstPageQuery.execute();
  while (rows.length > 0) {
    const installIds = rows.map(({ installId }) => installId);
    yield installIds;
    rows = await firstPageQuery.where('installId', '>', installIds.at(-1)!).execute();
  }
}

/** Returns the current registrations of those `installIds` that are still in `audience`. */
export function listRecipients(database: Database, audience: Audience, installIds: string[]): Promise<Recipient[]> {
  return selectAudience(database, audience)
    .select(['installId', 'pushToken', 'language'])
    .where('installId', 'in', installIds)
    .execute();
}
