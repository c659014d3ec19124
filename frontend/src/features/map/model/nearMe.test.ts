import { createFileGeometryLoader } from '../../../../../dev/testing/geometry';
import { BUYUKORHAN_POSITION, createFakeLocation } from '../../../../../dev/testing/services/location';
import { findDistrictNearMe, POSITION_TIMEOUT_MS } from './nearMe';

const loadGeometry = createFileGeometryLoader();

afterEach(() => vi.useRealTimers());

test('a granted permission gives the district', async () => {
  expect(await findDistrictNearMe(createFakeLocation(), loadGeometry)).toMatchObject({
    match: { kind: 'inside', districtId: '1783' },
  });
});

test('with location services off, permission is not requested', async () => {
  const location = Object.assign(createFakeLocation(), { isServiceEnabled: false });
  await findDistrictNearMe(location, loadGeometry);
  expect(location.permissionRequestCount).toBe(0);
});

test('a failed reading is unavailable', async () => {
  const location = {
    ...createFakeLocation(),
    readPosition: () => Promise.reject(new Error('kCLErrorLocationUnknown')),
  };
  expect(await findDistrictNearMe(location, loadGeometry)).toEqual({ failure: 'unavailable' });
});

test('time spent in the permission dialog does not count towards the timeout', async () => {
  vi.useFakeTimers();
  const requestPermission = () =>
    new Promise<'granted'>((resolve) => setTimeout(resolve, 2 * POSITION_TIMEOUT_MS, 'granted'));
  const result = findDistrictNearMe({ ...createFakeLocation(), requestPermission }, loadGeometry);
  await vi.advanceTimersByTimeAsync(2 * POSITION_TIMEOUT_MS);
  expect(await result).toMatchObject({ position: BUYUKORHAN_POSITION });
});

test.each([
  [9_999, { position: BUYUKORHAN_POSITION }],
  [10_001, { failure: 'unavailable' }],
])('a position that arrives after %d ms gives %o', async (delayMs, expectedResult) => {
  vi.useFakeTimers();
  const location = createFakeLocation();
  location.position = new Promise((resolve) => setTimeout(resolve, delayMs, BUYUKORHAN_POSITION));
  const result = findDistrictNearMe(location, loadGeometry);
  await vi.advanceTimersByTimeAsync(delayMs);
  expect(await result).toMatchObject(expectedResult);
});
