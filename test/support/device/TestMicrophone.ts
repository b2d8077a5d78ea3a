import {setImmediate as waitForNextTask} from 'node:timers/promises';

import {
  CAPTURE_SAMPLE_RATE_HZ,
  MicrophoneBusyError,
  type CaptureListener,
} from '../../../App/Services/AudioCaptureService';
import {createToneGenerator, FULL_SCALE_DB, readSamples} from '../../../dev/sound/generators';

export function createTestMicrophone() {
  let listener: CaptureListener | null = null;

  const microphone = {
    fullScaleDb: FULL_SCALE_DB,
    isBusy: false,
    startCount: 0,
    get isCapturing() {
      return listener !== null;
    },

    async start(nextListener: CaptureListener) {
      if (microphone.isBusy) throw new MicrophoneBusyError();
      if (listener) throw new Error('Capture is already running');
      microphone.startCount++;
      listener = nextListener;
    },

    async stop() {
      listener = null;
    },

    emitSamples: (samples: Int16Array) => listener?.onChunk(samples),

    /** Faster than real time. It yields after each chunk, so that storage keeps up, and ends early if capture stops. */
    async emitTone({levelDb = 60, frequencyHz = 1000, durationSec = 1, chunkDurationSec = 0.1} = {}) {
      const chunkLength = Math.round(chunkDurationSec * CAPTURE_SAMPLE_RATE_HZ);
      const sampleCount = Math.round(durationSec * CAPTURE_SAMPLE_RATE_HZ);
      // A tone of a whole number of hertz repeats every second.
      const samples = readSamples(createToneGenerator(levelDb, frequencyHz), CAPTURE_SAMPLE_RATE_HZ + chunkLength);
      for (let sampleIndex = 0; sampleIndex < sampleCount && listener; sampleIndex += chunkLength) {
        const offset = sampleIndex % CAPTURE_SAMPLE_RATE_HZ;
        listener.onChunk(samples.slice(offset, offset + Math.min(chunkLength, sampleCount - sampleIndex)));
        await waitForNextTask();
      }
    },

    emitSilence: (durationSec: number): Promise<void> => microphone.emitTone({levelDb: -Infinity, durationSec}),

    emitInterruption() {
      const interruptedListener = listener;
      listener = null;
      interruptedListener?.onInterruption();
    },
  };
  return microphone;
}
