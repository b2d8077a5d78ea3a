import type {MapCellDetail} from '../../../core/contracts/map';
import type {AreaLevel} from '../../../core/geo/areaLevel';
import type {Coordinates} from '../../../core/geo/cell';
import type {PeriodFilter} from '../../../core/geo/periods';
import type {Camera, ViewSize} from '../../../core/geo/viewport';
import type {AreaName} from '../MapCache/InitialState';

export type CellsStatus = 'loading' | 'ready' | 'unavailable';

export type CellDetailState = {status: 'loading' | 'empty' | 'failed'} | {status: 'ready'; cell: MapCellDetail};

/** An area is null without a pin or without readings. */
export type PeriodComparison = {period: PeriodFilter} & Record<AreaName, AreaLevel | null>;

export type ComparisonState =
  {status: 'loading'} | {status: 'failed'; message: string} | {status: 'ready'; periods: PeriodComparison[]};

interface NoiseMapState {
  camera: Camera | null;
  viewSize: ViewSize | null;
  cellsStatus: CellsStatus;
  /** True until a request succeeds, and again once one has failed. */
  isStale: boolean;
  userPosition: Coordinates | null;
  isLocating: boolean;
  selectedCellId: string | null;
  cellDetail: CellDetailState;
  /** The area for which the user is choosing a spot. */
  pickingAreaName: AreaName | null;
  comparison: ComparisonState;
}

export const initialNoiseMapState: NoiseMapState = {
  camera: null,
  viewSize: null,
  cellsStatus: 'loading',
  isStale: true,
  userPosition: null,
  isLocating: false,
  selectedCellId: null,
  cellDetail: {status: 'loading'},
  pickingAreaName: null,
  comparison: {status: 'loading'},
};
