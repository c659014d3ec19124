export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** A position in map units: Web Mercator, with x to the east and y to the south of 43°N 25°E. */
export interface Point {
  x: number;
  y: number;
}

/** One map unit is about 8.6 m in Türkiye, so that integer coordinates keep every vertex of a boundary. */
export const UNITS_PER_DEGREE = 10_000;

const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_KM = 6371.0088;
const ORIGIN_LONGITUDE = 25;
const ORIGIN_MERCATOR = convertLatitudeToMercator(43);

function convertLatitudeToMercator(latitude: number): number {
  return Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** `mercator` is the Mercator ordinate in degrees. */
export function convertMercatorToLatitude(mercator: number): number {
  return Math.atan(Math.sinh(mercator * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function projectCoordinates({ latitude, longitude }: Coordinates): Point {
  return {
    x: (longitude - ORIGIN_LONGITUDE) * UNITS_PER_DEGREE,
    y: (ORIGIN_MERCATOR - convertLatitudeToMercator(latitude)) * UNITS_PER_DEGREE,
  };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    latitude: convertMercatorToLatitude(ORIGIN_MERCATOR - y / UNITS_PER_DEGREE),
    longitude: ORIGIN_LONGITUDE + x / UNITS_PER_DEGREE,
  };
}

export function computeHaversineKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct = Math.cos(from.latitude * RADIANS_PER_DEGREE) * Math.cos(to.latitude * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + cosineProduct * longitudeTerm)));
}

export function getMetresPerUnit(latitude: number): number {
  return (EARTH_RADIUS_KM * 1000 * RADIANS_PER_DEGREE * Math.cos(latitude * RADIANS_PER_DEGREE)) / UNITS_PER_DEGREE;
}
