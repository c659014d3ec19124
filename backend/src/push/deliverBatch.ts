import type { DevicePlatform } from '@salname/dataset/alerts';
import type { FastifyBaseLogger } from 'fastify';
import pMap from 'p-map';
import type PgBoss from 'pg-boss';

import type { Database } from '../database/database';
import { deleteTokens, listRecipients } from './devices';
import { type Batch, BATCH_TIMEOUT_SECONDS, QUEUE_NAME } from './queue';
import { type DeliveryResult, getRemainingSeconds, MAX_CONCURRENT_REQUESTS, type PushSender } from './sender';
import { describeMissingCredentials } from './settings';

const FIRST_BACKOFF_SECONDS = 10;
const MAX_BACKOFF_SECONDS = 3600;

export interface DeliveryContext {
  database: Database;
  queue: PgBoss;
  senders: Record<DevicePlatform, PushSender | null>;
  logger: Pick<FastifyBaseLogger, 'info' | 'warn' | 'error'>;
}

/** Exponential backoff, at least `minDelaySeconds`, plus up to 25% jitter. */
function computeRetryDelaySeconds(retryCount: number, minDelaySeconds: number): number {
  const backoffSeconds = Math.min(FIRST_BACKOFF_SECONDS * 2 ** retryCount, MAX_BACKOFF_SECONDS);
  return Math.ceil(Math.max(backoffSeconds, minDelaySeconds) * (1 + Math.random() / 4));
}

function countOutcomes(results: DeliveryResult[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const result of results) {
    const outcome = result.status === 'sent' ? 'sent' : `${result.status}: ${result.reason}`;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Sends `batch` once, deletes its invalid tokens, and queues a later batch for the recipients to retry. */
export async function deliverBatch({ database, queue, senders, logger }: DeliveryContext, batch: Batch): Promise<void> {
  const { alert, audience, installIds, retryCount } = batch;
  const logFields = { alertId: alert.id, platform: audience.platform, retryCount };
  if (getRemainingSeconds(alert) === 0) {
    logger.warn({ ...logFields, deviceCount: installIds.length }, 'Alert expired before delivery');
    return;
  }
  const sender = senders[audience.platform];
  if (!sender) throw new Error(describeMissingCredentials(audience.platform));

  const results = await pMap(
    await listRecipients(database, audience, installIds),
    async (recipient) => ({ ...recipient, ...(await sender.sendAlert(alert, recipient)) }),
    { concurrency: MAX_CONCURRENT_REQUESTS, signal: AbortSignal.timeout(BATCH_TIMEOUT_SECONDS * 1000) },
  );

  const invalidTokens = results.filter(({ status }) => status === 'invalidToken').map(({ pushToken }) => pushToken);
  await deleteTokens(database, invalidTokens);

  const retries = results.filter((result) => result.status === 'retry');
  if (retries.length > 0) {
    const retryBatch = { ...batch, installIds: retries.map(({ installId }) => installId), retryCount: retryCount + 1 };
    const minDelaySeconds = Math.max(...retries.map((retry) => retry.minDelaySeconds));
    await queue.send(QUEUE_NAME, retryBatch, { startAfter: computeRetryDelaySeconds(retryCount, minDelaySeconds) });
  }

  const hasFailures = results.some(({ status }) => status === 'retry' || status === 'rejected');
  logger[hasFailures ? 'warn' : 'info']({ ...logFields, outcomes: countOutcomes(results) }, 'Alert batch processed');
}
