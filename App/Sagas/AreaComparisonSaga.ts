import {all, call, put, select} from 'typed-redux-saga';

import {AREA_RADIUS_M, computeAreaLevel} from '../../core/geo/areaLevel';
import {getCellCentre, type Coordinates} from '../../core/geo/cell';
import {getCircleBounds} from '../../core/geo/distance';
import {PERIOD_FILTERS, type PeriodFilter} from '../../core/geo/periods';
import {getBackendErrorMessage} from '../Helpers/BackendErrorMessage';
import {fetchMapCells} from '../Services/Backend/MapApi';
import {selectPinnedCellIds} from '../Stores/MapCache/Selectors';
import {setComparison} from '../Stores/NoiseMap/Actions';
import type {AreaLevels} from '../Stores/NoiseMap/InitialState';
import {readMapData} from './MapRequests';

function* fetchPeriodLevel(centre: Coordinates, period: PeriodFilter) {
  const box = getCircleBounds(centre, AREA_RADIUS_M + 1);
  const {cells} = yield* readMapData((backend, cacheKey) => fetchMapCells(backend, box, period, cacheKey));
  return [period, computeAreaLevel(cells, centre)] as const;
}

function* fetchAreaLevels(cellId: string | null) {
  if (cellId === null) return null;
  const entries = yield* all(PERIOD_FILTERS.map(period => call(fetchPeriodLevel, getCellCentre(cellId), period)));
  return Object.fromEntries(entries) as AreaLevels;
}

export function* compareAreas() {
  const pinnedCellIds = yield* select(selectPinnedCellIds);
  try {
    const [A, B] = yield* all([call(fetchAreaLevels, pinnedCellIds.A), call(fetchAreaLevels, pinnedCellIds.B)]);
    yield* put(setComparison({status: 'ready', areas: {A, B}}));
  } catch (error) {
    yield* put(setComparison({status: 'failed', message: getBackendErrorMessage(error)}));
  }
}
