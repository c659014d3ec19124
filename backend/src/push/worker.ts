import { setTimeout } from 'node:timers/promises';

import { DEVICE_PLATFORMS } from '@salname/dataset/alerts';

import type { Database } from '../database/database';
import type { Settings } from '../settings';
import { createApnsSender } from './apnsSender';
import { deliverBatch, type DeliveryContext } from './deliverBatch';
import { createFcmSender } from './fcmSender';
import { type Batch, openQueue, QUEUE_NAME } from './queue';
import { describeMissingCredentials, readPushSettings } from './settings';

const POLLING_INTERVAL_MS = 1000;

export interface PushWorkerOptions {
  database: Database;
  settings: Settings;
  logger: DeliveryContext['logger'];
}

export interface PushWorker {
  /** Resolves when the current batch is finished. */
  stop(): Promise<void>;
}

/**
 * Replaces `PgBoss.work`, which sleeps between jobs and leaves a rejection unhandled when the database
 * fails during one. A job is deleted before the next is fetched, so a crash repeats at most one batch.
 */
async function processJobs(context: DeliveryContext, signal: AbortSignal): Promise<void> {
  const { queue, logger } = context;
  while (!signal.aborted) {
    try {
      const [job] = await queue.fetch<Batch>(QUEUE_NAME);
      if (job) {
        await deliverBatch(context, job.data);
        await queue.deleteJob(QUEUE_NAME, job.id);
      } else {
        await setTimeout(POLLING_INTERVAL_MS);
      }
    } catch (error) {
      logger.error({ reason: String(error) }, 'Alert batch failed; it returns to the queue after its timeout');
    }
  }
}

export async function startPushWorker({ database, settings, logger }: PushWorkerOptions): Promise<PushWorker> {
  const pushSettings = readPushSettings(process.env);
  const missingPlatforms = DEVICE_PLATFORMS.filter((platform) => !pushSettings[platform]);
  for (const platform of missingPlatforms) logger.warn(describeMissingCredentials(platform));
  if (missingPlatforms.length === DEVICE_PLATFORMS.length) return { async stop() {} };

  const senders = {
    ios: pushSettings.ios && createApnsSender(pushSettings.ios),
    android: pushSettings.android && createFcmSender(pushSettings.android),
  };
  const queue = await openQueue(settings.databaseUrl, (error) =>
    logger.warn({ reason: error.message }, 'Alert queue unavailable'),
  );
  const abortController = new AbortController();
  const processing = processJobs({ database, queue, senders, logger }, abortController.signal);

  return {
    async stop() {
      abortController.abort();
      await processing;
      await queue.stop();
      for (const sender of Object.values(senders)) sender?.close?.();
    },
  };
}
