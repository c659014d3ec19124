import { createRegistration } from '../../../dev/testing/alerts';
import { createTestDatabase, startTestServer, type TestDatabase } from '../../../dev/testing/backend';
import { MAX_REQUESTS_PER_MINUTE } from './deviceRoutes';

let testDatabase: TestDatabase;
let server: Awaited<ReturnType<typeof startTestServer>>;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  return testDatabase.drop;
});

beforeEach(async () => {
  await testDatabase.database.deleteFrom('devices').execute();
  server = await startTestServer(testDatabase.url);
  return server.stop;
});

function postDevice(payload: object) {
  return server.app.inject({ method: 'POST', url: '/devices', payload });
}

function deleteDevice(installId: string) {
  return server.app.inject({ method: 'DELETE', url: `/devices/${installId}` });
}

function listDevices() {
  return testDatabase.database.selectFrom('devices').selectAll().execute();
}

test('stores the registration and nothing else', async () => {
  const registration = createRegistration();

  const response = await postDevice({ ...registration, deviceName: 'Telefon' });

  expect(response.statusCode).toBe(204);
  expect(await listDevices()).toEqual([registration]);
});

test('stores one row for concurrent identical requests', async () => {
  const registration = createRegistration();

  const responses = await Promise.all(Array.from({ length: 20 }, () => postDevice(registration)));

  expect(responses.map(({ statusCode }) => statusCode)).toEqual(Array(20).fill(204));
  expect(await listDevices()).toEqual([registration]);
});

test('replaces the token, topics and language of an install', async () => {
  const first = createRegistration();
  const second = createRegistration({ installId: first.installId, topics: [], language: 'en' });

  await postDevice(first);
  await postDevice(second);

  expect(await listDevices()).toEqual([second]);
});

test('moves a token to the install that registered it last', async () => {
  const reinstall = createRegistration({ pushToken: 'same-token' });

  await postDevice(createRegistration({ pushToken: 'same-token' }));
  await postDevice(reinstall);

  expect(await listDevices()).toEqual([reinstall]);
});

test.each([
  ['installId', 'not-a-uuid'],
  ['platform', 'web'],
  ['pushToken', ''],
  ['pushToken', 'token/with/slashes'],
  ['topics', ['weather']],
  ['language', 'de'],
])('refuses %s %j and names the field', async (field, value) => {
  const response = await postDevice({ ...createRegistration(), [field]: value });

  expect(response.statusCode).toBe(400);
  expect(response.json().message).toContain(field);
});

test('refuses a body over 4 kB', async () => {
  const response = await postDevice({ ...createRegistration(), padding: 'x'.repeat(4096) });

  expect(response.statusCode).toBe(413);
});

test('deletes only the named install', async () => {
  const [deleted, kept] = [createRegistration(), createRegistration()];
  await Promise.all([postDevice(deleted), postDevice(kept)]);

  await deleteDevice(deleted.installId);

  expect(await listDevices()).toEqual([kept]);
});

test('accepts the deletion of an unknown install', async () => {
  expect((await deleteDevice(createRegistration().installId)).statusCode).toBe(204);
});

test('refuses the deletion of a malformed install id', async () => {
  expect((await deleteDevice('not-a-uuid')).statusCode).toBe(400);
});

describe('after an address has used its rate limit', () => {
  beforeEach(async () => {
    await Promise.all(Array.from({ length: MAX_REQUESTS_PER_MINUTE }, () => postDevice({})));
  });

  test('answers 429 with Retry-After', async () => {
    expect(await postDevice(createRegistration())).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': expect.any(String) },
    });
  });

  test('still serves the other routes', async () => {
    expect((await server.app.inject('/health')).statusCode).toBe(200);
  });
});
