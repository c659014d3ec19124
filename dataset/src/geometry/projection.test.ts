import { computeHaversineKm, projectCoordinates, unprojectPoint } from './projection';

const ankara = { latitude: 39.9334, longitude: 32.8597 };
const istanbul = { latitude: 41.0082, longitude: 28.9784 };

test('unprojecting restores the coordinates', () => {
  expect(unprojectPoint(projectCoordinates(ankara))).toEqual({
    latitude: expect.closeTo(ankara.latitude, 9),
    longitude: expect.closeTo(ankara.longitude, 9),
  });
});

test('y grows to the south', () => {
  expect(projectCoordinates(ankara).y).toBeGreaterThan(projectCoordinates(istanbul).y);
});

test('a quarter of the equator is 10,008 km', () => {
  expect(computeHaversineKm({ latitude: 0, longitude: 0 }, { latitude: 0, longitude: 90 })).toBeCloseTo(10_007.6, 1);
});
