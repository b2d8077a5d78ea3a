import {memo, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useServices} from '../../Helpers/ServicesContext';
import {useAppSelector} from '../../Stores/Hooks';
import {useMapContent} from './useMapContent';
import {computeCellId, type Coordinates} from '../../../core/geo/cell';
import {STREET_ZOOM} from '../../../core/geo/clustering';
import type {Camera, Viewport} from '../../../core/geo/viewport';
import type {Basemap, MapMarker} from '../../Services/MapViewProps';
import {setCamera, setSelectedCell} from '../../Stores/NoiseMap/Actions';
import {selectAreCellsStale, selectPickingAreaName, selectSelectedCellId} from '../../Stores/NoiseMap/Selectors';
import {PlainMap} from './PlainMap';

const CLUSTER_ZOOM_INCREMENT = 2;
/** Below this zoom a cell is too small to tap. */
const MIN_SELECTION_ZOOM = 12.5;
const NO_CONTENT = {markers: [], shapes: []};

interface MapCanvasProps {
  viewport: Viewport;
  /** Null until the map SDK has loaded. */
  basemap: Basemap | null;
  onLoad(basemap: Basemap): void;
}

export const MapCanvas = memo(function MapCanvas({viewport, basemap, onLoad}: MapCanvasProps) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {MapView} = useServices();
  const hasSelection = useAppSelector(selectSelectedCellId) !== null;
  const isPicking = useAppSelector(selectPickingAreaName) !== null;
  const content = useMapContent(
    useAppSelector(selectAreCellsStale) || basemap === null,
    Math.round(viewport.zoom) >= STREET_ZOOM,
  );
  const onCameraChange = useCallback((camera: Camera) => dispatch(setCamera(camera)), [dispatch]);

  function choosePosition({lat, lon}: Coordinates) {
    dispatch(isPicking ? setCamera({lat, lon, zoom: viewport.zoom}) : setSelectedCell(computeCellId({lat, lon})));
  }

  function onMarkerPress(marker: MapMarker) {
    if (marker.appearance.kind !== 'cluster') return choosePosition(marker);
    dispatch(setSelectedCell(null));
    onCameraChange({lat: marker.lat, lon: marker.lon, zoom: viewport.zoom + CLUSTER_ZOOM_INCREMENT});
  }

  function onMapPress(position: Coordinates) {
    if (hasSelection) dispatch(setSelectedCell(null));
    else if (viewport.zoom >= MIN_SELECTION_ZOOM) choosePosition(position);
  }

  const viewProps = {accessibilityLabel: t('map.viewLabel'), viewport, onCameraChange, onMarkerPress, onMapPress};
  const isPlain = basemap === null || basemap === 'none';
  return (
    <>
      <MapView {...viewProps} {...(isPlain ? NO_CONTENT : content)} onLoad={onLoad} />
      {isPlain && <PlainMap {...viewProps} {...content} />}
    </>
  );
});
