import {Linking} from 'react-native';
import {call, delay, fork, put, race, select, take, takeEvery, takeLatest, takeLeading} from 'typed-redux-saga';

import {getViewportBounds} from '../../core/geo/viewport';
import {i18n} from '../Localization';
import {hasErrorKind} from '../Services/Backend/BackendError';
import {fetchMapCell, fetchMapCells} from '../Services/Backend/MapApi';
import {invalidateMapCache, setCellSnapshot, setPeriod} from '../Stores/MapCache/Actions';
import {selectCellSnapshot, selectPeriod} from '../Stores/MapCache/Selectors';
import {
  closeMap,
  loadComparison,
  locateUser,
  openAttributionLink,
  openMap,
  refreshMap,
  setCamera,
  setCellDetail,
  setCellsStatus,
  setSelectedCell,
  setViewSize,
  showCell,
} from '../Stores/NoiseMap/Actions';
import {selectSelectedCellId, selectViewport} from '../Stores/NoiseMap/Selectors';
import {setForeground, setNetworkStatus} from '../Stores/Runtime/Actions';
import {selectIsOnline} from '../Stores/Runtime/Selectors';
import {compareAreas} from './AreaComparisonSaga';
import {initialiseCamera, moveToCell, requestUserPosition} from './MapCameraSaga';
import {readMapData} from './MapRequests';
import {reportFailure} from './SagaContext';

const DEBOUNCE_MS = 200;
/** The server rebuilds roll-up tiles within a second of a change. */
const ROLL_UP_DELAY_MS = 1000;

function* loadCells(debounceMs = 0) {
  if (yield* select(selectIsOnline)) yield* put(setCellsStatus('loading'));
  yield* delay(debounceMs);
  const viewport = yield* select(selectViewport);
  if (!viewport) return;
  const box = getViewportBounds(viewport);
  const period = yield* select(selectPeriod);
  try {
    const mapCells = yield* readMapData((backend, cacheKey) => fetchMapCells(backend, box, period, cacheKey));
    yield* put(setCellSnapshot({...mapCells, period}));
  } catch {
    yield* put(setCellsStatus('unavailable'));
  }
}

function* loadCellDetail() {
  const cellId = yield* select(selectSelectedCellId);
  if (cellId === null) return;
  try {
    const cell = yield* readMapData((backend, cacheKey) => fetchMapCell(backend, cellId, cacheKey));
    yield* put(setCellDetail({status: 'ready', cell}));
  } catch (error) {
    yield* put(setCellDetail({status: hasErrorKind(error, 'not_found') ? 'empty' : 'failed'}));
  }
}

function* showOwnChange() {
  yield* put(refreshMap());
  yield* delay(ROLL_UP_DELAY_MS);
  if ((yield* select(selectCellSnapshot))?.tileLevel !== 0) yield* put(refreshMap());
}

function* watchOpenMap() {
  const gestureActions = [setCamera, setViewSize];
  yield* takeLatest([...gestureActions, setPeriod, refreshMap, setNetworkStatus], action =>
    loadCells(gestureActions.some(creator => creator.match(action)) ? DEBOUNCE_MS : 0),
  );
  yield* takeLatest([setSelectedCell, refreshMap, setNetworkStatus], loadCellDetail);
  yield* takeEvery(setForeground, function* refreshOnReturn({payload: isForeground}) {
    if (isForeground) yield* put(refreshMap());
  });
  yield* put(refreshMap());
}

function* openLink(url: string) {
  try {
    yield* call(() => Linking.openURL(url));
  } catch (error) {
    yield* reportFailure(i18n.t('map.linkUnavailable'), error);
  }
}

export function* watchMapRequests() {
  yield* takeLatest(openMap, function* runMap() {
    yield* fork(initialiseCamera);
    yield* race([call(watchOpenMap), take(closeMap)]);
  });
  yield* takeLatest(showCell, ({payload: cellId}) => moveToCell(cellId));
  yield* takeLatest(invalidateMapCache, showOwnChange);
  yield* takeLeading(locateUser, requestUserPosition);
  yield* takeLatest(loadComparison, compareAreas);
  yield* takeLeading(openAttributionLink, ({payload: url}) => openLink(url));
}
