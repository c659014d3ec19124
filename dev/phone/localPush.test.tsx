import { scheduleNotificationAsync } from 'expo-notifications';

import { SAMPLE_ALERT } from '../push/sampleAlert';
import { localPush } from './localPush';

// jest-expo imitates Expo Go, which cannot bundle the sound.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  requestPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
}));

test('a development build posts a local notification with the custom sound once permission is granted', async () => {
  await localPush.requestPermission();

  expect(jest.mocked(scheduleNotificationAsync).mock.lastCall).toMatchObject([
    { content: { data: SAMPLE_ALERT.data, sound: 'salname_alert.wav' }, trigger: { channelId: 'alerts' } },
  ]);
});
