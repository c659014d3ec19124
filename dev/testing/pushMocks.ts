import { onTestFinished, vi } from 'vitest';

import { readPushSettings } from '../../backend/src/push/settings';
import type { PushRequestHandler } from '../push/mockServer';
import { startPushMocks } from '../push/pushMocks';

/** Starts the APNs and FCM mocks for the current test. They accept every notification until `handleRequest` is mocked. */
export async function startTestPushMocks() {
  const handleRequest = vi.fn<PushRequestHandler>();
  const { environment, close } = await startPushMocks(handleRequest);
  onTestFinished(close);
  return {
    environment,
    settings: readPushSettings(environment),
    handleRequest,
    getRequests: () => handleRequest.mock.calls.map(([request]) => request),
    close,
  };
}
