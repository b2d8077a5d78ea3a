import type {Saga} from 'redux-saga';
import {all, call, delay, fork, takeLatest} from 'typed-redux-saga';

import {setAccountScope} from '../Stores/Runtime/Actions';
import {watchAccountRequests} from './AccountSaga';
import {bootstrapApp} from './BootstrapSaga';
import {watchCalibrationRequests} from './CalibrationSaga';
import {watchCommunityRequests} from './CommunitySaga';
import {watchDataExportRequests} from './DataExportSaga';
import {watchDeviceState} from './DeviceStateSaga';
import {watchDiaryRequests} from './DiarySaga';
import {watchHistoryRequests} from './HistorySaga';
import {watchMapSharingRequests} from './MapSharingSaga';
import {watchMeasurementRequests} from './MeasurementSaga';
import {watchModerationRequests} from './ModerationSaga';
import {watchNightSummaryRequests} from './NightSummarySaga';
import {watchMapRequests} from './NoiseMapSaga';
import {watchPermissionRequests} from './PermissionSaga';
import {watchPlaybackRequests} from './PlaybackSaga';
import {watchPushRequests} from './PushSaga';
import {watchReportRequests} from './ReportSaga';
import {removeOrphanFiles} from './ScopeSaga';
import {watchSessionDetailRequests} from './SessionDetailSaga';
import {watchSyncRequests} from './SyncSaga';

const RESTART_DELAY_MS = 1000;

const GLOBAL_WATCHERS: Saga[] = [
  watchDeviceState,
  watchPermissionRequests,
  watchMeasurementRequests,
  watchAccountRequests,
  watchMapRequests,
  watchCommunityRequests,
  watchPushRequests,
];

/** Cancelled and restarted when the account scope changes, so that no result reaches another scope's state. */
const SCOPE_WATCHERS: Saga[] = [
  removeOrphanFiles,
  watchCalibrationRequests,
  watchHistoryRequests,
  watchSessionDetailRequests,
  watchPlaybackRequests,
  watchReportRequests,
  watchDiaryRequests,
  watchNightSummaryRequests,
  watchSyncRequests,
  watchDataExportRequests,
  watchMapSharingRequests,
  watchModerationRequests,
];

/** An uncaught error in one feature must not cancel the others, least of all a running measurement. */
function* superviseWatcher(watcher: Saga) {
  for (;;) {
    try {
      yield* call(watcher);
      return;
    } catch (error) {
      console.error(`Saga ${watcher.name} failed`, error);
      yield* delay(RESTART_DELAY_MS);
    }
  }
}

function* runWatchers(watchers: Saga[]) {
  yield* all(watchers.map(watcher => call(superviseWatcher, watcher)));
}

export function* runRootSaga() {
  yield* takeLatest(setAccountScope, () => runWatchers(SCOPE_WATCHERS));
  yield* fork(runWatchers, GLOBAL_WATCHERS);
  yield* call(bootstrapApp);
}
