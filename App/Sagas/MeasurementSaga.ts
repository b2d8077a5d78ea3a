import {all, call, cancel, delay, fork, put, race, select, take, takeEvery} from 'typed-redux-saga';

import {MIN_SESSION_DURATION_SEC} from '../../core/contracts/sessionLimits';
import {formatTime} from '../Helpers/Formatting';
import {i18n} from '../Localization';
import type {AudioMode, NightPlan} from '../Models/Measurement';
import {MicrophoneBusyError} from '../Services/AudioCaptureService';
import {validateNightEnd} from '../Services/Measurement/SessionSchedule';
import {
  discardUnsavedSessions,
  retrySave,
  setLocationStatus,
  setMeasurementStatus,
  setNote,
  setRunDetails,
  startMeasurement,
  startNight,
  stopMeasurement,
} from '../Stores/Measurement/Actions';
import {selectIsMeasuring, selectMeasurementScope, selectMeasurementStatus} from '../Stores/Measurement/Selectors';
import {setPermissionStatus} from '../Stores/Permissions/Actions';
import {selectPermissionStatus} from '../Stores/Permissions/Selectors';
import {setForeground, showToast} from '../Stores/Runtime/Actions';
import {updateSettings} from '../Stores/Settings/Actions';
import {selectSettings} from '../Stores/Settings/Selectors';
import {forwardActions} from './ActionForwarding';
import {getPositionFix} from './LocationSaga';
import {captureAudio} from './Measurement/CaptureSaga';
import {createMeasurementRun, type MeasurementRun} from './Measurement/MeasurementRun';
import {meterCapture} from './Measurement/MeteringSaga';
import {announceOutcome, openOutcome} from './Measurement/OutcomeSaga';
import {ensurePermission} from './PermissionSaga';
import {getDependencies, reportFailure} from './SagaContext';

const RESUME_INTERVAL_MS = 5000;

function* locateRun(run: MeasurementRun) {
  while ((yield* select(selectPermissionStatus, 'location')) !== 'granted') yield* take(setPermissionStatus);
  yield* put(setLocationStatus('locating'));
  run.position = yield* getPositionFix();
  yield* put(setLocationStatus(run.position ? 'found' : 'unavailable'));
}

/** Runs concurrently with the capture, so that none of it delays Start or Stop. */
function* watchRunInputs(run: MeasurementRun) {
  yield* all([
    takeEvery(setNote, ({payload: note}) => void (run.note = note)),
    forwardActions(run.actionChannel),
    call(locateRun, run),
  ]);
}

/** After an interruption, tries the microphone until it is free, the night is over or the user stops. */
function* resumeNight(run: MeasurementRun, {endsAt}: NightPlan) {
  while (yield* select(selectIsMeasuring)) {
    yield* put(setMeasurementStatus('resuming'));
    yield* race([delay(RESUME_INTERVAL_MS), take([stopMeasurement, setForeground])]);
    const remainingMs = endsAt - Math.max(Date.now(), run.endedAt);
    if (remainingMs < MIN_SESSION_DURATION_SEC * 1000 || !(yield* select(selectIsMeasuring))) return;
    try {
      if ((yield* captureAudio(events => meterCapture(run, events))) !== 'interruption') return;
    } catch (error) {
      if (!(error instanceof MicrophoneBusyError)) console.warn('Cannot resume the capture', error);
    }
  }
}

function* captureRun(run: MeasurementRun) {
  const {backgroundTask} = yield* getDependencies();
  const {night} = run;
  const description = night
    ? i18n.t('measure.notification.untilTime', {time: formatTime(night.endsAt)})
    : i18n.t('measure.notification.untilStopped');
  try {
    yield* call(() => backgroundTask.start({title: i18n.t('measure.notification.title'), description}));
  } catch (error) {
    yield* reportFailure(i18n.t('measure.backgroundUnavailable'), error);
  }
  const endReason = yield* captureAudio(events => meterCapture(run, events));
  if (night && endReason === 'interruption') yield* resumeNight(run, night);
}

function* saveRun(run: MeasurementRun) {
  const {backgroundTask} = yield* getDependencies();
  for (;;) {
    yield* put(setMeasurementStatus('saving'));
    const isSaved = yield* call(run.saveQueue.flushSaves);
    // The task keeps the process alive until the save has been attempted.
    yield* call(() => backgroundTask.stop());
    if (isSaved) return;
    yield* put(setMeasurementStatus('unsaved'));
    if (discardUnsavedSessions.match(yield* take([retrySave, discardUnsavedSessions]))) return;
  }
}

function* runMeasurement(audioMode: AudioMode, night: NightPlan | null) {
  if (!(yield* ensurePermission('microphone'))) return null;
  const run = yield* createMeasurementRun(audioMode, night);
  const {accountScope} = run.storage;
  yield* put(setRunDetails({accountScope, night, calibration: run.calibration}));
  if (night) yield* put(updateSettings({unseenNight: {nightId: night.nightId, accountScope}}));
  const inputTask = yield* fork(watchRunInputs, run);
  try {
    yield* captureRun(run);
  } finally {
    yield* saveRun(run);
    yield* cancel(inputTask);
    yield* announceOutcome(run);
  }
  return run;
}

function* handleStartRequest(request: ReturnType<typeof startMeasurement | typeof startNight>) {
  if (!startNight.match(request)) {
    const {isAudioRecordingEnabled} = yield* select(selectSettings);
    return yield* runMeasurement(isAudioRecordingEnabled ? 'continuous' : 'off', null);
  }
  const {crypto} = yield* getDependencies();
  const {audioMode, endsAt} = request.payload;
  const violation = validateNightEnd(endsAt, Date.now());
  if (!violation) return yield* runMeasurement(audioMode, {nightId: crypto.createUuid(), endsAt});
  yield* put(showToast({severity: 'error', message: i18n.t(`overnight.endTime.${violation}`)}));
  return null;
}

/** Ends a measurement that writes to `accountScope`, and returns once it no longer uses that scope. */
export function* finishActiveMeasurement(accountScope: string) {
  while ((yield* select(selectMeasurementScope)) === accountScope) {
    const isUnsaved = (yield* select(selectMeasurementStatus)) === 'unsaved';
    yield* all([take(setMeasurementStatus), put(isUnsaved ? discardUnsavedSessions() : stopMeasurement())]);
  }
}

/** Requests are not taken while a measurement runs, so a double tap starts one. */
export function* watchMeasurementRequests() {
  for (;;) {
    const request = yield* take<ReturnType<typeof startMeasurement | typeof startNight>>([
      startMeasurement,
      startNight,
    ]);
    yield* put(setMeasurementStatus('starting'));
    try {
      const run = yield* handleStartRequest(request);
      if (run) yield* fork(openOutcome, run);
    } catch (error) {
      yield* reportFailure(
        i18n.t(error instanceof MicrophoneBusyError ? 'measure.microphoneBusy' : 'measure.startFailed'),
        error,
      );
    } finally {
      yield* put(setMeasurementStatus('idle'));
    }
  }
}
