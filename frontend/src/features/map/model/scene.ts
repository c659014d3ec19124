/** Decides what is drawn and in which colour. Both renderers draw the result. */
import type { Shape } from '@salname/dataset/geometry/assets';
import type { UnitType } from '@salname/dataset/records/units';

import type { Unit } from '@/database/units';

import { getLayerColor, type Layer } from './layers';
import type { MapColors } from './mapColors';
import type { VisibleShapes } from './visibleShapes';

/** Shapes that share a stroke. */
export interface ShapeGroup {
  name: string;
  stroke: string;
  /** In screen points. */
  strokeWidth: number;
  items: { shape: Shape; fill: string }[];
}

export interface SceneInput extends VisibleShapes {
  units: Map<string, Unit>;
  layer: Layer;
  /** The unit type that the layer and its legend describe. */
  level: UnitType;
  selection: { shape: Shape; province: Shape } | null;
  colors: MapColors;
}

export const NO_FILL = 'transparent';

function createGroup(name: string, shapes: Shape[], fill: string, stroke: string, strokeWidth: number): ShapeGroup {
  return { name, stroke, strokeWidth, items: shapes.map((shape) => ({ shape, fill })) };
}

/** Units of the other level are muted, and on the boundaries layer so are districts of unselected provinces. */
function partitionShapes(input: SceneInput): { activeShapes: Shape[]; mutedShapes: Shape[] } {
  const { wholeProvinces, dividedProvinces, layer, level, selection } = input;
  if (level === 'province') return { activeShapes: wholeProvinces, mutedShapes: [] };

  const activeShapes: Shape[] = [];
  const mutedShapes = [...wholeProvinces];
  for (const { province, districts } of dividedProvinces) {
    const isMuted = layer === 'boundaries' && selection !== null && selection.province.id !== province.id;
    (isMuted ? mutedShapes : activeShapes).push(...districts);
  }
  return { activeShapes, mutedShapes };
}

export function buildAreaGroups(input: SceneInput): ShapeGroup[] {
  const { units, layer, level, colors } = input;
  const { activeShapes, mutedShapes } = partitionShapes(input);
  const { fill, stroke } = colors[level];
  const items = activeShapes.map((shape) => ({
    shape,
    fill: layer === 'boundaries' ? fill : getLayerColor(units.get(shape.id), layer, colors),
  }));
  return [
    createGroup('muted', mutedShapes, colors.muted.fill, colors.muted.stroke, 0.8),
    { name: level, stroke, strokeWidth: level === 'province' ? 0.7 : 1, items },
  ];
}

/** Drawn above the areas, with the selection last. */
export function buildOutlineGroups({ dividedProvinces, layer, selection, colors }: SceneInput): ShapeGroup[] {
  const provinces = dividedProvinces.map(({ province }) => province);
  const groups = [createGroup('borders', provinces, NO_FILL, colors.provinceBorder, 1.1)];
  if (!selection) return groups;

  groups.push(createGroup('focus', [selection.province], NO_FILL, colors.focusBorder, 1.6));
  if (selection.shape === selection.province) return groups;

  // On a thematic layer the fill is the data, so an outline with a contrasting casing marks the selection.
  const isThematic = layer !== 'boundaries';
  if (isThematic) groups.push(createGroup('casing', [selection.shape], NO_FILL, colors.halo, 6));
  const fill = isThematic ? NO_FILL : colors.selection.fill;
  return [...groups, createGroup('selection', [selection.shape], fill, colors.selection.stroke, 2.2)];
}
