import {useMemo} from 'react';

import {useAppSelector} from '../../Stores/Hooks';
import {usePalette} from '../../Theme';
import {useMapTheme} from '../../Theme/MapTheme';
import {classifyBand} from '../../../core/acoustics/bands';
import {AREA_RADIUS_M} from '../../../core/geo/areaLevel';
import {getCellCentre, getCellRunBounds, parseCellId} from '../../../core/geo/cell';
import type {Cluster} from '../../../core/geo/clustering';
import {getCircleVertices} from '../../../core/geo/distance';
import {traceOutline} from '../../../core/geo/shading';
import {formatLevelWithUnit} from '../../Helpers/Formatting';
import {i18n} from '../../Localization';
import type {MapMarker, MapShape} from '../../Services/MapViewProps';
import {AREA_NAMES} from '../../Stores/MapCache/InitialState';
import {selectPinnedCellIds} from '../../Stores/MapCache/Selectors';
import {
  selectClusters,
  selectSelectedCellId,
  selectShadedAreas,
  selectUserPosition,
} from '../../Stores/NoiseMap/Selectors';

const Z_INDICES = {user: 1, level: 2, pin: 3};

function createLevelMarker({id, lat, lon, avgDb, cellCount}: Cluster, isStale: boolean): MapMarker {
  const kind = cellCount === 1 ? 'cell' : 'cluster';
  const band = i18n.t(`bands.${classifyBand(avgDb)}`);
  const label = i18n.t(`map.markers.${kind}`, {level: formatLevelWithUnit(avgDb), band, cellCount});
  return {
    id,
    lat,
    lon,
    accessibilityLabel: isStale ? i18n.t('map.markers.stale', {label}) : label,
    // Rounding down keeps the number within its colour's band.
    appearance: {kind, levelDb: Math.floor(avgDb), isStale},
    zIndex: Z_INDICES.level,
  };
}

export function useMapContent(isStale: boolean, isStreetView: boolean): {markers: MapMarker[]; shapes: MapShape[]} {
  const palette = usePalette();
  const theme = useMapTheme();
  const shading = isStreetView ? theme.streetShading : theme.shading;
  const clusters = useAppSelector(selectClusters);
  const shadedAreas = useAppSelector(selectShadedAreas);
  const userPosition = useAppSelector(selectUserPosition);
  const pinnedCellIds = useAppSelector(selectPinnedCellIds);
  const selectedCellId = useAppSelector(selectSelectedCellId);

  const pins = useMemo(
    () =>
      AREA_NAMES.flatMap(areaName => {
        const cellId = pinnedCellIds[areaName];
        return cellId === null ? [] : [{id: `${areaName}:${cellId}`, areaName, ...getCellCentre(cellId)}];
      }),
    [pinnedCellIds],
  );

  const markers = useMemo(() => {
    const result = clusters.map(cluster => createLevelMarker(cluster, isStale));
    for (const {areaName, ...pin} of pins) {
      const accessibilityLabel = i18n.t('compareAreas.area', {areaName});
      result.push({...pin, accessibilityLabel, appearance: {kind: 'pin', areaName}, zIndex: Z_INDICES.pin});
    }
    if (userPosition) {
      const accessibilityLabel = i18n.t('map.markers.user');
      result.push({
        id: 'user',
        ...userPosition,
        accessibilityLabel,
        appearance: {kind: 'user'},
        zIndex: Z_INDICES.user,
      });
    }
    return result;
  }, [clusters, pins, userPosition, isStale]);

  const shapes = useMemo(() => {
    const result: MapShape[] = shadedAreas.map(({band, ...area}) => ({
      ...area,
      fillColour: isStale ? theme.staleShading : shading[band],
    }));
    for (const pin of pins) {
      const vertices = getCircleVertices(pin, AREA_RADIUS_M);
      result.push({id: pin.id, vertices, fillColour: theme.areaFill, strokeColour: palette.link});
    }
    if (selectedCellId !== null) {
      const {row, column} = parseCellId(selectedCellId);
      const vertices = traceOutline([getCellRunBounds(row, column, column)]);
      result.push({id: selectedCellId, vertices, fillColour: 'transparent', strokeColour: palette.text});
    }
    return result;
  }, [shadedAreas, pins, selectedCellId, isStale, palette, theme, shading]);

  return {markers, shapes};
}
