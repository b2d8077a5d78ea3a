import {useMemo} from 'react';

import {useAppSelector} from '../../Stores/Hooks';
import {usePalette} from '../../Theme';
import {useMapTheme} from '../../Theme/MapTheme';
import {classifyBand} from '../../../core/acoustics/bands';
import {AREA_RADIUS_M} from '../../../core/geo/areaLevel';
import {getCellCentre, getCellRunBounds, parseCellId, type BoundingBox} from '../../../core/geo/cell';
import type {Cluster} from '../../../core/geo/clustering';
import {getCircleVertices} from '../../../core/geo/distance';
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

const getCorners = ({west, south, east, north}: BoundingBox) => [
  {lat: south, lon: west},
  {lat: south, lon: east},
  {lat: north, lon: east},
  {lat: north, lon: west},
];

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

export function useMapContent(isStale: boolean): {markers: MapMarker[]; shapes: MapShape[]} {
  const palette = usePalette();
  const theme = useMapTheme();
  const clusters = useAppSelector(selectClusters);
  const shadedAreas = useAppSelector(selectShadedAreas);
  const userPosition = useAppSelector(selectUserPosition);
  const pinnedCellIds = useAppSelector(selectPinnedCellIds);
  const selectedCellId = useAppSelector(selectSelectedCellId);

  return useMemo(() => {
    const markers: MapMarker[] = [];
    const shapes: MapShape[] = shadedAreas.map(area => ({
      id: area.id,
      vertices: getCorners(area),
      fillColour: isStale ? theme.staleShading : theme.shading[area.band],
    }));
    for (const areaName of AREA_NAMES) {
      const cellId = pinnedCellIds[areaName];
      if (cellId === null) continue;
      const id = `${areaName}:${cellId}`;
      const centre = getCellCentre(cellId);
      const accessibilityLabel = i18n.t('compareAreas.area', {areaName});
      const vertices = getCircleVertices(centre, AREA_RADIUS_M);
      markers.push({id, ...centre, accessibilityLabel, appearance: {kind: 'pin', areaName}, zIndex: Z_INDICES.pin});
      shapes.push({id, vertices, fillColour: theme.areaFill, strokeColour: palette.link});
    }
    if (selectedCellId !== null) {
      const {row, column} = parseCellId(selectedCellId);
      const vertices = getCorners(getCellRunBounds(row, column, column));
      shapes.push({id: selectedCellId, vertices, fillColour: 'transparent', strokeColour: palette.text});
    }
    if (userPosition) {
      const accessibilityLabel = i18n.t('map.markers.user');
      markers.push({
        id: 'user',
        ...userPosition,
        accessibilityLabel,
        appearance: {kind: 'user'},
        zIndex: Z_INDICES.user,
      });
    }
    return {markers: markers.concat(clusters.map(cluster => createLevelMarker(cluster, isStale))), shapes};
  }, [clusters, shadedAreas, userPosition, pinnedCellIds, selectedCellId, isStale, palette, theme]);
}
