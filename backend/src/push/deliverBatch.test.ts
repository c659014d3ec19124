import { setImmediate } from 'node:timers/promises';

import type { DeviceRegistration } from '@salname/dataset/alerts';

import { createAlert, createRegistration } from '../../../dev/testing/alerts';
import { createTestDatabase } from '../../../dev/testing/backend';
import { deliverBatch, type DeliveryContext } from './deliverBatch';
import { deleteRegistration, saveRegistration } from './devices';
import { type Batch, BATCH_SIZE, enqueueAlert, openQueue, QUEUE_NAME } from './queue';
import { MAX_CONCURRENT_REQUESTS, type PushSender } from './sender';

const audience = { topic: 'news', platform: 'ios' } as const;
const sendAlert = vi.fn<PushSender['sendAlert']>();
const logger = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };
let context: DeliveryContext;

beforeAll(async () => {
  const { url, database, drop } = await createTestDatabase();
  const queue = await openQueue(url, console.error);
  context = { database, queue, senders: { ios: { sendAlert }, android: null }, logger };
  return () => queue.stop().then(drop);
});

beforeEach(async () => {
  vi.resetAllMocks();
  sendAlert.mockResolvedValue({ status: 'sent' });
  await context.database.deleteFrom('devices').execute();
  await context.queue.clearStorage();
});

async function insertDevices(deviceCount: number, overrides: Partial<DeviceRegistration> = {}) {
  const devices = Array.from({ length: deviceCount }, () => createRegistration(overrides));
  await context.database.insertInto('devices').values(devices).execute();
  return devices;
}

function createBatch(devices: DeviceRegistration[], overrides: Partial<Batch> = {}): Batch {
  const installIds = devices.map(({ installId }) => installId);
  return { alert: createAlert(), audience, installIds, retryCount: 0, ...overrides };
}

async function fetchQueuedBatches() {
  const options = { batchSize: 100, ignoreStartAfter: true, includeMetadata: true } as const;
  const jobs = await context.queue.fetch<Batch>(QUEUE_NAME, options);
  return jobs.map((job) => ({ ...job.data, delaySeconds: (+job.startAfter - +job.createdOn) / 1000 }));
}

function listDevices() {
  return context.database.selectFrom('devices').selectAll().execute();
}

describe('enqueueAlert', () => {
  test('puts each subscriber in exactly one batch', async () => {
    const devices = await insertDevices(BATCH_SIZE * 2 + 1);

    await enqueueAlert(context.database, context.queue, createAlert(), [audience]);

    const batches = await fetchQueuedBatches();
    expect(batches).toHaveLength(3);
    expect(batches.flatMap(({ installIds }) => installIds).sort()).toEqual(createBatch(devices).installIds.sort());
  });

  test('leaves out other topics and platforms', async () => {
    await insertDevices(1, { topics: ['gazette'] });
    await insertDevices(1, { platform: 'android' });

    expect(await enqueueAlert(context.database, context.queue, createAlert(), [audience])).toBe(0);
  });
});

describe('deliverBatch', () => {
  test('bounds the number of concurrent requests', async () => {
    let activeCount = 0;
    let peakCount = 0;
    sendAlert.mockImplementation(async () => {
      peakCount = Math.max(peakCount, ++activeCount);
      await setImmediate();
      activeCount--;
      return { status: 'sent' };
    });

    await deliverBatch(context, createBatch(await insertDevices(BATCH_SIZE)));

    expect(peakCount).toBe(MAX_CONCURRENT_REQUESTS);
  });

  test('skips devices that unregistered or left the topic after the alert was queued', async () => {
    const devices = await insertDevices(2);
    await deleteRegistration(context.database, devices[0].installId);
    await saveRegistration(context.database, { ...devices[1], topics: ['gazette'] });

    await deliverBatch(context, createBatch(devices));

    expect(sendAlert).not.toHaveBeenCalled();
  });

  test('deletes only the registration with an invalid token', async () => {
    const [invalid, valid] = await insertDevices(2);
    sendAlert.mockImplementation(async (_alert, { pushToken }) =>
      pushToken === invalid.pushToken ? { status: 'invalidToken', reason: 'Unregistered' } : { status: 'sent' },
    );

    await deliverBatch(context, createBatch([invalid, valid]));

    expect(await listDevices()).toEqual([valid]);
  });

  test('keeps a device that replaced its invalid token during the request', async () => {
    const [device] = await insertDevices(1);
    sendAlert.mockImplementation(async () => {
      await saveRegistration(context.database, { ...device, pushToken: 'new-token' });
      return { status: 'invalidToken', reason: 'Unregistered' };
    });

    await deliverBatch(context, createBatch([device]));

    expect(await listDevices()).toMatchObject([{ pushToken: 'new-token' }]);
  });

  test('queues a retry for only the recipients that need one', async () => {
    sendAlert.mockResolvedValueOnce({ status: 'retry', reason: 'Unavailable', minDelaySeconds: 0 });
    sendAlert.mockResolvedValueOnce({ status: 'rejected', reason: 'Forbidden' });

    await deliverBatch(context, createBatch(await insertDevices(3)));

    const installIds = [sendAlert.mock.calls[0][1].installId];
    expect(await fetchQueuedBatches()).toMatchObject([{ installIds, retryCount: 1 }]);
  });

  test.each([
    { retryCount: 0, minDelaySeconds: 0, expectedSeconds: 10 },
    { retryCount: 3, minDelaySeconds: 0, expectedSeconds: 80 },
    { retryCount: 20, minDelaySeconds: 0, expectedSeconds: 3600 },
    { retryCount: 0, minDelaySeconds: 120, expectedSeconds: 120 },
  ])(
    'waits $expectedSeconds s plus jitter after $retryCount retries and a Retry-After of $minDelaySeconds',
    async ({ retryCount, minDelaySeconds, expectedSeconds }) => {
      sendAlert.mockResolvedValue({ status: 'retry', reason: 'Unavailable', minDelaySeconds });

      await deliverBatch(context, createBatch(await insertDevices(1), { retryCount }));

      const [{ delaySeconds }] = await fetchQueuedBatches();
      expect(delaySeconds).toBeGreaterThanOrEqual(expectedSeconds);
      expect(delaySeconds).toBeLessThanOrEqual(Math.ceil(expectedSeconds * 1.25));
    },
  );

  test('drops an expired alert', async () => {
    await deliverBatch(context, createBatch(await insertDevices(1), { alert: createAlert({ expiryTime: 1 }) }));

    expect(sendAlert).not.toHaveBeenCalled();
  });

  test('logs the reasons of failures', async () => {
    sendAlert.mockResolvedValueOnce({ status: 'rejected', reason: 'Forbidden' });

    await deliverBatch(context, createBatch(await insertDevices(3)));

    expect(logger.warn.mock.calls[0][0].outcomes).toEqual({ sent: 2, 'rejected: Forbidden': 1 });
  });

  test('names the missing credentials of a platform', async () => {
    const batch = createBatch([], { audience: { topic: 'news', platform: 'android' } });

    await expect(deliverBatch(context, batch)).rejects.toThrow('set FCM_SERVICE_ACCOUNT_FILE');
  });
});
