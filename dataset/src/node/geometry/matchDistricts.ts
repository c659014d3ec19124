import type { Region } from '../../geometry/assets';
import { expandBounds, isPointInBounds } from '../../geometry/bounds';
import { findRegionAtPoint } from '../../geometry/hitTest';
import { type Point, projectCoordinates, UNITS_PER_DEGREE } from '../../geometry/projection';
import type { District, Province } from '../../records/units';
import { normalizeSearchText } from '../../text/normalize';
import { type AreaFeature, createRegion, projectFeature } from './features';

export interface UnitProperties {
  id: string;
  provinceId: string;
}

export interface Units {
  provinces: Pick<Province, 'id' | 'name'>[];
  districts: Pick<
    District,
    'id' | 'provinceId' | 'name' | 'aliases' | 'isCentral' | 'seatLatitude' | 'seatLongitude'
  >[];
}

interface Target extends UnitProperties {
  names: string[];
  seat: Point;
}

interface Candidate extends Region {
  feature: AreaFeature;
  ids: string[];
  names: string[];
}

/** A seat can lie outside a coarse polygon, but a distant one means another source's id or a namesake. */
const SEAT_TOLERANCE = 0.25 * UNITS_PER_DEGREE;

const isSeatNearby = ({ seat }: Target, { bounds }: Candidate): boolean =>
  isPointInBounds(seat, expandBounds(bounds, SEAT_TOLERANCE));
const isSeatInside = ({ seat }: Target, candidate: Candidate): boolean => !!findRegionAtPoint(seat, [candidate]);
const hasSameName = ({ names }: Target, candidate: Candidate): boolean =>
  names.some((name) => candidate.names.includes(name));

/** Strongest evidence first. Each rule sees only what the earlier ones left unmatched. */
const MATCH_RULES: ((target: Target, candidate: Candidate) => boolean)[] = [
  (target, candidate) => candidate.ids.includes(target.id) && isSeatNearby(target, candidate),
  (target, candidate) => hasSameName(target, candidate) && isSeatInside(target, candidate),
  (target, candidate) => hasSameName(target, candidate) && isSeatNearby(target, candidate),
  isSeatInside,
];

export function createNameKey(name: string): string {
  return normalizeSearchText(name).replaceAll(' ', '');
}

function listTargets({ provinces, districts }: Units): Target[] {
  return districts.map(({ id, provinceId, name, aliases, isCentral, seatLatitude, seatLongitude }) => {
    const provinceName = provinces.find((province) => province.id === provinceId)?.name ?? '';
    const names = [name, ...aliases, ...(isCentral ? [provinceName, `${provinceName} ${name}`] : [])];
    const seat = projectCoordinates({ latitude: seatLatitude, longitude: seatLongitude });
    return { id, provinceId, names: names.map(createNameKey), seat };
  });
}

function createCandidate(feature: AreaFeature): Candidate {
  // Sources name the property differently: `name` in OpenStreetMap, `shapeName` in geoBoundaries.
  const nameEntries = Object.entries(feature.properties ?? {}).filter(([key]) => /name/i.test(key));
  return {
    ...createRegion(feature),
    feature,
    ids: [feature.id, feature.properties?.id].map(String),
    names: nameEntries.map(([, name]) => createNameKey(String(name))),
  };
}

/** Assigns `features`, in degrees, to districts. The returned features are in map units. */
export function matchDistricts(
  features: AreaFeature[],
  units: Units,
): { matchedFeatures: AreaFeature<UnitProperties>[]; unmatchedIds: string[] } {
  const targets = new Set(listTargets(units));
  const candidates = new Set(features.map(projectFeature).map(createCandidate));
  const matchedFeatures: AreaFeature<UnitProperties>[] = [];

  for (const isMatch of MATCH_RULES) {
    for (const target of targets) {
      for (const candidate of candidates) {
        if (!isMatch(target, candidate)) continue;
        const { id, provinceId } = target;
        matchedFeatures.push({ type: 'Feature', geometry: candidate.feature.geometry, properties: { id, provinceId } });
        candidates.delete(candidate);
        targets.delete(target);
      }
    }
  }
  return { matchedFeatures, unmatchedIds: [...targets].map(({ id }) => id) };
}
