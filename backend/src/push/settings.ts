import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { DevicePlatform } from '@salname/dataset/alerts';
import { z } from 'zod';

import { type Environment, parseEnvironment } from '../settings';

const CREDENTIAL_VARIABLES: Record<DevicePlatform, string[]> = {
  ios: ['APNS_URL', 'APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'],
  android: ['FCM_SERVICE_ACCOUNT_FILE'],
};

/** Replaces a path with the parsed content of its file. Parser errors are dropped, since they can quote a key. */
function createFileSchema<Content>(description: string, parse: (text: string) => Content): z.ZodType<Content, string> {
  return z.string('Not set').transform((filePath, context) => {
    try {
      return parse(readFileSync(filePath, 'utf8'));
    } catch {
      context.addIssue(`Cannot read ${filePath} as ${description}`);
      return z.NEVER;
    }
  });
}

function validatePrivateKey(pem: string): string {
  createPrivateKey(pem);
  return pem;
}

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform(validatePrivateKey),
  token_uri: z.url(),
});

const apnsSettingsSchema = z
  .object({
    APNS_URL: z.url({
      protocol: /^https$/,
      error: 'Expected https://api.push.apple.com, or https://api.sandbox.push.apple.com for development builds',
    }),
    APNS_KEY_FILE: createFileSchema('a .p8 private key', validatePrivateKey),
    APNS_KEY_ID: z.string('Not set'),
    APNS_TEAM_ID: z.string('Not set'),
    APNS_BUNDLE_ID: z.string('Not set'),
    APNS_CA_FILE: createFileSchema('a PEM certificate', String).optional(),
  })
  .transform((variables) => ({
    url: variables.APNS_URL,
    token: { key: variables.APNS_KEY_FILE, keyId: variables.APNS_KEY_ID, teamId: variables.APNS_TEAM_ID },
    bundleId: variables.APNS_BUNDLE_ID,
    rootCertificate: variables.APNS_CA_FILE,
  }));

const fcmSettingsSchema = z
  .object({
    FCM_URL: z.url().default('https://fcm.googleapis.com'),
    FCM_SERVICE_ACCOUNT_FILE: createFileSchema('a Google service account key', (text) =>
      serviceAccountSchema.parse(JSON.parse(text)),
    ),
  })
  .transform((variables) => ({ url: variables.FCM_URL, serviceAccount: variables.FCM_SERVICE_ACCOUNT_FILE }));

export type ApnsSettings = z.infer<typeof apnsSettingsSchema>;
export type FcmSettings = z.infer<typeof fcmSettingsSchema>;

/** A platform is null when none of its `CREDENTIAL_VARIABLES` is set. */
export interface PushSettings {
  ios: ApnsSettings | null;
  android: FcmSettings | null;
}

/** Throws when a platform's credentials are incomplete or unreadable. An empty variable counts as unset. */
export function readPushSettings(environment: Environment): PushSettings {
  const hasCredentials = (platform: DevicePlatform): boolean =>
    CREDENTIAL_VARIABLES[platform].some((name) => environment[name]);
  return {
    ios: hasCredentials('ios') ? parseEnvironment(apnsSettingsSchema, environment) : null,
    android: hasCredentials('android') ? parseEnvironment(fcmSettingsSchema, environment) : null,
  };
}

export function describeMissingCredentials(platform: DevicePlatform): string {
  return `No push credentials for ${platform}: set ${CREDENTIAL_VARIABLES[platform].join(', ')}.`;
}
