import {
  type GeometryAssets,
  type ProvinceShape,
  type Shape,
  type UnitSummary,
  VERTEX_BUDGETS,
} from '../../geometry/assets';
import { mergeBounds } from '../../geometry/bounds';
import { countVertices } from '../../geometry/path';
import { unprojectPoint } from '../../geometry/projection';
import { type AreaFeature, createRegion, findNeighbourIndexes, runMapshaper } from './features';
import type { UnitProperties } from './matchDistricts';
import { simplifyToBudget } from './simplify';
import { buildThumbnails } from './thumbnails';

type UnitFeature = AreaFeature<UnitProperties & Record<'labelX' | 'labelY' | 'centroidX' | 'centroidY', number>>;

const MEASURE_COMMAND = `-each 'labelX = this.innerX, labelY = this.innerY, centroidX = this.centroidX, centroidY = this.centroidY'`;

function mergeIntoDistricts(features: AreaFeature<UnitProperties>[]): Promise<UnitFeature[]> {
  return runMapshaper(features, `-dissolve id copy-fields=provinceId ${MEASURE_COMMAND}`);
}

function mergeIntoProvinces(districts: UnitFeature[]): Promise<UnitFeature[]> {
  return runMapshaper(districts, `-dissolve provinceId -each 'id = provinceId' -sort id ${MEASURE_COMMAND}`);
}

function createShape(feature: UnitFeature): Shape {
  const { id, labelX, labelY } = feature.properties;
  return { id, ...createRegion(feature), labelPoint: { x: Math.round(labelX), y: Math.round(labelY) } };
}

function listProvinceShapes(districts: UnitFeature[], provinceId: string): Shape[] {
  return districts.filter(({ properties }) => properties.provinceId === provinceId).map(createShape);
}

async function buildSummaries(features: UnitFeature[]): Promise<Record<string, UnitSummary>> {
  const neighbourIndexes = await findNeighbourIndexes(features);
  return Object.fromEntries(
    features.map(({ properties: { id, provinceId, centroidX, centroidY } }, index) => {
      const { latitude, longitude } = unprojectPoint({ x: centroidX, y: centroidY });
      const centroid = { latitude: Number(latitude.toFixed(4)), longitude: Number(longitude.toFixed(4)) };
      const neighbourIds = neighbourIndexes[index]!.map((neighbourIndex) => features[neighbourIndex]!.properties.id);
      return [id, { provinceId, centroid, neighbourIds: neighbourIds.filter((neighbourId) => neighbourId !== id) }];
    }),
  );
}

/** Derives every asset but the backdrop from district `features` in map units. */
export async function buildUnitAssets(
  features: AreaFeature<UnitProperties>[],
  isSchematic: boolean,
): Promise<Omit<GeometryAssets, 'backdrop'>> {
  const districts = await mergeIntoDistricts(features);
  const provinces = await mergeIntoProvinces(districts);
  const drawnDistricts = await simplifyToBudget(districts, VERTEX_BUDGETS.province, ({ provinceId }) => provinceId);
  const simplifiedProvinces = await simplifyToBudget(provinces, VERTEX_BUDGETS.country, () => 'country');

  const provinceAssets: Omit<GeometryAssets, 'country' | 'backdrop' | 'summaries' | 'thumbnails'> = {};
  for (const province of (await mergeIntoProvinces(drawnDistricts)).map(createShape)) {
    const drawnShapes = listProvinceShapes(drawnDistricts, province.id);
    const preciseShapes = listProvinceShapes(districts, province.id);
    provinceAssets[`province-${province.id}`] = { province, districts: drawnShapes };
    if (countVertices(drawnShapes) < countVertices(preciseShapes)) {
      provinceAssets[`precise-${province.id}`] = { districts: preciseShapes };
    }
  }

  // A position is tested against these bounds first, so they must cover the islands that simplification drops.
  const provinceBounds = new Map(provinces.map((feature) => [feature.properties.id, createRegion(feature).bounds]));
  const provinceShapes = simplifiedProvinces.map(createShape).map((shape): ProvinceShape => ({
    ...shape,
    bounds: provinceBounds.get(shape.id)!,
    lookupAssetName: provinceAssets[`precise-${shape.id}`] ? `precise-${shape.id}` : `province-${shape.id}`,
  }));

  return {
    ...provinceAssets,
    country: { isSchematic, bounds: mergeBounds([...provinceBounds.values()]), provinces: provinceShapes },
    summaries: { ...(await buildSummaries(provinces)), ...(await buildSummaries(districts)) },
    thumbnails: await buildThumbnails([...provinces, ...districts]),
  };
}
