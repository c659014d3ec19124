import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';

import { createFileGeometryLoader } from '../../../dev/testing/geometry';
import { createAreaFeature } from '../node/geometry/features';
import type { GeometryLoader } from './assets';
import { findContainingDistrict, locateDistrict } from './locate';
import { decodePolygons } from './path';
import { unprojectPoint } from './projection';

const loadGeometry = createFileGeometryLoader();
const BUYUKORHAN = { latitude: 39.771, longitude: 28.886 };

function createLoader({ isSchematic }: { isSchematic: boolean }) {
  return (async (name) =>
    name === 'country' ? { ...(await loadGeometry('country')), isSchematic } : loadGeometry(name)) as GeometryLoader;
}

test('an accurate position is inside its district', async () => {
  const match = await locateDistrict({ ...BUYUKORHAN, accuracyMetres: 20 }, createLoader({ isSchematic: false }));
  expect(match).toEqual({ kind: 'inside', districtId: '1783', isApproximate: false });
});

test('an accuracy radius that reaches the boundary makes the match approximate', async () => {
  const match = await locateDistrict({ ...BUYUKORHAN, accuracyMetres: 15_000 }, createLoader({ isSchematic: false }));
  expect(match).toEqual({ kind: 'inside', districtId: '1783', isApproximate: true });
});

test('schematic boundaries make the match approximate', async () => {
  const match = await locateDistrict({ ...BUYUKORHAN, accuracyMetres: 20 }, createLoader({ isSchematic: true }));
  expect(match).toMatchObject({ isApproximate: true });
});

test('a point in the Sea of Marmara gives the closest centroid, Marmaraereğlisi', async () => {
  const match = await locateDistrict({ latitude: 40.85, longitude: 27.95, accuracyMetres: 20 }, loadGeometry);
  expect(match).toEqual({ kind: 'nearest', districtId: '1825', distanceKm: expect.closeTo(19, -1) });
});

test('a point in Berlin gives a district of Edirne, about 1,550 km away', async () => {
  const match = await locateDistrict({ latitude: 52.52, longitude: 13.405, accuracyMetres: 20 }, loadGeometry);
  expect((await loadGeometry('summaries'))[match.districtId].provinceId).toBe('22');
  expect(match).toMatchObject({ kind: 'nearest', distanceKm: expect.closeTo(1550, -2) });
});

test('a lookup loads only the provinces around the position', async () => {
  const loadSpy = vi.fn(loadGeometry);
  await findContainingDistrict(BUYUKORHAN, loadSpy as GeometryLoader);
  expect(loadSpy.mock.calls.length).toBeLessThanOrEqual(4);
});

test('the containing district agrees with Turf on 10,000 points', async () => {
  const { provinces, bounds } = await loadGeometry('country');
  const districts = (await Promise.all(provinces.map(({ lookupAssetName }) => loadGeometry(lookupAssetName)))).flatMap(
    (asset) => asset.districts,
  );
  const features = districts.map(({ id, path, bounds: { left, top, right, bottom } }) => ({
    ...createAreaFeature(decodePolygons(path), { id }),
    bbox: [left, top, right, bottom] as [number, number, number, number],
  }));
  // The fractions keep a point off the integer grid, where it could lie exactly on a border.
  const point = fc.record({
    x: fc.integer({ min: bounds.left, max: bounds.right }).map((x) => x + 0.3183),
    y: fc.integer({ min: bounds.top, max: bounds.bottom }).map((y) => y + 0.7071),
  });

  await fc.assert(
    fc.asyncProperty(fc.noBias(point), async ({ x, y }) => {
      const expectedId = features.find((feature) => booleanPointInPolygon([x, y], feature))?.properties.id;
      expect((await findContainingDistrict(unprojectPoint({ x, y }), loadGeometry))?.id).toBe(expectedId);
    }),
    { seed: 1, numRuns: 10_000 },
  );
});
