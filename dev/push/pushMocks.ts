import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startApnsMock } from './apnsMock';
import { startFcmMock } from './fcmMock';
import type { MockServer, PushRequestHandler } from './mockServer';

/** `environment` sets every push variable, so that no value from a developer's `.env` applies. */
export async function startPushMocks(handleRequest: PushRequestHandler): Promise<MockServer> {
  const keyDirectory = await mkdtemp(path.join(tmpdir(), 'salname-push-'));
  const apnsMock = await startApnsMock(keyDirectory, handleRequest);
  const fcmMock = await startFcmMock(keyDirectory, handleRequest);

  return {
    environment: { ...apnsMock.environment, ...fcmMock.environment },
    async close() {
      await Promise.all([apnsMock.close(), fcmMock.close(), rm(keyDirectory, { recursive: true, force: true })]);
    },
  };
}
