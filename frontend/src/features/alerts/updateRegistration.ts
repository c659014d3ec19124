import type { AlertLanguage, DeviceRegistration } from '@salname/dataset/alerts';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { ApiService } from '@/services/api';
import { PushUnavailableError } from '@/services/push';
import type { Services } from '@/services/services';

import { setPushEnabled, useAlertSettings, useAlertStatus } from './alertStores';

const REQUEST_TIMEOUT_MS = 15_000;

/** An unchanged registration is sent again after this time, in case the server has lost or deleted it. */
const REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

async function sendRequest(api: ApiService, path: string, init: RequestInit): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await api.fetch(api.baseUrl + path, { ...init, signal: controller.signal });
    if (!response.ok) throw new Error(`${init.method} ${path} returned status ${response.status}`);
  } finally {
    clearTimeout(timer);
  }
}

async function registerDevice({ api, push }: Services, language: AlertLanguage): Promise<void> {
  const pushToken = await push.getToken();
  const settings = useAlertSettings.getState();
  const { topics, lastRegistration } = settings;
  const installId = settings.installId ?? randomUUID();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const body = JSON.stringify({ installId, platform, pushToken, topics, language } satisfies DeviceRegistration);
  if (lastRegistration?.body === body && Date.now() - lastRegistration.time < REFRESH_INTERVAL_MS) return;

  // A request that fails here may still have reached the server.
  useAlertSettings.setState({ installId, lastRegistration: null });
  await sendRequest(api, '/devices', { method: 'POST', headers: { 'content-type': 'application/json' }, body });
  useAlertSettings.setState({ lastRegistration: { body, time: Date.now() } });
}

async function unregisterDevice(api: ApiService, installId: string): Promise<void> {
  useAlertSettings.setState({ lastRegistration: null });
  await sendRequest(api, `/devices/${installId}`, { method: 'DELETE' });
  useAlertSettings.setState({ installId: null });
}

/** Makes the server's registration match the alert settings. It never rejects, and calls must not overlap. */
export async function updateRegistration(services: Services, language: AlertLanguage): Promise<void> {
  const { pushEnabled, installId } = useAlertSettings.getState();
  try {
    if (pushEnabled) await registerDevice(services, language);
    else if (installId) await unregisterDevice(services.api, installId);
    useAlertStatus.setState({ hasRequestFailed: false });
  } catch (error) {
    if (error instanceof PushUnavailableError) setPushEnabled(false, error.reason);
    else useAlertStatus.setState({ hasRequestFailed: true });
  }
}
