import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';

import type { Database } from '../database/database';
import { type Audience, readInstallIdPages } from './devices';
import type { Alert } from './sender';

export const QUEUE_NAME = 'alert-batches';
export const BATCH_SIZE = 500;

/** A batch that is still active after this time, because its worker died, returns to the queue. */
export const BATCH_TIMEOUT_SECONDS = 60;

/** The data of one job. */
export interface Batch {
  alert: Alert;
  audience: Audience;
  installIds: string[];
  /** Earlier attempts that the push service asked to repeat. */
  retryCount: number;
}

export async function openQueue(databaseUrl: string, onError: (error: Error) => void): Promise<PgBoss> {
  const queue = new PgBoss({ connectionString: databaseUrl, max: 2, schedule: false, maintenanceIntervalSeconds: 5 });
  queue.on('error', onError);
  await queue.start();
  await queue.createQueue(QUEUE_NAME, { name: QUEUE_NAME, expireInSeconds: BATCH_TIMEOUT_SECONDS, retryLimit: 10 });
  return queue;
}

/** Queues every batch in one transaction, so that an interrupted command sends to nobody. Returns the device count. */
export function enqueueAlert(database: Database, queue: PgBoss, alert: Alert, audiences: Audience[]): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const db: PgBoss.Db = { executeSql: (text, values) => transaction.executeQuery(CompiledQuery.raw(text, values)) };
    let deviceCount = 0;
    for (const audience of audiences) {
      for await (const installIds of readInstallIdPages(transaction, audience, BATCH_SIZE)) {
        await queue.send(QUEUE_NAME, { alert, audience, installIds, retryCount: 0 } satisfies Batch, { db });
        deviceCount += installIds.length;
      }
    }
    return deviceCount;
  });
}
