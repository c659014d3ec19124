import { ALERT_CHANNEL_ID, ALERT_SOUND_FILE_NAME } from '@salname/dataset/alerts';
import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';

import { translators } from '@/lib/i18n';

import { type PushListener, type PushPermission, type PushService, PushUnavailableError } from '../push';

const TOKEN_TIMEOUT_MS = 15_000;

/** Android without google-services.json and iOS without the entitlement. Neither error has a code of its own. */
const NO_CREDENTIALS_PATTERN = /Unable to get Firebase Messaging instance|aps-environment/;

// Without a handler, an alert that arrives in the foreground is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** On Android the channel decides the sound, and the permission prompt appears only once a channel exists. */
export async function requestAlertPermission(channelOptions: { sound?: string }): Promise<PushPermission> {
  const systemLanguage = getLocales()[0].languageCode === 'tr' ? 'tr' : 'en';
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: translators[systemLanguage].t('alerts:channelName'),
    importance: Notifications.AndroidImportance.HIGH,
    ...channelOptions,
  });
  const { granted } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return granted ? 'granted' : 'denied';
}

/** iOS answers only once it has reached APNs, hence the timeout. */
function getNativeToken(): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No push token after ${TOKEN_TIMEOUT_MS} ms`)), TOKEN_TIMEOUT_MS);
    Notifications.getDevicePushTokenAsync()
      .then(({ data }) => resolve(data), reject)
      .finally(() => clearTimeout(timer));
  });
}

async function getToken(): Promise<string> {
  if (!(await Notifications.getPermissionsAsync()).granted) throw new PushUnavailableError('denied');
  try {
    return await getNativeToken();
  } catch (error) {
    throw NO_CREDENTIALS_PATTERN.test(String(error)) ? new PushUnavailableError('noCredentials') : error;
  }
}

function onReceive(listener: PushListener): () => void {
  const subscription = Notifications.addNotificationReceivedListener(({ request }) => listener(request.content.data));
  return () => subscription.remove();
}

/** The tap that launched the app can arrive both as the last response and as an event. */
const openedIdentifiers = new Set<string>();

function onOpen(listener: PushListener): () => void {
  function handleResponse({ notification: { request } }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    if (openedIdentifiers.has(request.identifier)) return;
    openedIdentifiers.add(request.identifier);
    listener(request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export const devicePush: PushService = {
  requestPermission: () => requestAlertPermission({ sound: ALERT_SOUND_FILE_NAME }),
  getToken,
  onReceive,
  onOpen,
};
