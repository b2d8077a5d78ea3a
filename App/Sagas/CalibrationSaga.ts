import type {Channel} from 'redux-saga';
import {call, put, race, select, take, takeEvery, takeLeading} from 'typed-redux-saga';

import {createMeter, type MeterSecond} from '../../core/acoustics/meter';
import {computeLeq, roundLevel} from '../../core/acoustics/statistics';
import {i18n} from '../Localization';
import {CAPTURE_SAMPLE_RATE_HZ, MicrophoneBusyError} from '../Services/AudioCaptureService';
import {loadCalibration, saveCalibration} from '../Services/Storage/CalibrationRepository';
import {
  changeCalibration,
  resetComparison,
  setCalibration,
  setComparison,
  startComparison,
} from '../Stores/Calibration/Actions';
import {COMPARISON_DURATION_SEC, type Comparison} from '../Stores/Calibration/InitialState';
import {selectIsMeasuring} from '../Stores/Measurement/Selectors';
import {captureAudio, type CaptureEvent} from './Measurement/CaptureSaga';
import {ensurePermission} from './PermissionSaga';
import {getActiveStorage, getDependencies, reportFailure} from './SagaContext';

/** Below this, the microphone's own noise would bias the offset. */
const MIN_COMPARISON_LEVEL_DB = 35;
const MAX_STEADY_RANGE_DB = 6;

function* showStoredCalibration() {
  const {scopeManager} = yield* getDependencies();
  yield* put(setCalibration(yield* call(loadCalibration, yield* getActiveStorage(), scopeManager)));
}

function* storeCalibration({payload: setting}: ReturnType<typeof changeCalibration>) {
  const {deviceInfo} = yield* getDependencies();
  try {
    const calibration = {...setting, deviceModel: deviceInfo.getModel(), updatedAt: Date.now()};
    yield* call(saveCalibration, yield* getActiveStorage(), calibration);
  } catch (error) {
    yield* reportFailure(i18n.t('common.saveFailed'), error);
    yield* showStoredCalibration();
  }
}

function evaluateComparison(seconds: MeterSecond[]): Comparison {
  const levelsDb = seconds.map(second => second.laeqDb);
  const measuredDb = roundLevel(computeLeq(levelsDb));
  if (seconds.some(second => second.isClipped)) return {status: 'failed', cause: 'clipped'};
  if (measuredDb < MIN_COMPARISON_LEVEL_DB) return {status: 'failed', cause: 'too_quiet'};
  return {
    status: 'complete',
    measuredDb,
    isSteady: Math.max(...levelsDb) - Math.min(...levelsDb) <= MAX_STEADY_RANGE_DB,
  };
}

function* meterComparison(events: Channel<CaptureEvent>) {
  const {audioCapture} = yield* getDependencies();
  const seconds: MeterSecond[] = [];
  let levelDb: number | null = null;
  const meter = createMeter(
    {sampleRateHz: CAPTURE_SAMPLE_RATE_HZ, fullScaleDb: audioCapture.fullScaleDb, offsetDb: 0},
    {onReading: readingDb => (levelDb = readingDb), onSecond: second => seconds.push(second)},
  );
  while (seconds.length < COMPARISON_DURATION_SEC) {
    yield* put(setComparison({status: 'measuring', levelDb, progress: seconds.length / COMPARISON_DURATION_SEC}));
    const event = yield* take(events);
    if (typeof event === 'string') throw new Error(`Capture ended early: ${event}`);
    meter.process(event);
  }
  return evaluateComparison(seconds);
}

function* runComparison() {
  try {
    if (yield* select(selectIsMeasuring)) throw new MicrophoneBusyError('A measurement is running');
    const isGranted = yield* ensurePermission('microphone');
    yield* put(
      setComparison(isGranted ? yield* captureAudio(meterComparison) : {status: 'failed', cause: 'permission'}),
    );
  } catch (error) {
    yield* put(setComparison({status: 'failed', cause: error instanceof MicrophoneBusyError ? 'busy' : 'interrupted'}));
  }
}

export function* watchCalibrationRequests() {
  yield* takeEvery(changeCalibration, storeCalibration);
  yield* takeLeading(startComparison, function* compareUntilReset() {
    yield* race([call(runComparison), take(resetComparison)]);
  });
  yield* showStoredCalibration();
}
