export type PushPermission = 'granted' | 'denied';

export type PushUnavailableReason = 'denied' | 'noCredentials';

/** No retry can produce a token: the permission was revoked, or the build has no push credentials. */
export class PushUnavailableError extends Error {
  constructor(readonly reason: PushUnavailableReason) {
    super(`Push notifications are unavailable: ${reason}`);
    this.name = 'PushUnavailableError';
  }
}

/** `payload` is a notification's data, not yet validated. */
export type PushListener = (payload: unknown) => void;

export interface PushService {
  requestPermission(): Promise<PushPermission>;
  /** Returns the APNs or FCM token. Any rejection other than PushUnavailableError is temporary. */
  getToken(): Promise<string>;
  /** Reports an alert that arrives in the foreground. Returns the function that unsubscribes. */
  onReceive(listener: PushListener): () => void;
  /** Reports each tap once, including the one that launched the app. Returns the function that unsubscribes. */
  onOpen(listener: PushListener): () => void;
}
