import { createFcmError } from '../../../dev/push/fcmMock';
import { createAlert, createRegistration } from '../../../dev/testing/alerts';
import { startTestPushMocks } from '../../../dev/testing/pushMocks';
import { createFcmSender } from './fcmSender';

const alert = createAlert();
const recipient = createRegistration({ platform: 'android', language: 'tr' });

async function startSender() {
  const mocks = await startTestPushMocks();
  return { mocks, sender: createFcmSender(mocks.settings.android!) };
}

function createUnavailableResponse(retryAfter: string) {
  return { ...createFcmError(503, 'UNAVAILABLE'), headers: { 'retry-after': retryAfter } };
}

test("sends the recipient's language, the channel, the sound, the target and the collapse id", async () => {
  const { mocks, sender } = await startSender();

  expect(await sender.sendAlert(alert, recipient)).toEqual({ status: 'sent' });

  expect(JSON.parse(mocks.getRequests()[0].body).message).toEqual({
    token: recipient.pushToken,
    notification: alert.texts.tr,
    data: { body: '{"type":"news","id":"n1"}', tag: alert.id },
    android: {
      priority: 'HIGH',
      ttl: expect.stringMatching(/^\d+s$/),
      collapse_key: alert.id,
      notification: { channel_id: 'alerts', sound: 'salname_alert', tag: alert.id },
    },
  });
});

test.each([
  [404, 'UNREGISTERED', undefined, { status: 'invalidToken' }],
  [400, 'INVALID_ARGUMENT', undefined, { status: 'invalidToken' }],
  [400, 'INVALID_ARGUMENT', 'message.token', { status: 'invalidToken' }],
  [400, 'INVALID_ARGUMENT', 'message.android.ttl', { status: 'rejected' }],
  [403, 'SENDER_ID_MISMATCH', undefined, { status: 'rejected' }],
  [429, 'QUOTA_EXCEEDED', undefined, { status: 'retry', minDelaySeconds: 60 }],
  [500, 'INTERNAL', undefined, { status: 'retry', minDelaySeconds: 0 }],
])('reports %i %s (field %s) as %o', async (status, errorCode, invalidField, expected) => {
  const { mocks, sender } = await startSender();
  mocks.handleRequest.mockReturnValue(createFcmError(status, errorCode, invalidField));

  expect(await sender.sendAlert(alert, recipient)).toMatchObject(expected);
});

test('keeps the token after a 404 that is not about it', async () => {
  const { mocks, sender } = await startSender();
  mocks.handleRequest.mockReturnValue({ status: 404 });

  expect(await sender.sendAlert(alert, recipient)).toMatchObject({ status: 'rejected' });
});

test.each([
  ['120', 120],
  ['Thu, 01 Jan 2026 00:05:00 GMT', 300],
  ['soon', 0],
])('reads Retry-After "%s" as %i seconds', async (retryAfter, minDelaySeconds) => {
  const { mocks, sender } = await startSender();
  vi.setSystemTime('2026-01-01T00:00:00Z');
  onTestFinished(() => void vi.useRealTimers());
  mocks.handleRequest.mockReturnValue(createUnavailableResponse(retryAfter));

  expect(await sender.sendAlert(alert, recipient)).toMatchObject({ status: 'retry', minDelaySeconds });
});

test('sends to nobody until Retry-After has passed', async () => {
  const { mocks, sender } = await startSender();
  mocks.handleRequest.mockReturnValueOnce(createUnavailableResponse('120'));
  await sender.sendAlert(alert, recipient);

  expect(await sender.sendAlert(alert, createRegistration())).toMatchObject({ status: 'retry' });
  vi.setSystemTime(Date.now() + 121_000);
  onTestFinished(() => void vi.useRealTimers());
  expect(await sender.sendAlert(alert, createRegistration())).toEqual({ status: 'sent' });
});

test('names the OAuth error and retries later when the service account is refused', async () => {
  const { settings } = await startTestPushMocks();
  const otherAccount = (await startTestPushMocks()).settings.android!.serviceAccount;
  const { url, serviceAccount } = settings.android!;
  const sender = createFcmSender({ url, serviceAccount: { ...serviceAccount, private_key: otherAccount.private_key } });

  expect(await sender.sendAlert(alert, recipient)).toEqual({
    status: 'retry',
    reason: expect.stringContaining('invalid_grant'),
    minDelaySeconds: 60,
  });
});

test('asks for a retry when FCM is unreachable', async () => {
  const { mocks, sender } = await startSender();
  await sender.sendAlert(alert, recipient);
  await mocks.close();

  expect(await sender.sendAlert(alert, recipient)).toMatchObject({ status: 'retry' });
});
