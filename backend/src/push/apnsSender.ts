import apn, { type ResponseFailure } from '@parse/node-apn';
import { ALERT_SOUND_FILE_NAME } from '@salname/dataset/alerts';

import { type DeliveryResult, type PushSender, REQUEST_TIMEOUT_MS } from './sender';
import type { ApnsSettings } from './settings';

const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];
const PERMANENT_REASONS = ['DeviceTokenNotForTopic', 'Forbidden', 'PayloadTooLarge'];
const TIMEOUT_MESSAGE = 'apn write timeout';

/** APNs sends no Retry-After header; its documentation prescribes this delay after a 5xx status. */
const SERVER_ERROR_DELAY_SECONDS = 15 * 60;

function classifyFailure({ status, response, error }: ResponseFailure): DeliveryResult {
  const reason = response?.reason ?? error?.message ?? `HTTP ${status}`;
  if (INVALID_TOKEN_REASONS.includes(reason)) return { status: 'invalidToken', reason };
  if (PERMANENT_REASONS.includes(reason)) return { status: 'rejected', reason };
  return { status: 'retry', reason, minDelaySeconds: Number(status) >= 500 ? SERVER_ERROR_DELAY_SECONDS : 0 };
}

function createProvider({ url, token, rootCertificate }: ApnsSettings): apn.Provider {
  const { hostname, port } = new URL(url);
  return new apn.Provider({
    address: hostname,
    port: Number(port || 443),
    token,
    ca: rootCertificate ? [rootCertificate] : undefined,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The library retries without a delay. The queue retries instead.
    connectionRetryLimit: 0,
  });
}

export function createApnsSender(settings: ApnsSettings): PushSender {
  let provider = createProvider(settings);

  return {
    async sendAlert(alert, { pushToken, language }) {
      const notification = new apn.Notification({
        topic: settings.bundleId,
        pushType: 'alert',
        collapseId: alert.id,
        expiry: alert.expiryTime,
        alert: alert.texts[language],
        sound: ALERT_SOUND_FILE_NAME,
        // expo-notifications reads a notification's data from `body`.
        payload: { body: alert.payload },
      });
      const requestProvider = provider;
      const [failure] = (await requestProvider.send(notification, pushToken)).failed;
      // The library keeps a connection that has stopped answering, as after a firewall dropped it.
      if (failure?.error?.message === TIMEOUT_MESSAGE && requestProvider === provider) {
        void provider.shutdown();
        provider = createProvider(settings);
      }
      return failure ? classifyFailure(failure) : { status: 'sent' };
    },
    // The shutdown callback is never called after a failed connection, so nothing waits for it.
    close: () => void provider.shutdown(),
  };
}
