import type { Bounds } from '@salname/dataset/geometry/bounds';

export function formatViewBox({ left, top, right, bottom }: Bounds): string {
  return `${left} ${top} ${right - left} ${bottom - top}`;
}
