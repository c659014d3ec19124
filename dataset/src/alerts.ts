import { z } from 'zod';

import { slug, unitId } from './records/fields';
import { getUnitType } from './records/units';

export const ALERT_TOPICS = ['appointments', 'legislation', 'gazette', 'news'] as const;
export const DEVICE_PLATFORMS = ['ios', 'android'] as const;
export const ALERT_LANGUAGES = ['tr', 'en'] as const;

export const ALERT_CHANNEL_ID = 'alerts';
/** The Android resource name. iOS and expo-notifications take the file name. */
export const ALERT_SOUND_NAME = 'salname_alert';
export const ALERT_SOUND_FILE_NAME = `${ALERT_SOUND_NAME}.wav`;

/** The record that a tap on the alert opens. */
export const alertPayloadSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('news'), id: slug }),
  z.object({ type: z.literal('document'), id: slug }),
  z.object({ type: z.literal('unit'), id: unitId }),
]);

export const deviceRegistrationSchema = z.object({
  installId: z.uuid(),
  platform: z.enum(DEVICE_PLATFORMS),
  /** Becomes a segment of the APNs request path. */
  pushToken: z
    .string()
    .max(2048)
    .regex(/^[\w:-]+$/, 'Expected an APNs or FCM device token'),
  topics: z.array(z.enum(ALERT_TOPICS)).max(ALERT_TOPICS.length),
  language: z.enum(ALERT_LANGUAGES),
});

export type AlertTopic = (typeof ALERT_TOPICS)[number];
export type AlertLanguage = (typeof ALERT_LANGUAGES)[number];
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];
export type AlertPayload = z.infer<typeof alertPayloadSchema>;
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

export function getAlertTargetTable({ type, id }: AlertPayload): 'news' | 'documents' | 'provinces' | 'districts' {
  if (type === 'unit') return getUnitType(id) === 'province' ? 'provinces' : 'districts';
  return type === 'document' ? 'documents' : 'news';
}
