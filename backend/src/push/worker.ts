import type { FastifyBaseLogger } from 'fastify';

import type { Database } from '../database/database';
import type { Settings } from '../settings';

export interface PushWorkerOptions {
  database: Database;
  settings: Settings;
  logger: FastifyBaseLogger;
}

export async function startPushWorker(_options: PushWorkerOptions): Promise<{ stop(): Promise<void> }> {
  return { async stop() {} };
}
