import {createReducer} from '@reduxjs/toolkit';

import {setCellSnapshot, setPinnedCell} from '../MapCache/Actions';
import {
  closeMap,
  loadComparison,
  setCamera,
  setCellDetail,
  setCellsStatus,
  setComparison,
  setLocating,
  setPickingArea,
  setSelectedCell,
  setUserPosition,
  setViewSize,
} from './Actions';
import {initialNoiseMapState} from './InitialState';

export const noiseMapReducer = createReducer(initialNoiseMapState, builder =>
  builder
    .addCase(closeMap, state => {
      state.pickingAreaName = null;
    })
    .addCase(setCamera, (state, {payload}) => {
      state.camera = payload;
    })
    .addCase(setViewSize, (state, {payload}) => {
      state.viewSize = payload;
    })
    .addCase(setCellsStatus, (state, {payload: status}) => {
      state.cellsStatus = status;
      if (status === 'unavailable') state.isStale = true;
    })
    .addCase(setCellSnapshot, state => {
      state.cellsStatus = 'ready';
      state.isStale = false;
    })
    .addCase(setLocating, (state, {payload}) => {
      state.isLocating = payload;
    })
    .addCase(setUserPosition, (state, {payload}) => {
      state.userPosition = payload;
    })
    .addCase(setSelectedCell, (state, {payload: cellId}) => {
      state.selectedCellId = cellId;
      state.cellDetail = {status: 'loading'};
    })
    .addCase(setCellDetail, (state, {payload}) => {
      state.cellDetail = payload;
    })
    .addCase(setPickingArea, (state, {payload}) => {
      state.pickingAreaName = payload;
      state.selectedCellId = null;
    })
    .addCase(setPinnedCell, state => {
      state.pickingAreaName = null;
      state.selectedCellId = null;
      state.comparison = {status: 'loading'};
    })
    .addCase(loadComparison, state => {
      state.comparison = {status: 'loading'};
    })
    .addCase(setComparison, (state, {payload}) => {
      state.comparison = payload;
    }),
);
