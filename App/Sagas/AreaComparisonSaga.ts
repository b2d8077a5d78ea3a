import {all, call, put, select} from 'typed-redux-saga';

import {AREA_RADIUS_M, computeAreaLevel} from '../../core/geo/areaLevel';
import {getCellCentre} from '../../core/geo/cell';
import {getCircleBounds} from '../../core/geo/distance';
import {PERIOD_FILTERS, type PeriodFilter} from '../../core/geo/periods';
import {getBackendErrorMessage} from '../Helpers/BackendErrorMessage';
import {fetchMapCells} from '../Services/Backend/MapApi';
import {AREA_NAMES} from '../Stores/MapCache/InitialState';
import {selectPinnedCellIds} from '../Stores/MapCache/Selectors';
import {setComparison} from '../Stores/NoiseMap/Actions';
import {readMapData} from './MapRequests';

function* fetchAreaLevel(cellId: string | null, period: PeriodFilter) {
  if (cellId === null) return null;
  const centre = getCellCentre(cellId);
  const box = getCircleBounds(centre, AREA_RADIUS_M);
  const {cells} = yield* readMapData((backend, cacheKey) => fetchMapCells(backend, box, period, cacheKey));
  return computeAreaLevel(cells, centre);
}

export function* compareAreas() {
  const pinnedCellIds = yield* select(selectPinnedCellIds);
  try {
    const levels = yield* all(
      PERIOD_FILTERS.flatMap(period => AREA_NAMES.map(name => call(fetchAreaLevel, pinnedCellIds[name], period))),
    );
    const periods = PERIOD_FILTERS.map((period, index) => ({period, A: levels[2 * index], B: levels[2 * index + 1]}));
    yield* put(setComparison({status: 'ready', periods}));
  } catch (error) {
    yield* put(setComparison({status: 'failed', message: getBackendErrorMessage(error)}));
  }
}
