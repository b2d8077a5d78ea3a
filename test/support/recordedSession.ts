import {setImmediate as waitForNextTask} from 'node:timers/promises';

import {createRecorder} from '../../App/Services/Audio/Recorder';
import {CAPTURE_SAMPLE_RATE_HZ} from '../../App/Services/AudioCaptureService';
import {finaliseRecording} from '../../App/Services/Storage/RecordingRepository';
import type {ScopeStorage} from '../../App/Services/Storage/ScopeStorage';
import type {NewSession} from '../../App/Services/Storage/SessionRepository';
import {insertSampleSessions} from '../../dev/seed/sampleSessions';
import {createToneGenerator, readSamples} from '../../dev/sound/generators';

const LEVELS = {levelDb: 60, crestDb: 0.1, bassDb: 1.2};
const TONE_SAMPLES = readSamples(createToneGenerator(LEVELS.levelDb), CAPTURE_SAMPLE_RATE_HZ);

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
  for (let secondIndex = 0; secondIndex < durationSec; secondIndex++) {
    recorder.write(getSamples?.(secondIndex) ?? TONE_SAMPLES);
    if (isEventSecond?.(secondIndex)) recorder.markEventSecond(secondIndex);
    await waitForNextTask();
  }
  await recorder.finish();
  const recording = await finaliseRecording(storage, id);
  if (!recording) throw new Error('isEventSecond must select at least one second');

  const sample = {...LEVELS, ...recording, id, startedAt, durationSec, utcOffsetMinutes: 540, ...fields};
  const [session] = await insertSampleSessions(storage, [sample]);
  return {...session, ...recording};
}
