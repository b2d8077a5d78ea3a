import {call, put, select, takeEvery, takeLatest} from 'typed-redux-saga';

import {i18n} from '../Localization';
import {listSessionIds, listSessions} from '../Services/Storage/SessionQueries';
import {
  loadHistory,
  loadNextHistoryPage,
  selectAllMatches,
  setHistoryFailure,
  setHistoryFilter,
  setHistorySessions,
  setMatchingSessionIds,
  toggleNight,
  toggleSessions,
} from '../Stores/History/Actions';
import {selectHistory} from '../Stores/History/Selectors';
import {notifyDataChange} from '../Stores/Runtime/Actions';
import {loadLocalList} from './LocalListLoading';
import {getActiveStorage, reportFailure} from './SagaContext';

function* loadSessions() {
  const {filter} = yield* select(selectHistory);
  yield* loadLocalList({
    selectList: selectHistory,
    readPage: (executor, page) => listSessions(executor, filter, page),
    requestNextPage: loadNextHistoryPage,
    setItems: setHistorySessions,
    setLoadFailure: setHistoryFailure,
  });
}

/** Queries the database, since a selection includes matches that are not loaded. Returns null on failure. */
function* findMatchingIds(nightId?: string) {
  const {filter} = yield* select(selectHistory);
  try {
    const {database} = yield* getActiveStorage();
    return yield* call(listSessionIds, database, {...filter, nightId});
  } catch (error) {
    yield* reportFailure(i18n.t('history.loadFailed'), error);
    return null;
  }
}

function* updateSelection(shouldSelectAll: boolean) {
  if (!(yield* select(selectHistory)).selection) return;
  const sessionIds = yield* findMatchingIds();
  if (sessionIds) yield* put(setMatchingSessionIds({sessionIds, shouldSelectAll}));
}

function* toggleNightSessions({payload: nightId}: ReturnType<typeof toggleNight>) {
  const sessionIds = yield* findMatchingIds(nightId);
  if (sessionIds) yield* put(toggleSessions(sessionIds));
}

export function* watchHistoryRequests() {
  yield* takeLatest([loadHistory, setHistoryFilter, notifyDataChange], loadSessions);
  yield* takeLatest([setHistoryFilter, notifyDataChange], () => updateSelection(false));
  yield* takeLatest(selectAllMatches, () => updateSelection(true));
  yield* takeEvery(toggleNight, toggleNightSessions);
}
