import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createGeometryLoader } from '@salname/dataset/geometry/loader';
import { GENERATED_ASSETS_DIRECTORY, REPOSITORY_ROOT } from '@salname/dataset/node/paths';
import { parse } from 'csv-parse/sync';

export function createFileGeometryLoader(assetsDirectory = GENERATED_ASSETS_DIRECTORY) {
  return createGeometryLoader((assetPath) => readFile(path.join(assetsDirectory, assetPath), 'utf8'));
}

/** 200 settlements and their districts, from GeoNames (geonames.org, CC BY 4.0). Independent of any boundary file. */
export function readLocationTestPoints() {
  const filePath = path.join(REPOSITORY_ROOT, 'dev/testing/fixtures/locationTestPoints.csv');
  return parse<Record<string, string>>(readFileSync(filePath), { columns: true }).map((row) => ({
    name: row.name!,
    latitude: Number(row.latitude),
    longitude: Number(row.longitude),
    districtId: row.districtId!,
  }));
}
