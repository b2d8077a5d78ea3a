import {createReducer} from '@reduxjs/toolkit';

import {computeCellId} from '../../../core/geo/cell';
import {setCamera} from '../NoiseMap/Actions';
import {invalidateMapCache, setCellSnapshot, setPeriod, setPinnedCell} from './Actions';
import {initialMapCacheState} from './InitialState';

export const mapCacheReducer = createReducer(initialMapCacheState, builder =>
  builder
    .addCase(setCamera, (state, {payload: camera}) => {
      state.lastView = {cellId: computeCellId(camera), zoom: camera.zoom};
    })
    .addCase(setPeriod, (state, {payload}) => {
      state.period = payload;
    })
    .addCase(setCellSnapshot, (state, {payload}) => {
      state.snapshot = payload;
    })
    .addCase(setPinnedCell, (state, {payload: {areaName, cellId}}) => {
      state.pinnedCellIds[areaName] = cellId;
    })
    .addCase(invalidateMapCache, (state, {payload: bypassUntil}) => {
      state.cacheBypassUntil = bypassUntil;
    }),
);
