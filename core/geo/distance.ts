import {RADIANS_PER_DEGREE, type BoundingBox, type Coordinates} from './cell';

const EARTH_RADIUS_M = 6_371_008.8;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
const CIRCLE_VERTEX_COUNT = 64;

/** Maps any longitude into [-180, 180). */
export const wrapLongitude = (lon: number): number => lon - 360 * Math.floor((lon + 180) / 360);

/** Great-circle distance by the haversine formula. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latTerm + lonScale * lonTerm)));
}

/** Valid for offsets that are small relative to the distance from the poles. */
export const offsetPosition = ({lat, lon}: Coordinates, eastM: number, northM: number): Coordinates => ({
  lat: lat + northM / METRES_PER_DEGREE,
  lon: lon + eastM / METRES_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE),
});

export function getCircleBounds(centre: Coordinates, radiusM: number): BoundingBox {
  const {lat: south, lon: west} = offsetPosition(centre, -radiusM, -radiusM);
  const {lat: north, lon: east} = offsetPosition(centre, radiusM, radiusM);
  return {west: wrapLongitude(west), south, east: wrapLongitude(east), north};
}

export const getCircleVertices = (centre: Coordinates, radiusM: number): Coordinates[] =>
  Array.from({length: CIRCLE_VERTEX_COUNT}, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return offsetPosition(centre, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
  });
