import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {createPortal} from 'react-dom';
import {Pressable} from 'react-native';

import {MarkerIcon} from '../../App/Components/MarkerIcon';
import type {MapMarker, MapViewProps} from '../../App/Services/MapViewProps';
import {CommonStyles} from '../../App/Theme';
import {useMapTheme} from '../../App/Theme/MapTheme';
import type {PreviewMap} from './createMap';

/** The stored value lets a test set a token without rebuilding the preview. */
const getAccessToken = (): string =>
  localStorage.getItem('MAPBOX_ACCESS_TOKEN') ?? import.meta.env.MAPBOX_ACCESS_TOKEN ?? '';

function PreviewMarker({previewMap, marker, onPress}: {previewMap: PreviewMap; marker: MapMarker; onPress(): void}) {
  const {lat, lon, zIndex} = marker;
  const [element] = useState(() => document.createElement('div'));
  const wasDraggedRef = useRef(false);

  useLayoutEffect(() => {
    const mapMarker = previewMap.createMarker(element).setLngLat([lon, lat]);
    element.style.setProperty('z-index', String(zIndex));
    // The Pressable inside is the control.
    for (const name of ['role', 'aria-label', 'tabindex']) element.removeAttribute(name);
    const subscription = previewMap.map.on('dragstart', () => (wasDraggedRef.current = true));
    return () => {
      subscription.unsubscribe();
      mapMarker.remove();
    };
  }, [previewMap, element, lat, lon, zIndex]);

  return createPortal(
    <Pressable
      role="button"
      aria-label={marker.accessibilityLabel}
      testID={`map-marker-${marker.appearance.kind}`}
      style={({pressed}) => pressed && CommonStyles.pressed}
      onPressIn={() => (wasDraggedRef.current = false)}
      onPress={() => !wasDraggedRef.current && onPress()}
    >
      <MarkerIcon appearance={marker.appearance} />
    </Pressable>,
    element,
  );
}

/** MapLibre, loaded on first use, with Mapbox tiles when a token is set and the offline basemap otherwise. */
export function PreviewMapView(props: MapViewProps) {
  const {viewport, shapes} = props;
  const {isDark, background} = useMapTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const propsRef = useRef(props);
  const [previewMap, setPreviewMap] = useState<PreviewMap | null>(null);

  useLayoutEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    let createdMap: PreviewMap | undefined;
    let isMounted = true;

    async function loadMap() {
      const accessToken = getAccessToken();
      const {createMap, loadStyle} = await import('./createMap');
      const style = await loadStyle(accessToken, isDark);
      if (!isMounted || !containerRef.current) return;
      createdMap = createMap(containerRef.current, style, () => propsRef.current);
      await createdMap.map.once('style.load');
      setPreviewMap(createdMap);
      propsRef.current.onLoad(accessToken ? 'mapbox' : 'openStreetMap');
    }

    loadMap().catch((error: unknown) => {
      console.warn('MapLibre did not start', error);
      propsRef.current.onLoad('none');
    });
    return () => {
      isMounted = false;
      setPreviewMap(null);
      createdMap?.map.remove();
    };
  }, [isDark]);

  useEffect(() => previewMap?.showCamera(viewport), [previewMap, viewport]);
  useEffect(() => previewMap?.showShapes(shapes), [previewMap, shapes]);

  return (
    <>
      <div ref={containerRef} style={{flex: 1, zIndex: 0, background}} />
      {previewMap &&
        props.markers.map(marker => (
          <PreviewMarker
            key={marker.id}
            previewMap={previewMap}
            marker={marker}
            onPress={() => props.onMarkerPress(marker)}
          />
        ))}
    </>
  );
}
