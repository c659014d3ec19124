import type { AlertLanguage, AlertPayload, DeviceRegistration } from '@salname/dataset/alerts';

export const MAX_CONCURRENT_REQUESTS = 100;
export const REQUEST_TIMEOUT_MS = 10_000;

export interface Alert {
  /** Also the collapse id, so that a repeated delivery replaces the first. */
  id: string;
  payload: AlertPayload;
  texts: Record<AlertLanguage, { title: string; body: string }>;
  /** Unix time in seconds, after which nobody attempts delivery. */
  expiryTime: number;
}

export type Recipient = Pick<DeviceRegistration, 'installId' | 'pushToken' | 'language'>;

export type DeliveryResult =
  | { status: 'sent' }
  | { status: 'invalidToken' | 'rejected'; reason: string }
  | { status: 'retry'; reason: string; minDelaySeconds: number };

export interface PushSender {
  /** Makes at most one attempt, and reports a failure as a result. */
  sendAlert(alert: Alert, recipient: Recipient): Promise<DeliveryResult>;
  close?(): void;
}

export function getRemainingSeconds(alert: Alert): number {
  return Math.max(0, alert.expiryTime - Math.floor(Date.now() / 1000));
}
