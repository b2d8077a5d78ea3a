import type {IAudioRecord} from 'react-native-audio-record';

import {
  CAPTURE_SAMPLE_RATE_HZ,
  MicrophoneBusyError,
  type AudioCaptureService,
  type CaptureListener,
} from '../AudioCaptureService';
import {hasErrorCode, type Base64Codec, type PhonePlatform} from './NativeLibrary';

/** Android's VOICE_RECOGNITION source, which has no automatic gain or noise reduction. */
const ANDROID_AUDIO_SOURCE = 6;
/** Android's value follows from its compatibility definition; the iOS value is an estimate. */
const FULL_SCALE_DB = {android: 112.35, ios: 116.7};
const FIRST_CHUNK_TIMEOUT_MS = 2000;

export function createNativeAudioCapture(
  audioRecord: IAudioRecord,
  base64: Base64Codec,
  platform: PhonePlatform,
): AudioCaptureService {
  let detachListener: (() => void) | null = null;
  let lastStop = Promise.resolve();
  // Until a native stop resolves, incoming events belong to the capture that it ends.
  let pendingStopCount = 0;

  function stopCapture(): Promise<void> {
    if (detachListener) {
      pendingStopCount++;
      lastStop = audioRecord.stop().finally(() => pendingStopCount--);
      detachListener();
      detachListener = null;
    }
    return lastStop;
  }

  /** Waits for the first chunk: Android starts a busy microphone successfully and then silences it. */
  function startCapture(listener: CaptureListener): Promise<void> {
    return new Promise((resolve, reject) => {
      if (detachListener) throw new Error('start was called while a capture is running');
      audioRecord.init({
        sampleRate: CAPTURE_SAMPLE_RATE_HZ,
        channels: 1,
        bitsPerSample: 16,
        audioSource: ANDROID_AUDIO_SOURCE,
      });

      let isStartSettled = false;
      let timeoutId: ReturnType<typeof setTimeout> | undefined;

      function resolveStart() {
        if (isStartSettled) return;
        isStartSettled = true;
        clearTimeout(timeoutId);
        resolve();
      }

      function rejectStart(error: unknown) {
        if (isStartSettled) return;
        reject(error);
        void stopCapture();
      }

      const subscriptions = [
        audioRecord.on('data', chunkBase64 => {
          if (pendingStopCount > 0) return;
          resolveStart();
          const bytes = base64.toByteArray(chunkBase64);
          listener.onChunk(new Int16Array(bytes.buffer, bytes.byteOffset, bytes.byteLength >> 1));
        }),
        audioRecord.on('interruption', cause => {
          if (pendingStopCount > 0) return;
          if (!isStartSettled) return rejectStart(new MicrophoneBusyError(cause));
          void stopCapture();
          listener.onInterruption();
        }),
      ];
      detachListener = () => {
        for (const subscription of subscriptions) subscription.remove();
        resolveStart();
      };

      audioRecord.start().then(
        () => {
          // A microphone that delivers nothing is left to the caller's capture timeout.
          if (!isStartSettled) timeoutId = setTimeout(resolveStart, FIRST_CHUNK_TIMEOUT_MS);
        },
        (error: unknown) =>
          rejectStart(hasErrorCode(error, 'E_MICROPHONE_BUSY') ? new MicrophoneBusyError(String(error)) : error),
      );
    });
  }

  return {fullScaleDb: FULL_SCALE_DB[platform], start: startCapture, stop: stopCapture};
}
