import { ALERT_CHANNEL_ID, ALERT_SOUND_NAME } from '@salname/dataset/alerts';
import { gaxios, JWT } from 'google-auth-library';

import { classifyFcmResponse } from './fcmResponse';
import {
  type Alert,
  type DeliveryResult,
  getRemainingSeconds,
  type PushSender,
  type Recipient,
  REQUEST_TIMEOUT_MS,
} from './sender';
import type { FcmSettings } from './settings';

const AUTH_ERROR_DELAY_SECONDS = 60;

function createMessage(alert: Alert, { pushToken, language }: Recipient): object {
  return {
    token: pushToken,
    notification: alert.texts[language],
    // expo-notifications reads a notification's data from `body`, and in the foreground its tag from `tag`.
    data: { body: JSON.stringify(alert.payload), tag: alert.id },
    android: {
      priority: 'HIGH',
      ttl: `${getRemainingSeconds(alert)}s`,
      collapse_key: alert.id,
      notification: { channel_id: ALERT_CHANNEL_ID, sound: ALERT_SOUND_NAME, tag: alert.id },
    },
  };
}

export function createFcmSender({ url, serviceAccount }: FcmSettings): PushSender {
  const sendUrl = new URL(`/v1/projects/${serviceAccount.project_id}/messages:send`, url);
  const authClient = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: ['https://www.googleapis.com/auth/firebase.messaging'],
    transporterOptions: {
      timeout: REQUEST_TIMEOUT_MS,
      // This client only requests access tokens, and by default ignores the account's `token_uri`.
      fetchImplementation: (_url, init) => fetch(serviceAccount.token_uri, init),
    },
  });
  // The quota and the credentials belong to the project, so a delay for one recipient applies to all.
  let resumeTimeMs = 0;

  async function postMessage(message: object): Promise<DeliveryResult> {
    try {
      const { token } = await authClient.getAccessToken();
      const response = await fetch(sendUrl, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      return await classifyFcmResponse(response);
    } catch (error) {
      const isAuthError = error instanceof gaxios.GaxiosError;
      return { status: 'retry', reason: String(error), minDelaySeconds: isAuthError ? AUTH_ERROR_DELAY_SECONDS : 0 };
    }
  }

  return {
    async sendAlert(alert, recipient) {
      const pauseSeconds = Math.ceil((resumeTimeMs - Date.now()) / 1000);
      if (pauseSeconds > 0)
        return { status: 'retry', reason: 'Paused after an earlier failure', minDelaySeconds: pauseSeconds };

      const result = await postMessage(createMessage(alert, recipient));
      if (result.status === 'retry') resumeTimeMs = Math.max(resumeTimeMs, Date.now() + result.minDelaySeconds * 1000);
      return result;
    },
  };
}
