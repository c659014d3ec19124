import type { Region } from './assets';
import { decodeRings } from './path';
import type { Point } from './projection';

interface Edge {
  start: Point;
  end: Point;
}

const BAND_COUNT = 32;
const edgeBandCache = new WeakMap<Region, Edge[][]>();

function listEdges(region: Region): Edge[] {
  return decodeRings(region.path).flatMap((ring) =>
    ring.map((start, index) => ({ start, end: ring[(index + 1) % ring.length]! })),
  );
}

function getBandIndex({ bounds }: Region, y: number): number {
  return Math.floor(((y - bounds.top) / (bounds.bottom - bounds.top)) * BAND_COUNT);
}

/** Groups edges into horizontal bands, so that a ray is tested only against the edges at its height. */
function buildEdgeBands(region: Region): Edge[][] {
  const bands: Edge[][] = [];
  for (const edge of listEdges(region)) {
    const firstIndex = getBandIndex(region, Math.min(edge.start.y, edge.end.y));
    const lastIndex = getBandIndex(region, Math.max(edge.start.y, edge.end.y));
    for (let index = firstIndex; index <= lastIndex; index++) (bands[index] ??= []).push(edge);
  }
  edgeBandCache.set(region, bands);
  return bands;
}

/** Ray casting with the even-odd rule, which covers holes and islands alike. */
function isPointInRegion({ x, y }: Point, region: Region): boolean {
  const bands = edgeBandCache.get(region) ?? buildEdgeBands(region);
  let isInside = false;
  for (const { start, end } of bands[getBandIndex(region, y)] ?? []) {
    if (start.y > y === end.y > y) continue;
    if (x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y)) isInside = !isInside;
  }
  return isInside;
}

export function filterRegionsByBounds<Item extends Region>({ x, y }: Point, regions: Item[]): Item[] {
  return regions.filter(({ bounds }) => x >= bounds.left && x <= bounds.right && y >= bounds.top && y <= bounds.bottom);
}

export function findRegionAtPoint<Item extends Region>(point: Point, regions: Item[]): Item | undefined {
  return filterRegionsByBounds(point, regions).find((region) => isPointInRegion(point, region));
}

function computeDistanceToEdge({ x, y }: Point, { start, end }: Edge): number {
  const width = end.x - start.x;
  const height = end.y - start.y;
  const projection = ((x - start.x) * width + (y - start.y) * height) / (width ** 2 + height ** 2 || 1);
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(start.x + fraction * width - x, start.y + fraction * height - y);
}

/** In map units. */
export function computeDistanceToBoundary(point: Point, region: Region): number {
  return listEdges(region).reduce((minimum, edge) => Math.min(minimum, computeDistanceToEdge(point, edge)), Infinity);
}
