import type { GeometryLoader, Shape } from './assets';
import { computeDistanceToBoundary, filterRegionsByBounds, findRegionAtPoint } from './hitTest';
import { computeHaversineKm, type Coordinates, getMetresPerUnit, projectCoordinates } from './projection';

export interface Position extends Coordinates {
  /** The radius of uncertainty, or null when the device reports none. */
  accuracyMetres: number | null;
}

export type DistrictMatch =
  | { kind: 'inside'; districtId: string; isApproximate: boolean }
  | { kind: 'nearest'; districtId: string; distanceKm: number };

/** Loads only the provinces whose bounds contain `coordinates`. */
export async function findContainingDistrict(
  coordinates: Coordinates,
  loadGeometry: GeometryLoader,
): Promise<Shape | undefined> {
  const point = projectCoordinates(coordinates);
  const { provinces } = await loadGeometry('country');
  for (const province of filterRegionsByBounds(point, provinces)) {
    const { districts } = await loadGeometry(province.lookupAssetName);
    const district = findRegionAtPoint(point, districts);
    if (district) return district;
  }
  return undefined;
}

async function findNearestDistrict(coordinates: Coordinates, loadGeometry: GeometryLoader): Promise<DistrictMatch> {
  const nearest = Object.entries(await loadGeometry('summaries'))
    .filter(([id, { provinceId }]) => id !== provinceId)
    .map(([districtId, { centroid }]) => ({ districtId, distanceKm: computeHaversineKm(coordinates, centroid) }))
    .reduce((first, second) => (second.distanceKm < first.distanceKm ? second : first));
  return { kind: 'nearest', ...nearest };
}

/** Finds the district that contains `position`, or else the one with the closest centroid. */
export async function locateDistrict(position: Position, loadGeometry: GeometryLoader): Promise<DistrictMatch> {
  const district = await findContainingDistrict(position, loadGeometry);
  if (!district) return findNearestDistrict(position, loadGeometry);

  const { isSchematic } = await loadGeometry('country');
  const boundaryDistanceMetres =
    computeDistanceToBoundary(projectCoordinates(position), district) * getMetresPerUnit(position.latitude);
  const isApproximate = isSchematic || (position.accuracyMetres ?? 0) > boundaryDistanceMetres;
  return { kind: 'inside', districtId: district.id, isApproximate };
}
