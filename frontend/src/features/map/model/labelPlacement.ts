import { type Bounds, doBoundsIntersect, expandBounds } from '@salname/dataset/geometry/bounds';
import type { Point } from '@salname/dataset/geometry/projection';

import { type Camera, clampValue, convertToMap, convertToScreen, type Size, type Viewport } from './camera';

export interface LabelCandidate {
  id: string;
  text: string;
  point: Point;
  color: string;
  haloColor: string;
  fontSize: number;
  letterSpacing: number;
  /** The size of what is labelled, in map units. */
  featureSize: Size;
  /** Other labels are left out when they are much wider than their feature. */
  isRequired: boolean;
}

export type Label = LabelCandidate & Size;

const MAX_LABEL_COUNT = 100;
const MIN_FEATURE_TO_LABEL_RATIO = 0.52;
const LINE_HEIGHT_EM = 1.4;
const HALO_MARGIN = 2;
const LABEL_GAP = 2;
const USER_DOT_BOX = { width: 16, height: 16 };
/** The vertical positions that a label tries, in label heights from its point. */
const SHIFTS = [0, -0.5, 0.5, -1, 1];

/** Upper bounds of the advance widths of Plus Jakarta Sans Bold, in em. */
function getCharacterWidthEm(character: string): number {
  if ('iıîljIİ. '.includes(character)) return 0.32;
  if ('ftr'.includes(character)) return 0.44;
  if ('mwMW'.includes(character)) return 1;
  if ('CÇGĞOÖQ'.includes(character)) return 0.89;
  return character === character.toLowerCase() ? 0.67 : 0.76;
}

function measureLabel({ text, fontSize, letterSpacing }: LabelCandidate): Size {
  let width = 2 * HALO_MARGIN;
  for (const character of text) width += getCharacterWidthEm(character) * fontSize + letterSpacing;
  return { width: Math.ceil(width), height: Math.ceil(fontSize * LINE_HEIGHT_EM) };
}

export function getLabelBox(center: Point, { width, height }: Size): Bounds {
  return {
    left: center.x - width / 2,
    top: center.y - height / 2,
    right: center.x + width / 2,
    bottom: center.y + height / 2,
  };
}

/** A label stays on screen, and shifts only within the middle half of its feature. */
function listLabelCenters(candidate: LabelCandidate, size: Size, camera: Camera, viewport: Viewport): Point[] {
  const { featureSize, isRequired, point } = candidate;
  const anchor = convertToScreen(point, camera, viewport);
  if (anchor.x < 0 || anchor.x > viewport.width) return [];
  if (!isRequired && featureSize.width / camera.resolution < size.width * MIN_FEATURE_TO_LABEL_RATIO) return [];

  const x = clampValue(anchor.x, size.width / 2, viewport.width - size.width / 2);
  const maxShift = isRequired ? Infinity : featureSize.height / camera.resolution / 4;
  return SHIFTS.map((shift) => shift * size.height)
    .filter((shift) => Math.abs(shift) <= maxShift)
    .map((shift) => ({ x, y: anchor.y + shift }));
}

/** Places `candidates` in order. One that would cover a label or `userPoint`, or lie under the controls, is left out. */
export function placeLabels(
  candidates: LabelCandidate[],
  camera: Camera,
  viewport: Viewport,
  userPoint: Point | null = null,
): Label[] {
  const labels: Label[] = [];
  const occupiedBoxes = userPoint ? [getLabelBox(convertToScreen(userPoint, camera, viewport), USER_DOT_BOX)] : [];
  const isBoxFree = (box: Bounds): boolean =>
    box.top >= viewport.topInset &&
    box.bottom <= viewport.height - viewport.bottomInset &&
    !occupiedBoxes.some((occupiedBox) => doBoundsIntersect(box, occupiedBox));

  for (const candidate of candidates) {
    if (labels.length === MAX_LABEL_COUNT) break;
    const size = measureLabel(candidate);
    const center = listLabelCenters(candidate, size, camera, viewport).find((point) =>
      isBoxFree(getLabelBox(point, size)),
    );
    if (!center) continue;
    occupiedBoxes.push(expandBounds(getLabelBox(center, size), LABEL_GAP));
    labels.push({ ...candidate, ...size, point: convertToMap(center, camera, viewport) });
  }
  return labels;
}
