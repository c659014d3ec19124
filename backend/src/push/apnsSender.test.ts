import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { createApnsError } from '../../../dev/push/apnsMock';
import { listenOnLoopback } from '../../../dev/push/mockServer';
import { createAlert, createRegistration } from '../../../dev/testing/alerts';
import { startTestPushMocks } from '../../../dev/testing/pushMocks';
import { createApnsSender } from './apnsSender';

const alert = createAlert();
const recipient = createRegistration({ language: 'en' });

async function startSender() {
  const mocks = await startTestPushMocks();
  const sender = createApnsSender(mocks.settings.ios!);
  onTestFinished(sender.close);
  return { mocks, sender };
}

test("sends the recipient's language, the sound and the target", async () => {
  const { mocks, sender } = await startSender();

  expect(await sender.sendAlert(alert, recipient)).toEqual({ status: 'sent' });

  expect(JSON.parse(mocks.getRequests()[0].body)).toEqual({
    aps: { alert: alert.texts.en, sound: 'salname_alert.wav' },
    body: { type: 'news', id: 'n1' },
  });
});

test('sets the push type, expiry and collapse id headers', async () => {
  const { mocks, sender } = await startSender();

  await sender.sendAlert(alert, recipient);

  expect(mocks.getRequests()[0].headers).toMatchObject({
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-expiration': String(alert.expiryTime),
    'apns-collapse-id': alert.id,
  });
});

test.each([
  [410, 'Unregistered', { status: 'invalidToken' }],
  [410, 'ExpiredToken', { status: 'invalidToken' }],
  [400, 'BadDeviceToken', { status: 'invalidToken' }],
  [400, 'DeviceTokenNotForTopic', { status: 'rejected' }],
  [403, 'InvalidProviderToken', { status: 'retry', reason: 'InvalidProviderToken' }],
  [403, 'ExpiredProviderToken', { status: 'retry', minDelaySeconds: 0 }],
  [429, 'TooManyRequests', { status: 'retry', minDelaySeconds: 0 }],
  [500, 'InternalServerError', { status: 'retry', minDelaySeconds: 900 }],
  [503, 'ServiceUnavailable', { status: 'retry', minDelaySeconds: 900 }],
])('reports %i %s as %o after one attempt', async (status, reason, expected) => {
  const { mocks, sender } = await startSender();
  mocks.handleRequest.mockReturnValue(createApnsError(status, reason));

  expect(await sender.sendAlert(alert, recipient)).toMatchObject(expected);
  expect(mocks.getRequests()).toHaveLength(1);
});

test('asks for a retry when APNs is unreachable', async () => {
  const { mocks, sender } = await startSender();
  await mocks.close();

  expect(await sender.sendAlert(alert, recipient)).toMatchObject({ status: 'retry' });
});

test('opens a new connection after a timeout', async () => {
  const settings = (await startTestPushMocks()).settings.ios!;
  const { hostname, port } = new URL(settings.url);
  let connectionCount = 0;
  const proxy = await listenOnLoopback(
    createServer((socket) => {
      connectionCount += 1;
      // The first connection stays open and never answers.
      if (connectionCount > 1) pipeline(socket, connect(Number(port), hostname), socket, () => {});
    }),
  );
  onTestFinished(proxy.close);
  const sender = createApnsSender({ ...settings, url: `https://${proxy.host}` });
  onTestFinished(sender.close);

  const results = [await sender.sendAlert(alert, recipient), await sender.sendAlert(alert, recipient)];

  expect(results).toMatchObject([{ status: 'retry' }, { status: 'sent' }]);
});
