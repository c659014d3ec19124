/** The geometry files that the builder writes and the app reads. Each holds JSON, in map units. */
import type { Bounds } from './bounds';
import type { Coordinates, Point } from './projection';

export interface Region {
  /** SVG path data, from `encodePath`. */
  path: string;
  bounds: Bounds;
}

export interface Shape extends Region {
  id: string;
  labelPoint: Point;
}

export interface ProvinceShape extends Shape {
  /** The asset that holds its districts with every vertex of the boundary file. */
  lookupAssetName: `province-${string}` | `precise-${string}`;
}

export interface CountryAsset {
  /** True for the development boundaries, which only approximate the real ones. */
  isSchematic: boolean;
  bounds: Bounds;
  /** Simplified paths, with the bounds of the unsimplified ones. */
  provinces: ProvinceShape[];
}

export interface ProvinceAsset {
  /** The province at the level of detail of its districts. */
  province: Shape;
  districts: Shape[];
}

export interface BackdropAsset {
  bounds: Bounds;
  land: Region[];
  lakes: Region[];
}

export interface UnitSummary {
  provinceId: string;
  centroid: Coordinates;
  /** Units of the same type that share a border with it. */
  neighbourIds: string[];
}

export type GeometryAssets = {
  country: CountryAsset;
  backdrop: BackdropAsset;
  /** By unit id. */
  summaries: Record<string, UnitSummary>;
  /** Path data by unit id, centred in a square of THUMBNAIL_SIZE. */
  thumbnails: Record<string, string>;
  /** For drawing, by province id. */
  [name: `province-${string}`]: ProvinceAsset;
  /** Unsimplified districts, only for a province whose drawing had to be simplified. */
  [name: `precise-${string}`]: Pick<ProvinceAsset, 'districts'>;
};

export type GeometryAssetName = keyof GeometryAssets;

export type GeometryLoader = <Name extends GeometryAssetName>(name: Name) => Promise<GeometryAssets[Name]>;

export const THUMBNAIL_SIZE = 96;

/** What react-native-maps is estimated to draw smoothly. */
export const VERTEX_BUDGETS = { country: 15_000, province: 5_000 };

/** The path below the generated assets directory. */
export function getGeometryAssetPath(name: GeometryAssetName): string {
  return `geometry/${name}.geo`;
}
