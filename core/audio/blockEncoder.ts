import {createAdpcmEncoder} from './adpcm';
import {RECORDING_SAMPLE_RATE_HZ} from './container';
import {createDecimator, DECIMATION_FACTOR} from './decimator';

/** Turns 48 kHz chunks of any length into one ADPCM block per second. */
export function createBlockEncoder(onBlock: (block: Uint8Array) => void) {
  const decimateSamples = createDecimator();
  const encodeBlock = createAdpcmEncoder();
  const buffer = new Int16Array(RECORDING_SAMPLE_RATE_HZ * DECIMATION_FACTOR);
  let bufferedCount = 0;

  function flush(): void {
    if (bufferedCount >= DECIMATION_FACTOR) onBlock(encodeBlock(decimateSamples(buffer.subarray(0, bufferedCount))));
    bufferedCount = 0;
  }

  return {
    write(samples: Int16Array): void {
      for (let offset = 0; offset < samples.length;) {
        const slice = samples.subarray(offset, offset + buffer.length - bufferedCount);
        buffer.set(slice, bufferedCount);
        bufferedCount += slice.length;
        offset += slice.length;
        if (bufferedCount === buffer.length) flush();
      }
    },
    /** Emits the unfinished last second. No `write` may follow. */
    flush,
  };
}
