import {memo, useEffect, useRef, useState} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import Config from 'react-native-config';
import MapView, {Polygon, UrlTile, type MapPressEvent, type Region} from 'react-native-maps';

import {CommonStyles} from '../../Theme';
import {MapSizes, useMapTheme} from '../../Theme/MapTheme';
import {areCamerasClose, type Camera} from '../../../core/geo/viewport';
import {createTileUrlTemplate, MAPBOX_TILE_SIZE} from '../MapboxTiles';
import type {MapMarker, MapShape, MapViewProps} from '../MapViewProps';
import {convertFromRegion, convertToGoogleCamera, convertToLatLng, convertToRegion} from './NativeMapCamera';
import {NativeMapMarker} from './NativeMapMarker';

const ANIMATION_DURATION_MS = 300;
/** On iOS a tap on a marker also reaches the map, once the double-tap recogniser has failed. */
const DUPLICATE_PRESS_INTERVAL_MS = 700;

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

const ShapePolygon = memo(function ShapePolygon({vertices, fillColour, strokeColour = 'transparent'}: MapShape) {
  return (
    <Polygon
      coordinates={vertices.map(convertToLatLng)}
      fillColor={fillColour}
      strokeColor={strokeColour}
      strokeWidth={MapSizes.shapeStroke}
      tappable={false}
    />
  );
});

function TiledMap({urlTemplate, ...props}: MapViewProps & {urlTemplate: string}) {
  const {viewport} = props;
  const isAndroid = Platform.OS === 'android';
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const mapRef = useRef<MapView>(null);
  const displayedCameraRef = useRef<Camera | null>(null);
  const markerPressedAtRef = useRef(0);
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (!isReady || (displayedCameraRef.current && areCamerasClose(displayedCameraRef.current, viewport))) return;
    displayedCameraRef.current = viewport;
    if (isAndroid) mapRef.current?.animateCamera(convertToGoogleCamera(viewport), {duration: ANIMATION_DURATION_MS});
    else mapRef.current?.animateToRegion(convertToRegion(viewport), ANIMATION_DURATION_MS);
  }, [isReady, isAndroid, viewport]);

  function reportReady() {
    setReady(true);
    props.onLoad('mapbox');
  }

  function reportRegion(region: Region) {
    const camera = convertFromRegion(region, viewport.width, isAndroid);
    if (!camera || !isReady) return;
    displayedCameraRef.current = camera;
    props.onCameraChange(camera);
  }

  function reportMarkerPress(marker: MapMarker) {
    markerPressedAtRef.current = Date.now();
    props.onMarkerPress(marker);
  }

  function reportMapPress({nativeEvent: {coordinate}}: MapPressEvent) {
    if (Date.now() - markerPressedAtRef.current < DUPLICATE_PRESS_INTERVAL_MS) return;
    props.onMapPress({lat: coordinate.latitude, lon: coordinate.longitude});
  }

  return (
    <MapView
      ref={mapRef}
      style={CommonStyles.fill}
      accessibilityLabel={props.accessibilityLabel}
      {...(isAndroid ? {initialCamera: convertToGoogleCamera(viewport)} : {initialRegion: convertToRegion(viewport)})}
      // Hides Google's map; `shouldReplaceMapContent` hides Apple's.
      mapType="none"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={reportReady}
      onRegionChangeComplete={reportRegion}
      onPress={reportMapPress}
    >
      <UrlTile urlTemplate={urlTemplate} tileSize={MAPBOX_TILE_SIZE} zIndex={-1} shouldReplaceMapContent />
      {props.shapes.map(shape => (
        <ShapePolygon key={shape.id} {...shape} />
      ))}
      {props.markers.map(marker => (
        <NativeMapMarker
          key={marker.id}
          marker={marker}
          isScreenReaderEnabled={isScreenReaderEnabled}
          onPress={() => reportMarkerPress(marker)}
        />
      ))}
    </MapView>
  );
}

export function NativeMapView(props: MapViewProps) {
  const {onLoad} = props;
  const {isDark} = useMapTheme();
  // Google's map crashes when it is mounted without a key.
  const accessToken = Platform.OS === 'android' && !Config.GOOGLE_MAPS_API_KEY ? '' : Config.MAPBOX_ACCESS_TOKEN;

  useEffect(() => {
    if (!accessToken) onLoad('none');
  }, [accessToken, onLoad]);

  if (!accessToken) return null;
  // A new theme gets a new map: on iOS, changing `urlTemplate` would put the tiles above the polygons.
  return <TiledMap key={String(isDark)} urlTemplate={createTileUrlTemplate(accessToken, isDark)} {...props} />;
}
