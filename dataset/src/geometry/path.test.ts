import fc from 'fast-check';

import { decodePolygons, decodeRings, encodePath, type Ring } from './path';

function createSquare(left: number, top: number, size: number): Ring {
  return [
    { x: left, y: top },
    { x: left + size, y: top },
    { x: left + size, y: top + size },
    { x: left, y: top + size },
  ];
}

test('a ring is encoded as SVG path data with relative steps', () => {
  expect(encodePath([[createSquare(10, -20, 5)]])).toBe('M10,-20l5,0,0,5,-5,0z');
});

test('decoding restores the vertices of any ring', () => {
  const coordinate = fc.integer({ min: -300_000, max: 300_000 });
  fc.assert(
    fc.property(coordinate, coordinate, fc.integer({ min: 1, max: 9999 }), (left, top, size) => {
      const ring = createSquare(left, top, size);
      expect(decodeRings(encodePath([[ring]]))).toEqual([ring]);
    }),
    { seed: 1 },
  );
});

test('a hole stays with its outer ring, whatever the winding of the input', () => {
  const path = encodePath([[createSquare(0, 0, 9).reverse(), createSquare(3, 3, 3)], [createSquare(20, 0, 2)]]);
  expect(decodePolygons(path).map((rings) => rings.length)).toEqual([2, 1]);
});

test('a ring that rounds to no area is dropped', () => {
  expect(encodePath([[createSquare(0, 0, 0.2)]])).toBe('');
});
