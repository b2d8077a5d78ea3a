import {encodeRecord} from '../binaryRecord';
import {RECORDING_SAMPLE_RATE_HZ} from './container';

const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;

/** The header of a mono 16-bit PCM file at RECORDING_SAMPLE_RATE_HZ, for samples that are streamed after it. */
export function encodeWavHeader(sampleCount: number): Uint8Array {
  const dataByteLength = sampleCount * BYTES_PER_SAMPLE;
  const format = encodeRecord([
    [2, PCM_FORMAT_TAG],
    [2, CHANNEL_COUNT],
    [4, RECORDING_SAMPLE_RATE_HZ],
    [4, RECORDING_SAMPLE_RATE_HZ * BYTES_PER_SAMPLE],
    [2, BYTES_PER_SAMPLE],
    [2, 8 * BYTES_PER_SAMPLE],
  ]);
  const chunks = encodeRecord(['WAVEfmt ', [4, format.length], format, 'data', [4, dataByteLength]]);
  return encodeRecord(['RIFF', [4, chunks.length + dataByteLength], chunks]);
}

/** A view, not a copy: every supported platform is little-endian, as WAV is. */
export const getPcmBytes = (samples: Int16Array) =>
  new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
