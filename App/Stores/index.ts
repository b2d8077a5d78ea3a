import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';

import type {KeyValueStorage} from '../Services/KeyValueStorage';
import {accountReducer} from './Account/Reducers';
import {calibrationReducer} from './Calibration/Reducers';
import {dataExportReducer} from './DataExport/Reducers';
import {diaryReducer} from './Diary/Reducers';
import {draftsReducer} from './Drafts/Reducers';
import {feedReducer} from './Feed/Reducers';
import {historyReducer} from './History/Reducers';
import {limitsReducer} from './Limits/Reducers';
import {mapCacheReducer} from './MapCache/Reducers';
import {mapSharingReducer} from './MapSharing/Reducers';
import {measurementReducer} from './Measurement/Reducers';
import {moderationReducer} from './Moderation/Reducers';
import {nightSummaryReducer} from './NightSummary/Reducers';
import {noiseMapReducer} from './NoiseMap/Reducers';
import {permissionsReducer} from './Permissions/Reducers';
import {playbackReducer} from './Playback/Reducers';
import {postDetailReducer} from './PostDetail/Reducers';
import {reportsReducer} from './Reports/Reducers';
import {runtimeReducer} from './Runtime/Reducers';
import {sessionDetailReducer} from './SessionDetail/Reducers';
import {settingsReducer} from './Settings/Reducers';
import {syncReducer} from './Sync/Reducers';
import {setAccountScope} from './Runtime/Actions';

/** Discards the state when the account scope changes, so that one account never sees another's data. */
function bindToScope<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) => reducer(setAccountScope.match(action) ? undefined : state, action);
}

/** Without `timeout: 0`, a slow read makes redux-persist overwrite the stored state with the initial one. */
const persistState = <State>(key: string, storage: KeyValueStorage, reducer: Reducer<State>) =>
  persistReducer({key, storage, timeout: 0}, reducer);

export const createRootReducer = (storage: KeyValueStorage) =>
  combineReducers({
    runtime: runtimeReducer,
    permissions: permissionsReducer,
    measurement: measurementReducer,
    account: accountReducer,
    noiseMap: noiseMapReducer,
    feed: feedReducer,
    postDetail: postDetailReducer,
    drafts: draftsReducer,

    settings: persistState('settings', storage, settingsReducer),
    mapCache: persistState('mapCache', storage, mapCacheReducer),
    limits: persistState('limits', storage, limitsReducer),

    calibration: bindToScope(calibrationReducer),
    history: bindToScope(historyReducer),
    sessionDetail: bindToScope(sessionDetailReducer),
    playback: bindToScope(playbackReducer),
    reports: bindToScope(reportsReducer),
    diary: bindToScope(diaryReducer),
    nightSummary: bindToScope(nightSummaryReducer),
    sync: bindToScope(syncReducer),
    dataExport: bindToScope(dataExportReducer),
    mapSharing: bindToScope(mapSharingReducer),
    moderation: bindToScope(moderationReducer),
  });

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
