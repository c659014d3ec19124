import { readSettings } from './settings';

const DATABASE_URL = 'postgres://user:secret@127.0.0.1/example';

test('an empty variable takes its default', () => {
  expect(readSettings({ DATABASE_URL, PORT: '', TRUSTED_PROXIES: '' })).toMatchObject({
    port: 3000,
    trustedProxies: [],
  });
});

test('trusted proxies are a comma-separated list', () => {
  const { trustedProxies } = readSettings({ DATABASE_URL, TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8' });
  expect(trustedProxies).toEqual(['127.0.0.1', '10.0.0.0/8']);
});

test('every invalid variable is named in one error', () => {
  expect(() => readSettings({ PORT: '70000', TRUSTED_PROXIES: 'true' })).toThrow(
    /^DATABASE_URL: .*\nPORT: .*\nTRUSTED_PROXIES: /,
  );
});

test('an invalid DATABASE_URL is not echoed', () => {
  expect(() => readSettings({ DATABASE_URL: 'mysql://user:secret@127.0.0.1/example' })).toThrow(/^(?!.*secret)/s);
});
