import {buffers} from 'redux-saga';
import {actionChannel, call, delay, put, race, select, take, takeEvery, takeLatest} from 'typed-redux-saga';

import {getBackendErrorMessage} from '../Helpers/BackendErrorMessage';
import {computeBackoffMs} from '../Helpers/Backoff';
import {i18n} from '../Localization';
import type {ScopedBackend} from '../Services/Backend/BackendClient';
import {hasErrorCode, hasErrorKind} from '../Services/Backend/BackendError';
import {deleteMapPoint, sendMapPoint} from '../Services/Backend/MapApi';
import {
  confirmShare,
  confirmWithdrawal,
  listPendingShares,
  listPendingWithdrawals,
  listUnconfirmedSessionIds,
  queueSessionShare,
  queueWithdrawal,
  revertRefusedShare,
  type PendingShare,
} from '../Services/Storage/MapSharingRepository';
import {GUEST_SCOPE, type ScopeStorage} from '../Services/Storage/ScopeStorage';
import {invalidateMapCache} from '../Stores/MapCache/Actions';
import {setSharingFailure, setSharingQueue, shareSession, withdrawShare} from '../Stores/MapSharing/Actions';
import {notifyDataChange, setForeground, setNetworkStatus, showToast} from '../Stores/Runtime/Actions';
import {selectAccountScope, selectIsOnline} from '../Stores/Runtime/Selectors';
import {getActiveBackend} from './BackendAccess';
import {getActiveStorage, reportFailure} from './SagaContext';

function* publishQueue() {
  const {database} = yield* getActiveStorage();
  const sharingSessionIds = yield* call(listUnconfirmedSessionIds, database);
  const withdrawals = yield* call(listPendingWithdrawals, database);
  yield* put(setSharingQueue({sharingSessionIds, withdrawingSessionIds: withdrawals.map(point => point.sessionId)}));
}

function* changeQueue(change: (storage: ScopeStorage) => Promise<unknown>) {
  try {
    yield* call(change, yield* getActiveStorage());
    yield* publishQueue();
    yield* put(notifyDataChange({origin: 'local'}));
  } catch (error) {
    yield* reportFailure(i18n.t('common.saveFailed'), error);
  }
}

function* sendShare(storage: ScopeStorage, backend: ScopedBackend, share: PendingShare) {
  try {
    yield* call(sendMapPoint, backend, share.pointId, share.point);
    yield* call(confirmShare, storage.database, share);
  } catch (error) {
    if (!hasErrorKind(error, 'invalid', 'forbidden', 'conflict')) throw error;
    yield* call(revertRefusedShare, storage, share);
    yield* put(notifyDataChange({origin: 'local'}));
    if (hasErrorCode(error, 'point_withdrawn')) return;
    const message = hasErrorKind(error, 'invalid') ? i18n.t('mapSharing.refused') : getBackendErrorMessage(error);
    yield* put(showToast({severity: 'error', message}));
  }
}

/** Withdrawals go first: the daily limit on shares must not delay them. */
function* sendQueue() {
  const storage = yield* getActiveStorage();
  const backend = yield* getActiveBackend();
  const withdrawals = yield* call(listPendingWithdrawals, storage.database);
  let hasSentRequests = withdrawals.length > 0;
  try {
    for (const {pointId} of withdrawals) {
      yield* call(deleteMapPoint, backend, pointId);
      yield* call(confirmWithdrawal, storage.database, pointId);
    }
    for (const share of yield* call(listPendingShares, storage.database)) {
      hasSentRequests = true;
      yield* sendShare(storage, backend, share);
    }
  } finally {
    if (hasSentRequests) yield* put(invalidateMapCache());
  }
}

export function* watchMapSharingRequests() {
  if ((yield* select(selectAccountScope)) === GUEST_SCOPE) return;
  yield* takeEvery(shareSession, ({payload}) => changeQueue(storage => queueSessionShare(storage, payload)));
  yield* takeEvery(withdrawShare, ({payload}) => changeQueue(storage => queueWithdrawal(storage, payload)));
  yield* takeLatest([notifyDataChange, setSharingFailure], publishQueue);

  const triggers = yield* actionChannel([notifyDataChange, setNetworkStatus, setForeground], buffers.sliding(1));
  for (let retryCount = 0; ;) {
    try {
      if (yield* select(selectIsOnline)) yield* sendQueue();
      retryCount = 0;
      yield* put(setSharingFailure(null));
      yield* take(triggers);
    } catch (error) {
      yield* put(setSharingFailure(getBackendErrorMessage(error)));
      yield* race([take(triggers), delay(computeBackoffMs(retryCount++, error))]);
    }
  }
}
