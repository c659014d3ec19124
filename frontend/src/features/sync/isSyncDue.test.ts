import { isSyncDue } from './isSyncDue';

const NOW = Date.UTC(2026, 10, 25);
const HOUR_MS = 3_600_000;

test.each([
  ['is due before the first sync', null, true],
  ['is not due after 24 hours', NOW - 24 * HOUR_MS, false],
  ['is due after more than 24 hours', NOW - 24 * HOUR_MS - 1, true],
  ['is due when lastSyncAt is in the future', NOW + HOUR_MS, true],
])('a sync %s', (_, lastSyncAt, expected) => {
  expect(isSyncDue(lastSyncAt, NOW)).toBe(expected);
});
