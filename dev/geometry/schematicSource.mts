/** Approximate district boundaries, for a checkout without a boundary file. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { convertMercatorToLatitude, type Point } from '@salname/dataset/geometry/projection';
import { type BoundarySource, listFilePaths } from '@salname/dataset/node/geometry/buildGeometry';
import { type AreaFeature, createAreaFeature, runMapshaper } from '@salname/dataset/node/geometry/features';
import { createNameKey, type Units } from '@salname/dataset/node/geometry/matchDistricts';
import { parse } from 'csv-parse/sync';

import { readDistrictDrawings } from './districtDrawings.mjs';

/** An affine map from SVG coordinates to degrees, fitted for one province or for all the others (`default`). */
type Transform = Record<`${'longitude' | 'mercator'}${'ScaleX' | 'ScaleY' | 'Offset'}`, number> & {
  provinceId: string;
};

/** The package gives each of these two districts the other's name. */
const SWAPPED_NAMES: Record<string, string> = { Şehzadeler: 'Yunusemre', Yunusemre: 'Şehzadeler' };

/** Provinces with their own transform are freehand drawings with gaps between districts. */
const CLOSE_GAPS_COMMANDS = `-clean overlap-rule=min-area -buffer 'isFreehand ? 1500 : 0.1'
  -clean overlap-rule=min-area gap-width=25km close-outer-gaps`;

function readTransforms(): Map<string, Transform> {
  const rows = parse<Transform>(readFileSync(path.join(import.meta.dirname, 'schematicTransforms.csv')), {
    columns: true,
    cast: (cell, { header, column }) => (header || column === 'provinceId' ? cell : Number(cell)),
  });
  return new Map(rows.map((row) => [row.provinceId, row]));
}

function convertToDegrees({ x, y }: Point, transform: Transform): Point {
  return {
    x: transform.longitudeScaleX * x + transform.longitudeScaleY * y + transform.longitudeOffset,
    y: convertMercatorToLatitude(
      transform.mercatorScaleX * x + transform.mercatorScaleY * y + transform.mercatorOffset,
    ),
  };
}

function readFeatures({ provinces, districts }: Units): Promise<AreaFeature[]> {
  const transforms = readTransforms();
  const features = provinces.flatMap((province) => {
    const drawings = readDistrictDrawings(province.name);
    const transform = transforms.get(province.id) ?? transforms.get('default')!;
    return districts
      .filter(({ provinceId }) => provinceId === province.id)
      .map(({ id, name }) => {
        const rings = drawings.get(createNameKey(SWAPPED_NAMES[name] ?? name)) ?? [];
        const polygons = rings.map((ring) => [ring.map((point) => convertToDegrees(point, transform))]);
        return createAreaFeature(polygons, { id, isFreehand: transforms.has(province.id) });
      });
  });
  return runMapshaper(features, CLOSE_GAPS_COMMANDS);
}

export const schematicSource: BoundarySource = {
  isSchematic: true,
  inputPaths: listFilePaths(import.meta.dirname),
  readFeatures,
};
