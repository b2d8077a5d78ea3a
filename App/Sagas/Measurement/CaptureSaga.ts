import {buffers, channel, type Channel} from 'redux-saga';
import {call, type SagaGenerator} from 'typed-redux-saga';

import {CAPTURE_TIMEOUT_SEC} from '../../Services/AudioCaptureService';
import {getDependencies} from '../SagaContext';

export type CaptureEvent = Int16Array | 'interruption' | 'timeout' | 'stop';

/** Holds the microphone while `consumeEvents` runs. Throws MicrophoneBusyError when another app has it. */
export function* captureAudio<Result>(consumeEvents: (events: Channel<CaptureEvent>) => SagaGenerator<Result>) {
  const {audioCapture} = yield* getDependencies();
  const events = channel<CaptureEvent>(buffers.expanding());
  // Counting ticks, unlike one long timer, does not expire while chunks wait behind a blocked JavaScript thread.
  let idleTickCount = 0;
  let watchdog: ReturnType<typeof setInterval> | undefined;
  try {
    yield* call(() =>
      audioCapture.start({
        onChunk(samples) {
          idleTickCount = 0;
          events.put(samples);
        },
        onInterruption: () => events.put('interruption'),
      }),
    );
    watchdog = setInterval(() => ++idleTickCount === CAPTURE_TIMEOUT_SEC && events.put('timeout'), 1000);
    return yield* call(consumeEvents, events);
  } finally {
    clearInterval(watchdog);
    events.close();
    yield* call(() => audioCapture.stop());
  }
}
