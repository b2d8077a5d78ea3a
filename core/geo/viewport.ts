import {clamp} from '../clamp';
import {RADIANS_PER_DEGREE, type BoundingBox, type Coordinates} from './cell';
import {wrapLongitude} from './distance';

export interface Camera extends Coordinates {
  /** The Web Mercator world is 256 · 2^zoom points wide. */
  zoom: number;
}

/** In points. */
export interface ViewSize {
  width: number;
  height: number;
}

export type Viewport = Camera & ViewSize;

interface ScreenPoint {
  x: number;
  y: number;
}

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
/** A map SDK reports a requested zoom and position (in points) back with a small error. */
export const ZOOM_TOLERANCE = 0.15;
const POSITION_TOLERANCE = 2;
const MAX_MERCATOR_LAT = 85.0511;

export const getWorldSize = (zoom: number): number => 256 * 2 ** zoom;

/** Web Mercator: 0 at the northern edge of the world, 1 at the southern. */
export function projectLatitude(lat: number): number {
  const sine = Math.sin(clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE);
  return 0.5 - Math.atanh(sine) / (2 * Math.PI);
}

export const unprojectLatitude = (y: number): number =>
  Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE;

export const constrainCamera = ({lat, lon, zoom}: Camera): Camera => ({
  lat: clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT),
  lon: wrapLongitude(lon),
  zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM),
});

export function projectToScreen(viewport: Viewport, {lat, lon}: Coordinates): ScreenPoint {
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: viewport.width / 2 + (wrapLongitude(lon - viewport.lon) / 360) * worldSize,
    y: viewport.height / 2 + (projectLatitude(lat) - projectLatitude(viewport.lat)) * worldSize,
  };
}

export function unprojectFromScreen(viewport: Viewport, {x, y}: ScreenPoint): Coordinates {
  const worldSize = getWorldSize(viewport.zoom);
  return {
    lat: unprojectLatitude(projectLatitude(viewport.lat) + (y - viewport.height / 2) / worldSize),
    lon: wrapLongitude(viewport.lon + ((x - viewport.width / 2) / worldSize) * 360),
  };
}

export function getViewportBounds(viewport: Viewport): BoundingBox {
  const {lat: north, lon: west} = unprojectFromScreen(viewport, {x: 0, y: 0});
  const {lat: south, lon: east} = unprojectFromScreen(viewport, {x: viewport.width, y: viewport.height});
  const coversAllLongitudes = viewport.width >= getWorldSize(viewport.zoom);
  return coversAllLongitudes ? {west: -180, south, east: 180, north} : {west, south, east, north};
}

/** By default, true when the cameras differ by no more than a map SDK's rounding. */
export function areCamerasClose(first: Camera, second: Camera, maxDistance = POSITION_TOLERANCE): boolean {
  const {x, y} = projectToScreen({...first, width: 0, height: 0}, second);
  return Math.abs(first.zoom - second.zoom) <= ZOOM_TOLERANCE && Math.hypot(x, y) <= maxDistance;
}
