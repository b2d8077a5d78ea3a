import type {Action} from '@reduxjs/toolkit';
import {buffers, type TakeableChannel} from 'redux-saga';
import {actionChannel, call, delay, flush, put, race, select, take, takeLatest} from 'typed-redux-saga';

import {getBackendErrorMessage} from '../Helpers/BackendErrorMessage';
import {computeBackoffMs} from '../Helpers/Backoff';
import {i18n} from '../Localization';
import type {SyncProgress} from '../Models/SyncStatus';
import {BackendError, hasErrorKind} from '../Services/Backend/BackendError';
import type {ScopeStorage} from '../Services/Storage/ScopeStorage';
import {uploadRecordings} from '../Services/Sync/AudioUpload';
import {syncRecords} from '../Services/Sync/RecordSync';
import {getSyncSummary, requeueRejectedItems} from '../Services/Sync/SyncRepository';
import {selectIsSignedIn} from '../Stores/Account/Selectors';
import {notifyDataChange, setForeground, setNetworkStatus} from '../Stores/Runtime/Actions';
import {selectIsOnline} from '../Stores/Runtime/Selectors';
import {isSettingUpdate} from '../Stores/Settings/Actions';
import {finishSync, requestSync, setSyncProgress, setSyncSummary} from '../Stores/Sync/Actions';
import {selectCanUploadLargeRecordings} from '../Stores/Sync/Selectors';
import {runAsyncTask, type TaskContext} from './AsyncTask';
import {getActiveStorage, getDependencies} from './SagaContext';

const isLocalChange = (action: Action) => notifyDataChange.match(action) && action.payload.origin === 'local';

const isSyncTrigger = (action: Action) =>
  requestSync.match(action) ||
  setNetworkStatus.match(action) ||
  (setForeground.match(action) && action.payload) ||
  isLocalChange(action) ||
  isSettingUpdate(action, 'isMeteredUploadAllowed');

const createSyncOptions = ({dispatch, signal}: TaskContext) => ({
  signal,
  onProgress: (progress: SyncProgress) => dispatch(setSyncProgress(progress)),
  onDataChange: () => dispatch(notifyDataChange({origin: 'sync'})),
});

function* refreshSummary({database}: ScopeStorage) {
  yield* put(setSyncSummary(yield* call(getSyncSummary, database)));
}

/** A trigger interrupts the resumable uploads, so that a record never waits for audio. Returns that trigger. */
function* runSync(storage: ScopeStorage, triggers: TakeableChannel<Action>) {
  yield* call(refreshSummary, storage);
  if (!(yield* select(selectIsOnline))) return undefined;
  const backend = (yield* getDependencies()).backend.bindScope(storage.accountScope);
  yield* runAsyncTask(context => syncRecords(storage, backend, createSyncOptions(context)));
  yield* call(refreshSummary, storage);

  const canUploadLargeRecordings = yield* select(selectCanUploadLargeRecordings);
  const uploadTask = (context: TaskContext) =>
    uploadRecordings(storage, backend, {...createSyncOptions(context), canUploadLargeRecordings});
  return (yield* race({trigger: take(triggers), upload: call(runAsyncTask, uploadTask)})).trigger;
}

function getSyncErrorMessage(error: unknown): string | null {
  // The account saga is about to leave this scope.
  if (error === undefined || hasErrorKind(error, 'cancelled', 'unauthorised')) return null;
  if (error instanceof BackendError) return getBackendErrorMessage(error);
  console.warn('Sync failed', error);
  return i18n.t('sync.storageFailed');
}

/** Syncs at once, then after each trigger and, following a failure, with backoff. */
export function* watchSyncRequests() {
  if (!(yield* select(selectIsSignedIn))) return;
  const triggers = yield* actionChannel<Action>(isSyncTrigger, buffers.expanding());
  try {
    const storage = yield* getActiveStorage();
    // The counts must not wait for a slow request, since the sign-out warning depends on them.
    yield* takeLatest(isLocalChange, refreshSummary, storage);
    let trigger: Action | undefined;
    for (let retryCount = 0; ;) {
      const isUserRequest = [trigger, ...(yield* flush(triggers))].some(requestSync.match);
      let failure: unknown;
      try {
        if (isUserRequest) yield* call(requeueRejectedItems, storage.database);
        trigger = yield* runSync(storage, triggers);
        retryCount = 0;
        if (trigger) continue;
      } catch (error) {
        failure = error;
      }
      yield* call(refreshSummary, storage);
      yield* put(finishSync({errorMessage: getSyncErrorMessage(failure)}));
      if (failure === undefined || hasErrorKind(failure, 'forbidden')) trigger = yield* take(triggers);
      else ({trigger} = yield* race({trigger: take(triggers), retry: delay(computeBackoffMs(retryCount++, failure))}));
    }
  } finally {
    triggers.close();
  }
}
