import 'maplibre-gl/dist/maplibre-gl.css';

import {Map as MapLibreMap, Marker, setWorkerUrl, type GeoJSONSource, type StyleSpecification} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';

import {createTileUrlTemplate, MAPBOX_TILE_SIZE} from '../../App/Services/MapboxTiles';
import type {MapShape, MapViewProps} from '../../App/Services/MapViewProps';
import {MapSizes} from '../../App/Theme/MapTheme';
import {areCamerasClose, MAX_ZOOM, MIN_ZOOM, type Camera} from '../../core/geo/viewport';
import {FIRST_TOP_LAYER_ID, loadOfflineStyle} from './offlineBasemap';

/** MapLibre's world is 512 points wide at zoom 0. */
const ZOOM_OFFSET = 1;
const ANIMATION_DURATION_MS = 300;

const convertCamera = ({lat, lon, zoom}: Camera) => ({center: {lat, lon}, zoom: zoom - ZOOM_OFFSET});

const createMapboxStyle = (accessToken: string, isDark: boolean): StyleSpecification => ({
  version: 8,
  sources: {mapbox: {type: 'raster', tiles: [createTileUrlTemplate(accessToken, isDark)], tileSize: MAPBOX_TILE_SIZE}},
  layers: [{id: 'mapbox', type: 'raster', source: 'mapbox'}],
});

export const loadStyle = async (accessToken: string, isDark: boolean) =>
  accessToken ? createMapboxStyle(accessToken, isDark) : loadOfflineStyle(isDark);

function addShapeLayers(map: MapLibreMap) {
  map.addSource('shapes', {type: 'geojson', data: {type: 'FeatureCollection', features: []}});
  // Antialiasing would draw seams between adjacent shapes.
  const fillPaint = {'fill-color': ['get', 'fillColour'] as ['get', string], 'fill-antialias': false};
  map.addLayer(
    {id: 'shape-fills', type: 'fill', source: 'shapes', paint: fillPaint},
    map.getLayer(FIRST_TOP_LAYER_ID)?.id,
  );
  map.addLayer({
    id: 'shape-strokes',
    type: 'line',
    source: 'shapes',
    filter: ['to-boolean', ['get', 'strokeColour']],
    paint: {'line-color': ['get', 'strokeColour'], 'line-width': MapSizes.shapeStroke},
  });
}

/** Throws without WebGL. `getProps` returns the view's latest props. */
export function createMap(container: HTMLElement, style: StyleSpecification, getProps: () => MapViewProps) {
  setWorkerUrl(workerUrl);
  let displayedCamera: Camera = getProps().viewport;
  let isReplacingAnimation = false;
  const map = new MapLibreMap({
    container,
    style,
    ...convertCamera(displayedCamera),
    minZoom: MIN_ZOOM - ZOOM_OFFSET,
    maxZoom: MAX_ZOOM - ZOOM_OFFSET,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    fadeDuration: 0,
    locale: {'Map.Title': getProps().accessibilityLabel},
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('style.load', () => addShapeLayers(map));
  map.on('error', ({error}) => console.warn('MapLibre:', error.message));
  map.on('moveend', () => {
    const {lat, lng: lon} = map.getCenter().wrap();
    const camera = {lat, lon, zoom: map.getZoom() + ZOOM_OFFSET};
    if (isReplacingAnimation || areCamerasClose(displayedCamera, camera)) return;
    displayedCamera = camera;
    getProps().onCameraChange(camera);
  });
  map.on('click', ({lngLat, originalEvent}) => {
    if (originalEvent.target === map.getCanvas()) getProps().onMapPress({lat: lngLat.lat, lon: lngLat.wrap().lng});
  });

  return {
    map,
    createMarker: (element: HTMLElement) => new Marker({element}).setLngLat([0, 0]).addTo(map),
    showCamera(camera: Camera) {
      if (areCamerasClose(displayedCamera, camera)) return;
      displayedCamera = camera;
      // easeTo ends a running animation with a `moveend` at an outdated camera.
      isReplacingAnimation = true;
      map.easeTo({...convertCamera(camera), duration: ANIMATION_DURATION_MS});
      isReplacingAnimation = false;
    },
    showShapes(shapes: MapShape[]) {
      const features = shapes.map(({vertices, ...properties}) => ({
        type: 'Feature' as const,
        properties,
        geometry: {type: 'Polygon' as const, coordinates: [[...vertices, vertices[0]].map(({lat, lon}) => [lon, lat])]},
      }));
      map.getSource<GeoJSONSource>('shapes')?.setData({type: 'FeatureCollection', features});
    },
  };
}

export type PreviewMap = ReturnType<typeof createMap>;
