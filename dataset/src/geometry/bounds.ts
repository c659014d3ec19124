import type { Point } from './projection';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function computeBounds(points: Point[]): Bounds {
  return mergeBounds(points.map(({ x, y }) => ({ left: x, top: y, right: x, bottom: y })));
}

export function mergeBounds(boundsList: Bounds[]): Bounds {
  const merged = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of boundsList) {
    merged.left = Math.min(merged.left, left);
    merged.top = Math.min(merged.top, top);
    merged.right = Math.max(merged.right, right);
    merged.bottom = Math.max(merged.bottom, bottom);
  }
  return merged;
}

export function expandBounds({ left, top, right, bottom }: Bounds, margin: number): Bounds {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function getBoundsCenter({ left, top, right, bottom }: Bounds): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function getLongestSide({ left, top, right, bottom }: Bounds): number {
  return Math.max(right - left, bottom - top);
}

export function isPointInBounds({ x, y }: Point, bounds: Bounds): boolean {
  return x >= bounds.left && x <= bounds.right && y >= bounds.top && y <= bounds.bottom;
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}
