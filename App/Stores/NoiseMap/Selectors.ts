import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from '..';
import {computeCellId} from '../../../core/geo/cell';
import {clusterCells} from '../../../core/geo/clustering';
import {computeShadedAreas} from '../../../core/geo/shading';

export const selectCamera = (state: RootState) => state.noiseMap.camera;
export const selectCellsStatus = (state: RootState) => state.noiseMap.cellsStatus;
export const selectAreCellsStale = (state: RootState) => state.noiseMap.isStale;
export const selectUserPosition = (state: RootState) => state.noiseMap.userPosition;
export const selectIsLocating = (state: RootState) => state.noiseMap.isLocating;
export const selectSelectedCellId = (state: RootState) => state.noiseMap.selectedCellId;
export const selectCellDetail = (state: RootState) => state.noiseMap.cellDetail;
export const selectPickingAreaName = (state: RootState) => state.noiseMap.pickingAreaName;
export const selectComparison = (state: RootState) => state.noiseMap.comparison;

export const selectViewport = createSelector(
  [selectCamera, (state: RootState) => state.noiseMap.viewSize],
  (camera, viewSize) => camera && viewSize && {...camera, ...viewSize},
);

/** Another period's cells remain only while their replacement loads. */
const selectVisibleSnapshot = ({mapCache: {snapshot, period}, noiseMap}: RootState) =>
  snapshot?.period === period || noiseMap.cellsStatus === 'loading' ? snapshot : null;

export const selectClusters = createSelector([selectVisibleSnapshot, selectViewport], (snapshot, viewport) =>
  snapshot && viewport ? clusterCells(snapshot.cells, viewport) : [],
);

export const selectShadedAreas = createSelector([selectVisibleSnapshot], snapshot =>
  snapshot ? computeShadedAreas(snapshot) : [],
);

/** The values of the cell's marker, which follow the period filter and work offline; else the overall values. */
export const selectSelectedCell = createSelector(
  [selectVisibleSnapshot, selectSelectedCellId, selectCellDetail],
  (snapshot, cellId, detail) => {
    if (cellId === null || detail.status === 'empty') return null;
    const overallCell = detail.status === 'ready' ? {...detail.cell, period: 'all' as const, isCountKnown: true} : null;
    if (!snapshot || (overallCell && snapshot.period === 'all')) return overallCell;
    // A tile of one cell has that cell's centre and level, but no count.
    const cell = snapshot.cells.find(
      ({cellCount, centreLat: lat, centreLon: lon}) => cellCount === 1 && computeCellId({lat, lon}) === cellId,
    );
    return cell ? {...cell, period: snapshot.period, isCountKnown: snapshot.tileLevel === 0} : overallCell;
  },
);
