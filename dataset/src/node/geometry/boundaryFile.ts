import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Feature, FeatureCollection } from 'geojson';
import { feature as convertTopologyObject } from 'topojson-client';
import type { Topology } from 'topojson-specification';

import { InvalidDataError } from '../dataDirectory';
import { type AreaFeature, getPolygons, isAreaFeature } from './features';

export function findBoundaryFile(directory: string): string | undefined {
  return ['boundaries.topojson', 'boundaries.geojson'].map((name) => path.join(directory, name)).find(existsSync);
}

function listFeatures(content: Topology | FeatureCollection): Feature[] {
  if (content.type !== 'Topology') return content.features ?? [];
  // A topology may hold provinces too. The districts are its largest layer.
  const layers = Object.values(content.objects).map((layer) =>
    layer.type === 'GeometryCollection' ? convertTopologyObject(content, layer).features : [],
  );
  return layers.sort((first, second) => second.length - first.length)[0] ?? [];
}

function isInDegrees(feature: AreaFeature): boolean {
  return getPolygons(feature)
    .flat(2)
    .every(({ x, y }) => Math.abs(x) <= 180 && Math.abs(y) <= 90);
}

/** Reads the district polygons of a TopoJSON or GeoJSON file. */
export function readBoundaryFile(filePath: string): AreaFeature[] {
  let features: AreaFeature[];
  try {
    features = listFeatures(JSON.parse(readFileSync(filePath, 'utf8'))).filter(isAreaFeature);
  } catch (error) {
    throw new InvalidDataError([`${filePath}: Expected TopoJSON or GeoJSON: ${(error as Error).message}`]);
  }
  if (features.length === 0) throw new InvalidDataError([`${filePath}: Expected Polygon or MultiPolygon features`]);
  if (!features.every(isInDegrees)) throw new InvalidDataError([`${filePath}: Expected WGS 84 coordinates in degrees`]);
  return features;
}
