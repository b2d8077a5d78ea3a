import type {RootState} from '..';

export const selectLastView = (state: RootState) => state.mapCache.lastView;
export const selectPeriod = (state: RootState) => state.mapCache.period;
export const selectCellSnapshot = (state: RootState) => state.mapCache.snapshot;
export const selectPinnedCellIds = (state: RootState) => state.mapCache.pinnedCellIds;
export const selectCacheBypassUntil = (state: RootState) => state.mapCache.cacheBypassUntil;
