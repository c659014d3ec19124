import { startTestPushMocks } from '../../../dev/testing/pushMocks';
import { readPushSettings } from './settings';

test('disables a platform whose variables are unset or empty', () => {
  expect(readPushSettings({ APNS_KEY_ID: '' })).toEqual({ ios: null, android: null });
});

test('names the missing variable of incomplete credentials', async () => {
  const { environment } = await startTestPushMocks();

  expect(() => readPushSettings({ ...environment, APNS_TEAM_ID: undefined })).toThrow('APNS_TEAM_ID: Not set');
});

test('names a key file that does not exist', () => {
  expect(() => readPushSettings({ FCM_SERVICE_ACCOUNT_FILE: 'missing.json' })).toThrow(
    'Cannot read missing.json as a Google service account key',
  );
});

test('refuses a key file that holds no private key', async () => {
  const { environment } = await startTestPushMocks();

  expect(() => readPushSettings({ ...environment, APNS_KEY_FILE: environment.APNS_CA_FILE })).toThrow(
    'as a .p8 private key',
  );
});
