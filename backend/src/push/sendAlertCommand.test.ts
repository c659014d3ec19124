import { createAlert, createRegistration, createSendAlertArguments } from '../../../dev/testing/alerts';
import {
  createSeededDatabase,
  runEditor,
  spawnScript,
  startServerProcess,
  type TestDatabase,
} from '../../../dev/testing/backend';
import { startTestPushMocks } from '../../../dev/testing/pushMocks';
import { openQueue, QUEUE_NAME } from './queue';

const ALERT_ARGUMENTS = createSendAlertArguments('unit:63');
const NO_APNS = { APNS_URL: '', APNS_KEY_FILE: '', APNS_KEY_ID: '', APNS_TEAM_ID: '', APNS_BUNDLE_ID: '' };
const NO_FCM = { FCM_SERVICE_ACCOUNT_FILE: '' };

let testDatabase: TestDatabase;
let queue: Awaited<ReturnType<typeof openQueue>>;
let mocks: Awaited<ReturnType<typeof startTestPushMocks>>;

beforeAll(async () => {
  testDatabase = await createSeededDatabase();
  const devices = [
    createRegistration({ platform: 'ios', pushToken: 'ios-tr', language: 'tr' }),
    createRegistration({ platform: 'ios', pushToken: 'ios-en', language: 'en' }),
    createRegistration({ platform: 'android', pushToken: 'android-en', language: 'en' }),
    createRegistration({ platform: 'android', pushToken: 'android-gazette', topics: ['gazette'] }),
  ];
  await testDatabase.database.insertInto('devices').values(devices).execute();
  queue = await openQueue(testDatabase.url, console.error);
  return () => queue.stop().then(testDatabase.drop);
});

beforeEach(async () => {
  await queue.clearStorage();
  mocks = await startTestPushMocks();
});

function runSendAlert(editorArguments: string[], environment = {}) {
  return runEditor(testDatabase.url, editorArguments, { ...mocks.environment, ...environment });
}

function answerConfirmation(answer: string) {
  const environment = { ...mocks.environment, DATABASE_URL: testDatabase.url };
  const { child, result } = spawnScript('backend/src/editor/main.ts', ALERT_ARGUMENTS, environment);
  child.stdin!.end(answer);
  return result;
}

test('shows the target, both texts and the recipient counts before it asks', async () => {
  const { stdout } = await answerConfirmation('n\n');

  expect(stdout.split('\n')).toEqual([
    'Topic:      news',
    'Opens:      unit:63 (Şanlıurfa)',
    'Turkish:    Yeni karar',
    '            Atama kararı yayımlandı.',
    'English:    New decree',
    '            An appointment decree was published.',
    'Recipients: 2 on ios',
    'Recipients: 1 on android',
    'Send this alert? It cannot be recalled. [y/N] ',
  ]);
});

test.each([
  ['y\n', 2],
  ['n\n', 0],
  ['', 0],
])('the answer %j queues %i batches', async (answer, batchCount) => {
  await answerConfirmation(answer);

  expect(await queue.getQueueSize(QUEUE_NAME)).toBe(batchCount);
});

test('--dry-run queues nothing, even with --yes', async () => {
  const { exitCode } = await runSendAlert([...ALERT_ARGUMENTS, '--dry-run', '--yes']);

  expect(exitCode).toBe(0);
  expect(await queue.getQueueSize(QUEUE_NAME)).toBe(0);
});

test.each([
  ['an unknown target', createSendAlertArguments('news:no-such-item'), 'Unknown target news:no-such-item'],
  ['a malformed target', createSendAlertArguments('person:1'), 'Expected news:<id>'],
  ['an unknown topic', createSendAlertArguments('unit:63', 'weather'), 'Allowed choices are'],
  ['a blank text', [...ALERT_ARGUMENTS, '--body-en', ' '], 'Expected 1 to 400 characters, got 0'],
  ['a long title', [...ALERT_ARGUMENTS, '--title-tr', 'ş'.repeat(101)], 'Expected 1 to 100 characters, got 101'],
])('refuses %s', async (_description, editorArguments, message) => {
  expect(await runSendAlert([...editorArguments, '--yes'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(message),
  });
});

test('names the variables to set when there are no credentials', async () => {
  const { exitCode, stderr } = await runSendAlert([...ALERT_ARGUMENTS, '--yes'], { ...NO_APNS, ...NO_FCM });

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/APNS_KEY_FILE[^]*FCM_SERVICE_ACCOUNT_FILE/);
});

test('skips a platform without credentials and says so', async () => {
  const { stdout } = await runSendAlert([...ALERT_ARGUMENTS, '--yes'], NO_APNS);

  expect(stdout).toContain('2 on ios, skipped. No push credentials for ios');
  expect(stdout).toContain('for 1 device(s)');
});

test("the server sends a queued alert to each subscriber in the device's language", async () => {
  const server = await startServerProcess(testDatabase.url, mocks.environment);

  await runSendAlert([...ALERT_ARGUMENTS, '--yes']);
  await vi.waitFor(() => expect(mocks.getRequests()).toHaveLength(3), { timeout: 30_000 }).finally(server.stop);

  const { tr, en } = createAlert().texts;
  expect(Object.fromEntries(mocks.getRequests().map(({ pushToken, body }) => [pushToken, body]))).toEqual({
    'ios-tr': expect.stringContaining(tr.body),
    'ios-en': expect.stringContaining(en.body),
    'android-en': expect.stringContaining(en.body),
  });
});
