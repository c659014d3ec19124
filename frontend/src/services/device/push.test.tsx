import * as Notifications from 'expo-notifications';

import { PushUnavailableError } from '../push';
import { devicePush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const PAYLOAD = { type: 'news', id: 'n1' };

function createResponse(identifier: string) {
  return { notification: { request: { identifier, content: { data: PAYLOAD } } } };
}

test('shows an alert with its sound in the foreground', async () => {
  const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test('creates the channel with the custom sound before it asks for permission', async () => {
  notifications.requestPermissionsAsync.mockImplementationOnce(async () => ({
    granted: notifications.setNotificationChannelAsync.mock.calls.length === 1,
  }));

  expect(await devicePush.requestPermission()).toBe('granted');
  expect(notifications.setNotificationChannelAsync.mock.lastCall).toMatchObject([
    'alerts',
    { sound: 'salname_alert.wav' },
  ]);
});

test('returns the native device token', async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: 'ios', data: 'a1b2' });

  expect(await devicePush.getToken()).toBe('a1b2');
});

test('reports a revoked permission', async () => {
  notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await expect(devicePush.getToken()).rejects.toMatchObject({ reason: 'denied' });
});

test.each([
  'Unable to get Firebase Messaging instance. Did you configure `googleServicesFile` path in app config?',
  'no valid “aps-environment” entitlement string found for application',
])('reports missing credentials for the error "%s"', async (message) => {
  notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error(message));

  await expect(devicePush.getToken()).rejects.toMatchObject({ reason: 'noCredentials' });
});

test('treats any other token error as temporary', async () => {
  notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

  await expect(devicePush.getToken()).rejects.not.toBeInstanceOf(PushUnavailableError);
});

test('gives up on a token that never arrives', async () => {
  jest.useFakeTimers();
  notifications.getDevicePushTokenAsync.mockReturnValueOnce(new Promise(() => {}));

  const result = devicePush.getToken().catch(String);
  await jest.runAllTimersAsync();
  jest.useRealTimers();

  expect(await result).toContain('No push token after');
});

test('reports the launching tap once when it also arrives as an event', () => {
  const listener = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse('launch'));

  devicePush.onOpen(listener);
  notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse('launch'));

  expect(listener.mock.calls).toEqual([[PAYLOAD]]);
});

test('reports each of two alerts for the same record', () => {
  const listener = jest.fn();

  devicePush.onOpen(listener);
  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(createResponse('first'));
  emitResponse(createResponse('second'));

  expect(listener).toHaveBeenCalledTimes(2);
});
