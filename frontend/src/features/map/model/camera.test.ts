import { getLongestSide } from '@salname/dataset/geometry/bounds';
import { loadUnitGeometry } from '@salname/dataset/geometry/unitGeometry';
import fc from 'fast-check';

import { createFileGeometryLoader } from '../../../../../dev/testing/geometry';
import { convertToMap, convertToScreen, fitCamera, getResolution, getZoom, panCamera, zoomCamera } from './camera';
import { frameUnit, getCameraLimits, revealPoint } from './framing';

const loadGeometry = createFileGeometryLoader();
const country = await loadGeometry('country');
const viewport = { width: 390, height: 844, topInset: 110, bottomInset: 330 };
const limits = getCameraLimits(country.bounds, viewport);
const camera = { x: 80_000, y: 50_000, resolution: getResolution(8) };

test('zoom 8 shows 2.14 degrees of longitude on a phone', () => {
  expect(getZoom({ x: 0, y: 0, resolution: 21_423 / 390 })).toBeCloseTo(8, 2);
});

test('zooming keeps the position under the fingers where it is', () => {
  const focalPoint = fc.record({ x: fc.integer({ min: 0, max: 390 }), y: fc.integer({ min: 0, max: 844 }) });
  fc.assert(
    fc.property(focalPoint, fc.double({ min: 0.5, max: 50, noNaN: true }), (point, scale) => {
      const anchor = convertToMap(point, camera, viewport);
      const screenPoint = convertToScreen(anchor, zoomCamera(camera, scale, anchor, limits), viewport);
      expect(screenPoint).toEqual({ x: expect.closeTo(point.x), y: expect.closeTo(point.y) });
    }),
    { seed: 1 },
  );
});

test('zooming in stops at level 13', () => {
  expect(getZoom(zoomCamera(camera, 1e6, camera, limits))).toBeCloseTo(13);
});

test('panning stops near the border', () => {
  expect(panCamera(camera, { x: 1e6, y: 0 }, limits).x).toBe(limits.centerBounds.left);
});

test('fitted bounds lie clear of the controls', () => {
  const fittedCamera = fitCamera({ left: 0, top: 0, right: 100, bottom: 1000 }, viewport);
  expect([0, 1000].map((y) => convertToScreen({ x: 0, y }, fittedCamera, viewport).y)).toEqual([
    expect.closeTo(122),
    expect.closeTo(502),
  ]);
});

test('every district is framed large enough to tap', async () => {
  const districtIds = Object.keys(await loadGeometry('summaries')).filter((id) => id.length === 4);
  for (const id of districtIds) {
    const { shape, province } = (await loadUnitGeometry(id, loadGeometry))!;
    expect(getLongestSide(shape.bounds) / frameUnit(shape, province, viewport).resolution).toBeGreaterThanOrEqual(44);
  }
});

test('a point under the card is brought above it', () => {
  const point = convertToMap({ x: 100, y: 700 }, camera, viewport);
  expect(convertToScreen(point, revealPoint(point, camera, viewport), viewport).y).toBeLessThan(844 - 330);
});

test('a point in the free area leaves the camera where it is', () => {
  expect(revealPoint(camera, camera, viewport)).toEqual(camera);
});
