import {setImmediate as waitForNextTask} from 'node:timers/promises';

import {createRecorder} from '../../App/Services/Audio/Recorder';
import {CAPTURE_SAMPLE_RATE_HZ} from '../../App/Services/AudioCaptureService';
import {finaliseRecording} from '../../App/Services/Storage/RecordingRepository';
import type {ScopeStorage} from '../../App/Services/Storage/ScopeStorage';
import {insertSession, type NewSession} from '../../App/Services/Storage/SessionRepository';
import {encodeSeconds} from '../../core/acoustics/levelSeries';
import {createLevelAccumulator} from '../../core/acoustics/statistics';
import {createToneGenerator, FULL_SCALE_DB, readSamples} from '../../dev/sound/generators';

const SECOND = {laeqDb: 60, lafmaxDb: 60.1, lafminDb: 59.9, lceqDb: 61.2, isClipped: false, isAllZero: false};
const TONE_SAMPLES = readSamples(createToneGenerator(SECOND.laeqDb), CAPTURE_SAMPLE_RATE_HZ);

interface RecordedSessionOptions extends Partial<NewSession> {
  /** Returns one second of audio. The default is a 1 kHz tone at 60 dB. */
  getSamples?(secondIndex: number): Int16Array;
  /** Selects events-only recording. */
  isEventSecond?(secondIndex: number): boolean;
}

/** Saves a session with constant levels, whose audio has passed through the real recorder. */
export async function insertRecordedSession(storage: ScopeStorage, options: RecordedSessionOptions = {}) {
  const {getSamples, isEventSecond, durationSec = 20, startedAt = Date.UTC(2026, 2, 1, 13, 0, 50), ...fields} = options;
  const id = storage.crypto.createUuid();
  const recorder = createRecorder(storage, id, {mode: isEventSecond ? 'events' : 'continuous', onStop: console.error});
  const accumulator = createLevelAccumulator();
  for (let secondIndex = 0; secondIndex < durationSec; secondIndex++) {
    recorder.write(getSamples?.(secondIndex) ?? TONE_SAMPLES);
    if (isEventSecond?.(secondIndex)) recorder.markEventSecond(secondIndex);
    accumulator.addSecond(SECOND);
    await waitForNextTask();
  }
  await recorder.finish();
  const recording = await finaliseRecording(storage, id);
  if (!recording) throw new Error('isEventSecond must select at least one second');

  const newSession: NewSession = {
    ...accumulator.getStatistics(),
    ...recording,
    id,
    startedAt,
    endedAt: startedAt + durationSec * 1000,
    utcOffsetMinutes: 540,
    offsetDb: 0,
    fullScaleDb: FULL_SCALE_DB,
    calibrationMethod: 'none',
    deviceModel: 'Test phone',
    endReason: 'user',
    nightId: null,
    note: '',
    reportTag: false,
    lat: null,
    lon: null,
    cellId: null,
    ...fields,
  };
  const session = await storage.database.runTransaction(transaction =>
    insertSession(storage, transaction, newSession, encodeSeconds(Array(durationSec).fill(SECOND))),
  );
  return {...session, ...recording};
}
