import { ALERT_CHANNEL_ID, ALERT_SOUND_FILE_NAME } from '@salname/dataset/alerts';
import { isRunningInExpoGo } from 'expo';
import { SchedulableTriggerInputTypes, scheduleNotificationAsync } from 'expo-notifications';

import { devicePush, requestAlertPermission } from '@/services/device/push';
import type { PushService } from '@/services/push';

import { FAKE_PUSH_TOKEN } from '../push/fakePush';
import { SAMPLE_ALERT } from '../push/sampleAlert';

/** Long enough to leave or close the app. */
const SAMPLE_DELAY_SECONDS = 8;

/** Expo Go cannot bundle the sound, and plays the system's. */
const soundOptions = isRunningInExpoGo() ? {} : { sound: ALERT_SOUND_FILE_NAME };

/** Posts a local notification each time alerts are turned on. It requests no real token, which throws in Expo Go. */
export const localPush: PushService = {
  ...devicePush,
  getToken: async () => FAKE_PUSH_TOKEN,
  async requestPermission() {
    const permission = await requestAlertPermission(soundOptions);
    if (permission === 'granted') {
      await scheduleNotificationAsync({
        content: { ...SAMPLE_ALERT, sound: true, ...soundOptions },
        trigger: {
          type: SchedulableTriggerInputTypes.TIME_INTERVAL,
          seconds: SAMPLE_DELAY_SECONDS,
          channelId: ALERT_CHANNEL_ID,
        },
      });
    }
    return permission;
  },
};
