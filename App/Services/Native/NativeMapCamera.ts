import type {Camera as GoogleCamera, LatLng, Region} from 'react-native-maps';

import type {Coordinates} from '../../../core/geo/cell';
import {
  getViewportBounds,
  getWorldSize,
  projectLatitude,
  unprojectLatitude,
  type Camera,
  type Viewport,
} from '../../../core/geo/viewport';

export const convertToLatLng = ({lat, lon}: Coordinates): LatLng => ({latitude: lat, longitude: lon});

/** Android reads `pitch` and `heading` without checking that they exist. */
export const convertToGoogleCamera = (camera: Camera): GoogleCamera => ({
  center: convertToLatLng(camera),
  zoom: camera.zoom,
  pitch: 0,
  heading: 0,
});

/** MapKit has no zoom level and fits the whole region. Halving the height makes the width decide the scale. */
export function convertToRegion(viewport: Viewport): Region {
  const {south, north} = getViewportBounds(viewport);
  const longitudeDelta = Math.min(360, (360 * viewport.width) / getWorldSize(viewport.zoom));
  return {...convertToLatLng(viewport), latitudeDelta: (north - south) / 2, longitudeDelta};
}

/** Returns null for the empty region that a map reports before its layout. */
export function convertFromRegion(region: Region, width: number, isAndroid: boolean): Camera | null {
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;
  if (longitudeDelta === 0) return null;
  // Android reports the mean of the edge latitudes, and a negative width across the antimeridian.
  const centreY = (projectLatitude(latitude + latitudeDelta / 2) + projectLatitude(latitude - latitudeDelta / 2)) / 2;
  const widthDeg = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    lat: isAndroid ? unprojectLatitude(centreY) : latitude,
    lon: longitude,
    zoom: Math.log2((360 * width) / widthDeg / getWorldSize(0)),
  };
}
