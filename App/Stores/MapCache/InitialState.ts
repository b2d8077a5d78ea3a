import type {MapCells} from '../../../core/contracts/map';
import type {PeriodFilter} from '../../../core/geo/periods';

export const AREA_NAMES = ['A', 'B'] as const;
export type AreaName = (typeof AREA_NAMES)[number];

export interface CellSnapshot extends MapCells {
  period: PeriodFilter;
}

/** Persisted without encryption, so every position is a cell ID. */
interface MapCacheState {
  lastView: {cellId: string; zoom: number} | null;
  period: PeriodFilter;
  snapshot: CellSnapshot | null;
  pinnedCellIds: Record<AreaName, string | null>;
  /** Until this instant, an HTTP cache may hold responses that predate the member's latest share or withdrawal. */
  cacheBypassUntil: number;
}

export const initialMapCacheState: MapCacheState = {
  lastView: null,
  period: 'all',
  snapshot: null,
  pinnedCellIds: {A: null, B: null},
  cacheBypassUntil: 0,
};
