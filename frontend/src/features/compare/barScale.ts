import { scaleLinear } from 'd3-scale';

import type { Figure } from '@/lib/unitFigures';

/** Positions along the track, in percent. `end` is below `start` for a negative value. */
export interface BarExtent {
  start: number;
  end: number;
}

/** Bars start at zero. A development rank is reversed, so that the longest bar is rank 1. */
export function createBarScale(figure: Figure, values: (number | null)[]): (value: number | null) => BarExtent {
  const numbers = values.filter((value) => value !== null);
  const maximum = Math.max(0, ...numbers);
  const baseline = figure === 'development' ? maximum + 1 : 0;
  const domain = figure === 'development' ? [baseline, 1] : [Math.min(0, ...numbers), maximum];
  const scale = scaleLinear(domain, [0, 100]);
  return (value) => ({ start: scale(baseline), end: scale(value ?? baseline) });
}
