import type { DevicePlatform } from '@salname/dataset/alerts';
import type { Page } from 'playwright-core';

import { createUpsert } from '../backend/src/publishing/changes';
import { editDraft } from '../backend/src/publishing/draft';
import { publishDraft } from '../backend/src/publishing/publish';
import { saveRegistration } from '../backend/src/push/devices';
import type { LocalAlert } from '../dev/push/sampleAlert';
import { createRegistration, createSendAlertArguments } from '../dev/testing/alerts';
import { createSeededDatabase, runEditor, startServerProcess, type TestDatabase } from '../dev/testing/backend';
import { startTestPushMocks } from '../dev/testing/pushMocks';
import { type Preview, startPreview } from './lib/preview';

const POLL_OPTIONS = { timeout: 30_000 };

let preview: Preview;
let testDatabase: TestDatabase;
let mocks: Awaited<ReturnType<typeof startTestPushMocks>>;
let page: Page;

beforeAll(async () => {
  [preview, testDatabase] = await Promise.all([startPreview(), createSeededDatabase()]);
  return () => Promise.all([preview.close(), testDatabase.drop()]);
});

/** Each test starts in Settings with alerts on. The preview registers as an Android device. */
beforeEach(async () => {
  await testDatabase.database.deleteFrom('devices').execute();
  mocks = await startTestPushMocks();
  const server = await startServerProcess(testDatabase.url, mocks.environment);
  page = await preview.openPage('/settings', { apiUrl: server.url });
  await toggleAlerts();
  await expect.poll(listDevices, POLL_OPTIONS).toHaveLength(1);
  return () => page.context().close().then(server.stop);
});

function toggleAlerts() {
  return page.getByRole('switch', { name: 'Bildirim al' }).click();
}

function listDevices() {
  return testDatabase.database.selectFrom('devices').selectAll().execute();
}

/** Reads a request body as the operating system and expo-notifications do. */
function parseRequestBody(platform: DevicePlatform, requestBody: string): LocalAlert {
  const { aps, body, message } = JSON.parse(requestBody);
  if (platform === 'ios') return { ...aps.alert, data: body };
  return { ...message.notification, data: JSON.parse(message.data.body) };
}

/** Sends with the editor's command, and shows on the page what the mock of `platform` received from the worker. */
async function deliverAlert(target: string, platform: DevicePlatform = 'android') {
  await runEditor(testDatabase.url, [...createSendAlertArguments(target), '--yes'], mocks.environment);
  const findRequest = () => mocks.getRequests().find((request) => request.platform === platform);
  const { body } = await vi.waitUntil(findRequest, POLL_OPTIONS);
  await page.evaluate((alert) => emitAlert(alert), parseRequestBody(platform, body));
  return body;
}

function tapAlert() {
  return page.getByText('Atama kararı yayımlandı.').click();
}

async function expectScreen(path: string, text: string) {
  await page.waitForURL(preview.url + path);
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

test('acceptance check 12: an alert names the custom sound, and a tap opens its news item', async () => {
  const soundResponse = page.waitForResponse(/salname_alert.*\.wav/, { timeout: 0 });

  const requestBody = await deliverAlert('news:iklim-kanunu-yayimlandi');
  await tapAlert();

  await expectScreen('/news/iklim-kanunu-yayimlandi', 'İklim Kanunu yayımlandı');
  expect(JSON.parse(requestBody).message.android.notification.sound).toBe('salname_alert');
  expect((await soundResponse).ok()).toBe(true);
});

test('the payload that APNs received opens its unit', async () => {
  await saveRegistration(testDatabase.database, createRegistration({ platform: 'ios' }));

  await deliverAlert('unit:63', 'ios');
  await tapAlert();

  await expectScreen('/provinces/63', 'Şanlıurfa');
});

test('an alert for a record that is not synced yet syncs, then opens it', async () => {
  await page.waitForLoadState('networkidle');
  await editDraft(testDatabase.database, ({ news }) => [
    createUpsert('news', { ...news[0], id: 'n1', title: 'Kurgusal deneme haberi' }, 'test'),
  ]);
  await publishDraft(testDatabase.database, {});

  await page.evaluate(() => emitAlert({ title: 'Yeni haber', data: { type: 'news', id: 'n1' } }, 'background'));
  await page.getByText('Yeni haber').click();

  await expectScreen('/news/n1', 'Kurgusal deneme haberi');
});

test('alerts turned off while offline are unregistered at the next launch', async () => {
  await page.route('**/devices/*', (route) => route.abort());
  await toggleAlerts();
  await page.getByText('Bağlantı kurulana kadar bildirim gelebilir.').waitFor();
  await page.unrouteAll();

  await page.reload();

  await expect.poll(listDevices, POLL_OPTIONS).toEqual([]);
});
