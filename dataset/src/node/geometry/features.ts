import type { Feature, FeatureCollection, GeoJsonProperties, MultiPolygon, Polygon as GeoJsonPolygon } from 'geojson';
import mapshaper from 'mapshaper';
import { neighbors } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { Region } from '../../geometry/assets';
import { computeBounds } from '../../geometry/bounds';
import { decodeRings, encodePath, type Polygon } from '../../geometry/path';
import { type Point, projectCoordinates } from '../../geometry/projection';

export type AreaFeature<Properties = GeoJsonProperties> = Feature<GeoJsonPolygon | MultiPolygon, Properties>;

type InputFeature = Feature<Feature['geometry'], unknown>;

export function isAreaFeature(feature: Feature): feature is AreaFeature {
  return feature.geometry?.type === 'Polygon' || feature.geometry?.type === 'MultiPolygon';
}

export function getPolygons({ geometry }: AreaFeature<unknown>): Polygon[] {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map((rings) => rings.map((ring) => ring.slice(0, -1).map(([x, y]) => ({ x: x!, y: y! }))));
}

export function createAreaFeature<Properties>(polygons: Polygon[], properties: Properties): AreaFeature<Properties> {
  const coordinates = polygons.map((rings) => rings.map((ring) => [...ring, ring[0]!].map(({ x, y }) => [x, y])));
  return { type: 'Feature', properties, geometry: { type: 'MultiPolygon', coordinates } };
}

export function transformFeature<Properties>(
  feature: AreaFeature<Properties>,
  transformPoint: (point: Point) => Point,
): AreaFeature<Properties> {
  const polygons = getPolygons(feature).map((rings) => rings.map((ring) => ring.map(transformPoint)));
  return { ...feature, ...createAreaFeature(polygons, feature.properties) };
}

/** Converts degrees to map units. */
export function projectFeature<Properties>(feature: AreaFeature<Properties>): AreaFeature<Properties> {
  return transformFeature(feature, ({ x, y }) => projectCoordinates({ longitude: x, latitude: y }));
}

export function createRegion(feature: AreaFeature<unknown>): Region {
  const path = encodePath(getPolygons(feature));
  return { path, bounds: computeBounds(decodeRings(path).flat()) };
}

async function convertFeatures<Output>(features: InputFeature[], commands: string, format: string): Promise<Output> {
  const outputFiles = await mapshaper.applyCommands(`-quiet -i input.json ${commands} -o output.json ${format}`, {
    'input.json': JSON.stringify({ type: 'FeatureCollection', features }),
  });
  return JSON.parse(String(outputFiles['output.json'])) as Output;
}

/** Runs mapshaper `commands` on the topology of `features`, so that shared borders stay shared. */
export async function runMapshaper<Properties>(
  features: InputFeature[],
  commands: string,
): Promise<AreaFeature<Properties>[]> {
  const format = 'format=geojson geojson-type=FeatureCollection';
  const collection = await convertFeatures<FeatureCollection>(features, commands, format);
  return collection.features.filter(isAreaFeature) as AreaFeature<Properties>[];
}

/** For each feature, the indexes of the features that share a border with it. */
export async function findNeighbourIndexes(features: InputFeature[]): Promise<number[][]> {
  const topology = await convertFeatures<Topology<{ input: GeometryCollection }>>(features, '', 'format=topojson');
  return neighbors(topology.objects.input.geometries);
}
