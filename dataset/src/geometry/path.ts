import type { Point } from './projection';

/** The vertices of a closed ring. The first is not repeated at the end. */
export type Ring = Point[];

/** An outer ring, then its holes. */
export type Polygon = Ring[];

/** Twice the signed area; positive for a ring that runs clockwise on screen. */
function computeWinding(ring: Ring): number {
  return ring.reduce((sum, { x, y }, index) => {
    const next = ring[(index + 1) % ring.length]!;
    return sum + x * next.y - next.x * y;
  }, 0);
}

function encodeRing(ring: Ring): string {
  const [start, ...steps] = ring.map(({ x, y }, index) => {
    const previous = ring[index - 1] ?? { x: 0, y: 0 };
    return `${x - previous.x},${y - previous.y}`;
  });
  return `M${start}l${steps.join(',')}z`;
}

/**
 * Encodes polygons as SVG path data with integer coordinates, such as `M10,20l5,0,0,5z`. Outer rings run
 * clockwise and holes counter-clockwise. A ring that rounds to no area is dropped.
 */
export function encodePath(polygons: Polygon[]): string {
  return polygons
    .flatMap((polygon) =>
      polygon.map((ring, ringIndex) => {
        const roundedRing = ring.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
        const winding = computeWinding(roundedRing);
        if (winding === 0) return '';
        const isOuterRing = ringIndex === 0;
        return encodeRing(winding > 0 === isOuterRing ? roundedRing : roundedRing.reverse());
      }),
    )
    .join('');
}

/** Decodes the output of `encodePath`. */
export function decodeRings(path: string): Ring[] {
  return path
    .split('M')
    .slice(1)
    .map((ringData) => {
      const numbers = JSON.parse(`[${ringData.slice(0, -1).replace('l', ',')}]`) as number[];
      const ring: Ring = [];
      for (let index = 0, x = 0, y = 0; index < numbers.length; index += 2) {
        x += numbers[index]!;
        y += numbers[index + 1]!;
        ring.push({ x, y });
      }
      return ring;
    });
}

export function decodePolygons(path: string): Polygon[] {
  const polygons: Polygon[] = [];
  for (const ring of decodeRings(path)) {
    if (computeWinding(ring) > 0) polygons.push([ring]);
    else polygons.at(-1)?.push(ring);
  }
  return polygons;
}

export function countVertices(shapes: { path: string }[]): number {
  return shapes.flatMap(({ path }) => decodeRings(path)).reduce((sum, ring) => sum + ring.length, 0);
}
