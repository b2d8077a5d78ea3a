import {createAction} from '@reduxjs/toolkit';

import {MAP_CACHE_MAX_AGE_SEC} from '../../../core/contracts/map';
import type {PeriodFilter} from '../../../core/geo/periods';
import type {AreaName, CellSnapshot} from './InitialState';

export const setPeriod = createAction<PeriodFilter>('mapCache/setPeriod');
// Immer skips a frozen value; otherwise it would visit and freeze each of up to 4,096 cells.
export const setCellSnapshot = createAction('mapCache/setCellSnapshot', (snapshot: CellSnapshot) => ({
  payload: Object.freeze(snapshot),
}));
export const setPinnedCell = createAction<{areaName: AreaName; cellId: string | null}>('mapCache/setPinnedCell');
/** Follows the member's own share or withdrawal. Twice the maximum age also covers responses that were in transit. */
export const invalidateMapCache = createAction('mapCache/invalidateMapCache', () => ({
  payload: Date.now() + 2 * MAP_CACHE_MAX_AGE_SEC * 1000,
}));
