import {decodeAdpcmBlock, getBlockPeak, getBlockSampleCount} from '../../../core/audio/adpcm';
import {RECORDING_SAMPLE_RATE_HZ} from '../../../core/audio/container';
import {applyGain} from '../../../core/audio/gain';
import {encodeWavHeader, getPcmBytes} from '../../../core/audio/wav';
import type {RecordingReader} from './RecordingReader';

/** Contiguous, intact audio. Times are seconds since the session's start; only `endSec` can be fractional. */
export interface RecordedRange {
  startSec: number;
  endSec: number;
  /** The largest absolute sample. */
  peak: number;
}

/** Authenticates, but does not decode, the audio in [startSec, endSec). A gap or a damaged segment ends a range. */
export async function findRecordedRanges(reader: RecordingReader, startSec = 0, endSec = Infinity) {
  const ranges: RecordedRange[] = [];
  let damagedSegmentCount = 0;
  const readSegment = await reader.seek(startSec, endSec);
  for (let segment = await readSegment(); segment; segment = await readSegment()) {
    if (segment.isDamaged) damagedSegmentCount += 1;
    else if (ranges[ranges.length - 1]?.endSec !== segment.startSec) {
      ranges.push({startSec: segment.startSec, endSec: segment.startSec, peak: 0});
    }
    const range = ranges[ranges.length - 1];
    for (const block of segment.blocks) {
      range.endSec += getBlockSampleCount(block) / RECORDING_SAMPLE_RATE_HZ;
      range.peak = Math.max(range.peak, getBlockPeak(block));
    }
  }
  return {ranges, damagedSegmentCount};
}

/** Streams a range from findRecordedRanges as a WAV file, one second at a time. */
export async function writeWav(
  reader: RecordingReader,
  {startSec, endSec}: RecordedRange,
  write: (bytes: Uint8Array) => Promise<void>,
  gain = 1,
): Promise<void> {
  const expectedSampleCount = Math.round((endSec - startSec) * RECORDING_SAMPLE_RATE_HZ);
  await write(encodeWavHeader(expectedSampleCount));
  let sampleCount = 0;
  const readSegment = await reader.seek(startSec, endSec);
  for (let segment = await readSegment(); segment; segment = await readSegment()) {
    for (const block of segment.blocks) {
      const samples = decodeAdpcmBlock(block);
      applyGain(samples, gain);
      sampleCount += samples.length;
      await write(getPcmBytes(samples));
    }
  }
  if (sampleCount !== expectedSampleCount) {
    throw new Error(`Expected ${expectedSampleCount} samples from startSec ${startSec}, read ${sampleCount}`);
  }
}
