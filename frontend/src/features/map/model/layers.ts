import type { UnitType } from '@salname/dataset/records/units';

import type { Unit } from '@/database/units';
import { getFigure } from '@/lib/unitFigures';

import type { MapColors } from './mapColors';

export const LAYERS = ['boundaries', 'population', 'density', 'change', 'development'] as const;
export type Layer = (typeof LAYERS)[number];
export type ThematicLayer = Exclude<Layer, 'boundaries'>;

const DEVELOPMENT_LEVEL_BREAKS = [2, 3, 4, 5, 6];

/** The value at which each class after the first starts. Fixed, so that a colour means the same after a sync. */
export const CLASS_BREAKS: Record<ThematicLayer, Record<UnitType, number[]>> = {
  population: { province: [250_000, 500_000, 1_000_000, 2_000_000], district: [10_000, 25_000, 100_000, 250_000] },
  density: { province: [40, 60, 90, 150], district: [25, 75, 500, 10_000] },
  change: { province: [-10, 0, 10, 20, 35], district: [-10, 0, 5, 10, 20] },
  development: { province: DEVELOPMENT_LEVEL_BREAKS, district: DEVELOPMENT_LEVEL_BREAKS },
};

export function getLayerValue(unit: Unit, layer: ThematicLayer): number | null {
  return layer === 'development' ? unit.developmentLevel : getFigure(unit, layer);
}

export function getLayerColor(unit: Unit | undefined, layer: ThematicLayer, colors: MapColors): string {
  const value = unit ? getLayerValue(unit, layer) : null;
  if (!unit || value === null) return colors.noData;
  const classIndex = CLASS_BREAKS[layer][unit.type].filter((classStart) => value >= classStart).length;
  return colors.ramps[layer][classIndex]!;
}
