import {createAction} from '@reduxjs/toolkit';

import type {Coordinates} from '../../../core/geo/cell';
import {constrainCamera, type Camera, type ViewSize} from '../../../core/geo/viewport';
import type {AreaName} from '../MapCache/InitialState';
import type {CellDetailState, CellsStatus, ComparisonState} from './InitialState';

/** Cells are fetched only between openMap and closeMap. */
export const openMap = createAction('noiseMap/openMap');
export const closeMap = createAction('noiseMap/closeMap');
export const refreshMap = createAction('noiseMap/refreshMap');
export const setCamera = createAction('noiseMap/setCamera', (camera: Camera) => ({payload: constrainCamera(camera)}));
export const setViewSize = createAction<ViewSize>('noiseMap/setViewSize');
export const setCellsStatus = createAction<CellsStatus>('noiseMap/setCellsStatus');
export const openAttributionLink = createAction<string>('noiseMap/openAttributionLink');

export const locateUser = createAction('noiseMap/locateUser');
export const setLocating = createAction<boolean>('noiseMap/setLocating');
export const setUserPosition = createAction<Coordinates>('noiseMap/setUserPosition');

/** Moves the camera to the cell and selects it. */
export const showCell = createAction<string>('noiseMap/showCell');
export const setSelectedCell = createAction<string | null>('noiseMap/setSelectedCell');
export const setCellDetail = createAction<CellDetailState>('noiseMap/setCellDetail');

export const setPickingArea = createAction<AreaName | null>('noiseMap/setPickingArea');
export const loadComparison = createAction('noiseMap/loadComparison');
export const setComparison = createAction<ComparisonState>('noiseMap/setComparison');
