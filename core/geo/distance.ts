import {RADIANS_PER_DEGREE, type BoundingBox, type Coordinates} from './cell';

const EARTH_RADIUS_M = 6_371_008.8;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Maps any longitude into [-180, 180). */
export const wrapLongitude = (lon: number): number => lon - 360 * Math.floor((lon + 180) / 360);

/** Great-circle distance by the haversine formula. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latTerm + lonScale * lonTerm)));
}

/** The box around a circle that is small relative to its distance from the poles. */
export function getCircleBounds({lat, lon}: Coordinates, radiusM: number): BoundingBox {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lonRadius = latRadius / Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    west: wrapLongitude(lon - lonRadius),
    south: lat - latRadius,
    east: wrapLongitude(lon + lonRadius),
    north: lat + latRadius,
  };
}
