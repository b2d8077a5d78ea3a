import {call, delay, put, race, select, take, takeLatest} from 'typed-redux-saga';

import {getBackendErrorMessage} from '../Helpers/BackendErrorMessage';
import {i18n} from '../Localization';
import {createPlaybackQueue, type PlaybackQueue, type PlaybackWindow} from '../Services/Audio/PlaybackQueue';
import {openRecording, RecordingError} from '../Services/Audio/RecordingReader';
import {BackendError, hasErrorKind} from '../Services/Backend/BackendError';
import type {ScopeStorage} from '../Services/Storage/ScopeStorage';
import {getSession} from '../Services/Storage/SessionRepository';
import {ensureAudioDownloaded} from '../Services/Sync/AudioDownload';
import {setMeasurementStatus} from '../Stores/Measurement/Actions';
import {selectIsMeasuring} from '../Stores/Measurement/Selectors';
import {
  pausePlayback,
  startPlayback,
  stopPlayback,
  updatePlayback,
  type PlaybackRequest,
} from '../Stores/Playback/Actions';
import {notifyDataChange, showToast} from '../Stores/Runtime/Actions';
import {selectIsForeground} from '../Stores/Runtime/Selectors';
import {runAsyncTask} from './AsyncTask';
import {getActiveBackend} from './BackendAccess';
import {getActiveStorage, getDependencies, reportFailure} from './SagaContext';

const POSITION_INTERVAL_MS = 200;

function getFailureMessage(error: unknown): string {
  if (error instanceof RecordingError) return i18n.t(`playback.errors.${error.kind}`);
  if (hasErrorKind(error, 'not_found')) return i18n.t('playback.errors.notUploaded');
  return error instanceof BackendError ? getBackendErrorMessage(error) : i18n.t('playback.errors.failed');
}

function* openSessionRecording(storage: ScopeStorage, sessionId: string) {
  const backend = yield* getActiveBackend();
  const session = yield* call(getSession, storage.database, sessionId);
  if (!session?.recordingId) throw new RecordingError('missing', `Session ${sessionId} has no recording`);
  yield* runAsyncTask(({dispatch, signal}) =>
    ensureAudioDownloaded(storage, backend, session, {
      signal,
      onProgress: downloadProgress => dispatch(updatePlayback({status: 'downloading', downloadProgress})),
    }),
  );
  if (!session.audioLocalPath) yield* put(notifyDataChange({origin: 'sync'}));
  return yield* call(openRecording, storage, session.recordingId);
}

function* reportPosition({player, startSec}: PlaybackWindow) {
  yield* put(updatePlayback({status: 'playing', positionSec: startSec}));
  for (;;) {
    yield* delay(POSITION_INTERVAL_MS);
    if (!(yield* select(selectIsForeground))) continue;
    yield* put(updatePlayback({positionSec: startSec + (yield* call(() => player.getPositionSec()))}));
  }
}

function* playQueue(queue: PlaybackQueue, {startSec, endSec}: PlaybackRequest) {
  let playedUntilSec: number | null = null;
  for (let nextLoad = queue.loadNextWindow(); ;) {
    const {window, hasSkippedDamage} = yield* call(() => nextLoad);
    if (hasSkippedDamage) {
      yield* put(updatePlayback({hasSkippedDamage}));
      yield* put(showToast({severity: 'error', message: i18n.t('playback.damageSkipped')}));
    } else if (!window && playedUntilSec === null) {
      yield* put(showToast({severity: 'info', message: i18n.t('playback.nothingRecorded')}));
    } else if (window && window.startSec > (playedUntilSec ?? Math.max(0, startSec))) {
      yield* put(updatePlayback({hasSkippedGap: true}));
    }
    if (!window) break;

    const windowEnd = new Promise<void>(resolve => window.player.play(resolve));
    nextLoad = queue.loadNextWindow();
    yield* race([call(() => windowEnd), call(reportPosition, window)]);
    queue.releaseWindow(window);
    playedUntilSec = window.endSec;
  }
  // After a clip, Play continues from its end; after the whole recording, from the start.
  yield* put(updatePlayback({positionSec: endSec === undefined ? 0 : (playedUntilSec ?? 0)}));
}

function* waitForDeletion(storage: ScopeStorage, sessionId: string) {
  do yield* take(notifyDataChange);
  while (yield* call(getSession, storage.database, sessionId));
}

function* waitForMeasurement() {
  while (!(yield* select(selectIsMeasuring))) yield* take(setMeasurementStatus);
}

function* playSession(request: PlaybackRequest) {
  let queue: PlaybackQueue | undefined;
  try {
    const storage = yield* getActiveStorage();
    const reader = yield* call(openSessionRecording, storage, request.sessionId);
    queue = createPlaybackQueue(yield* getDependencies(), reader, request);
    yield* race([call(playQueue, queue, request), call(waitForDeletion, storage, request.sessionId)]);
  } catch (error) {
    if (!hasErrorKind(error, 'cancelled')) yield* call(reportFailure, getFailureMessage(error), error);
  } finally {
    void queue?.close();
  }
}

function* handlePlaybackRequest({payload: request}: ReturnType<typeof startPlayback>) {
  if (yield* select(selectIsMeasuring)) {
    yield* put(showToast({severity: 'info', message: i18n.t('playback.stopMeasuringFirst')}));
  } else {
    // The loudspeaker must never add to a measurement.
    yield* race([call(playSession, request), call(waitForMeasurement), take([pausePlayback, stopPlayback])]);
  }
  yield* put(updatePlayback({status: 'paused'}));
}

export function* watchPlaybackRequests() {
  yield* takeLatest(startPlayback, handlePlaybackRequest);
}
