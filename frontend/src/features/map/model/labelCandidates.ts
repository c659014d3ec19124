import type { Shape } from '@salname/dataset/geometry/assets';
import { projectCoordinates, UNITS_PER_DEGREE } from '@salname/dataset/geometry/projection';
import { toTurkishUpperCase } from '@salname/dataset/text/turkishCase';

import type { Formatter } from '@/lib/formatter';
import { translators } from '@/lib/i18n';

import type { LabelCandidate } from './labelPlacement';
import type { SceneInput } from './scene';

const FONT_SIZE = 11;
const MAX_FONT_SCALE = 1.5;
const CAPTION_LETTER_SPACING = 1;

const SEAS = [
  { name: 'black', latitude: 43.1, longitude: 34.4, widthDegrees: 9 },
  { name: 'mediterranean', latitude: 34.2, longitude: 29.6, widthDegrees: 7 },
  { name: 'aegean', latitude: 38.95, longitude: 25.2, widthDegrees: 1 },
  { name: 'marmara', latitude: 40.76, longitude: 28.25, widthDegrees: 0.9 },
] as const;

/** Lists labels by priority: the selection, its province's districts, then the rest by population. */
export function listLabelCandidates(input: SceneInput, formatter: Formatter, fontScale: number): LabelCandidate[] {
  const { wholeProvinces, dividedProvinces, units, layer, level, selection, colors } = input;
  const fontSize = FONT_SIZE * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);

  function createCandidates(shapes: Shape[], style: 'primary' | 'secondary' | 'caption'): LabelCandidate[] {
    return shapes
      .flatMap((shape) => {
        const unit = units.get(shape.id);
        return unit ? [{ shape, unit }] : [];
      })
      .sort((first, second) => second.unit.population - first.unit.population)
      .map(({ shape: { id, labelPoint, bounds }, unit }) => ({
        id,
        text: style === 'caption' ? toTurkishUpperCase(unit.name) : formatter.formatUnitName(unit),
        point: labelPoint,
        color: style === 'primary' ? colors.label : colors.contextLabel,
        haloColor: colors.halo,
        fontSize,
        letterSpacing: style === 'caption' ? CAPTION_LETTER_SPACING : 0,
        featureSize: { width: bounds.right - bounds.left, height: bounds.bottom - bounds.top },
        isRequired: id === selection?.shape.id,
      }));
  }

  const seaLabels = SEAS.map(({ name, widthDegrees, ...coordinates }) => ({
    id: name,
    text: translators[formatter.language].t(`map:seas.${name}`),
    point: projectCoordinates(coordinates),
    color: colors.seaLabel,
    haloColor: 'none',
    fontSize,
    letterSpacing: CAPTION_LETTER_SPACING,
    featureSize: { width: widthDegrees * UNITS_PER_DEGREE, height: 0 },
    isRequired: false,
  }));
  if (level === 'province') return [...createCandidates(wholeProvinces, 'primary'), ...seaLabels];

  const focusDistricts =
    dividedProvinces.find(({ province }) => province.id === selection?.province.id)?.districts ?? [];
  const otherProvinces = dividedProvinces.filter(({ districts }) => districts !== focusDistricts);
  const provinceShapes = [...wholeProvinces, ...otherProvinces.map(({ province }) => province)];
  const otherDistricts = otherProvinces.flatMap(({ districts }) => districts);
  return [
    ...createCandidates(focusDistricts, 'primary').sort(
      (first, second) => Number(second.isRequired) - Number(first.isRequired),
    ),
    ...createCandidates(provinceShapes, 'caption'),
    ...createCandidates(otherDistricts, selection && layer === 'boundaries' ? 'secondary' : 'primary'),
    ...seaLabels,
  ];
}
