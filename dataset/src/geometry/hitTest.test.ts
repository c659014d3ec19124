import { computeDistanceToBoundary, findRegionAtPoint } from './hitTest';

// A square with a square hole, and an island to its east.
const region = {
  path: 'M0,0l90,0,0,90,-90,0z' + 'M30,30l0,30,30,0,0,-30z' + 'M120,0l10,0,0,10,-10,0z',
  bounds: { left: 0, top: 0, right: 130, bottom: 90 },
};

test.each([
  ['on the mainland', { x: 10, y: 45 }],
  ['on an island', { x: 125, y: 5 }],
  ['level with a vertex', { x: 10, y: 30 }],
])('a point %s is inside', (_description, point) => {
  expect(findRegionAtPoint(point, [region])).toBe(region);
});

test.each([
  ['in a hole', { x: 45, y: 45 }],
  ['between the mainland and an island', { x: 100, y: 5 }],
  ['beyond the bounds', { x: -1, y: 5 }],
])('a point %s is outside', (_description, point) => {
  expect(findRegionAtPoint(point, [region])).toBeUndefined();
});

test('the distance to the boundary counts the edge of a hole', () => {
  expect(computeDistanceToBoundary({ x: 26, y: 45 }, region)).toBe(4);
});
