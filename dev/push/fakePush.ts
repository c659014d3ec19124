import type { PushListener, PushPermission, PushService } from '@/services/push';

export const FAKE_PUSH_TOKEN = 'fake-token-1';

export interface FakePush extends PushService {
  emitReceive(payload: unknown): void;
  /** A tap before the app subscribes is a cold start, and is reported on subscription. */
  emitOpen(payload: unknown): void;
}

export function createFakePush(permission: PushPermission = 'granted'): FakePush {
  const receiveListeners = new Set<PushListener>();
  const openListeners = new Set<PushListener>();
  const launchPayloads: unknown[] = [];

  return {
    requestPermission: async () => permission,
    getToken: async () => FAKE_PUSH_TOKEN,
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => void receiveListeners.delete(listener);
    },
    onOpen(listener) {
      openListeners.add(listener);
      for (const payload of launchPayloads.splice(0)) listener(payload);
      return () => void openListeners.delete(listener);
    },
    emitReceive: (payload) => receiveListeners.forEach((listener) => listener(payload)),
    emitOpen(payload) {
      if (openListeners.size === 0) launchPayloads.push(payload);
      openListeners.forEach((listener) => listener(payload));
    },
  };
}
