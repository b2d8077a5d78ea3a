import type {Channel} from 'redux-saga';
import {cancel, fork, put, select, take} from 'typed-redux-saga';

import {createOctaveAnalyser} from '../../../core/acoustics/spectrum';
import type {LevelCalibration} from '../../../core/acoustics/statistics';
import type {EndReason} from '../../../core/contracts/enums';
import {MAX_NOTE_LENGTH} from '../../../core/contracts/sessionLimits';
import {truncateText} from '../../../core/contracts/text';
import {computeCellId} from '../../../core/geo/cell';
import {CAPTURE_SAMPLE_RATE_HZ, MicrophoneBusyError} from '../../Services/AudioCaptureService';
import {createSessionChain, type SessionChain} from '../../Services/Measurement/SessionChain';
import {
  setCheckpointFailed,
  setMeasurementStatus,
  setReading,
  setRecordingStatus,
  setSpectrum,
  stopMeasurement,
} from '../../Stores/Measurement/Actions';
import {selectIsMeasuring, selectIsSpectrumVisible} from '../../Stores/Measurement/Selectors';
import {selectIsForeground} from '../../Stores/Runtime/Selectors';
import {selectSettings} from '../../Stores/Settings/Selectors';
import {getDependencies} from '../SagaContext';
import type {CaptureEvent} from './CaptureSaga';
import type {MeasurementRun} from './MeasurementRun';

const SPECTRUM_INTERVAL_SAMPLE_COUNT = CAPTURE_SAMPLE_RATE_HZ / 4;

function* createChain(run: MeasurementRun, calibration: LevelCalibration) {
  const {deviceInfo} = yield* getDependencies();
  return createSessionChain({
    storage: run.storage,
    audioMode: run.audioMode,
    // The sample clock can run ahead of the system clock, and a night's sessions must not overlap.
    startedAt: Math.max(run.endedAt, Math.round(Date.now() / 1000) * 1000),
    endsAt: run.night?.endsAt ?? null,
    eventThresholdDb: (yield* select(selectSettings)).eventThresholdDb,
    fixedFields: {
      ...calibration,
      calibrationMethod: run.calibration.method,
      deviceModel: deviceInfo.getModel(),
      nightId: run.night?.nightId ?? null,
    },
    getEditableFields: () => ({
      note: truncateText(run.note, MAX_NOTE_LENGTH),
      lat: run.position?.lat ?? null,
      lon: run.position?.lon ?? null,
      cellId: run.position && computeCellId(run.position),
    }),
    onReading: run.liveStatistics.addReading,
    onSecond: run.liveStatistics.addSecond,
    onSessionEnd: run.saveQueue.enqueueSave,
    onCheckpointResult: error => run.actionChannel.put(setCheckpointFailed(error !== null)),
    onRecordingStop: reason => run.actionChannel.put(setRecordingStatus(reason)),
  });
}

function* processCaptureEvents(
  run: MeasurementRun,
  chain: SessionChain,
  calibration: LevelCalibration,
  events: Channel<CaptureEvent>,
) {
  let spectrum: {analyser: ReturnType<typeof createOctaveAnalyser>; sampleCount: number} | null = null;
  for (;;) {
    const event = yield* take(events);
    if (event === 'stop') return 'user';
    if (event === 'interruption' && !chain.hasSamples()) throw new MicrophoneBusyError('Interrupted before any audio');
    if (typeof event === 'string') return 'interruption';
    const endReason = chain.processSamples(event);
    if (endReason) return endReason;

    const isForeground = yield* select(selectIsForeground);
    const reading = isForeground && run.liveStatistics.takeReading();
    if (reading) yield* put(setReading(reading));

    if (!isForeground || !(yield* select(selectIsSpectrumVisible))) {
      spectrum = null;
      continue;
    }
    spectrum ??= {analyser: createOctaveAnalyser(calibration), sampleCount: 0};
    spectrum.analyser.process(event);
    spectrum.sampleCount += event.length;
    if (spectrum.sampleCount < SPECTRUM_INTERVAL_SAMPLE_COUNT) continue;
    spectrum.sampleCount = 0;
    yield* put(setSpectrum(spectrum.analyser.readLevelsDb()));
  }
}

/** Meters one capture until it ends, queues its sessions for saving and returns the end reason. */
export function* meterCapture(run: MeasurementRun, events: Channel<CaptureEvent>) {
  // Stop was pressed while the microphone was opening.
  if (!(yield* select(selectIsMeasuring))) return 'user';
  const {audioCapture} = yield* getDependencies();
  const calibration = {fullScaleDb: audioCapture.fullScaleDb, offsetDb: run.calibration.offsetDb};
  const chain = yield* createChain(run, calibration);
  // Stop joins the chunks' queue, so that every chunk before it is metered.
  const stopTask = yield* fork(function* forwardStop() {
    yield* take(stopMeasurement);
    yield* put(events, 'stop');
  });
  yield* put(setRecordingStatus(run.audioMode === 'off' ? 'off' : 'recording'));
  yield* put(setMeasurementStatus('measuring'));
  let endReason: EndReason = 'interruption';
  try {
    endReason = yield* processCaptureEvents(run, chain, calibration, events);
    return endReason;
  } finally {
    chain.endSession(endReason);
    run.endedAt = chain.getEndedAt();
    yield* cancel(stopTask);
  }
}
