import type {MeterSecond} from './meter';

/** LAeq, LAFmax and LCeq as little-endian int16. Seconds are interleaved, so encoded blocks concatenate. */
export const ENCODED_SECOND_BYTE_LENGTH = 6;

/** One value per complete second in each array, in tenths of a decibel. */
export interface LevelSeries {
  laeq: Int16Array;
  lafmax: Int16Array;
  lceq: Int16Array;
}

const createLevelSeries = (secondCount: number): LevelSeries => ({
  laeq: new Int16Array(secondCount),
  lafmax: new Int16Array(secondCount),
  lceq: new Int16Array(secondCount),
});

export function encodeLevelSeries({laeq, lafmax, lceq}: LevelSeries): Uint8Array {
  const view = new DataView(new ArrayBuffer(laeq.length * ENCODED_SECOND_BYTE_LENGTH));
  for (let index = 0, offset = 0; index < laeq.length; index++, offset += ENCODED_SECOND_BYTE_LENGTH) {
    view.setInt16(offset, laeq[index], true);
    view.setInt16(offset + 2, lafmax[index], true);
    view.setInt16(offset + 4, lceq[index], true);
  }
  return new Uint8Array(view.buffer);
}

export function encodeSeconds(seconds: readonly Pick<MeterSecond, 'laeqDb' | 'lafmaxDb' | 'lceqDb'>[]): Uint8Array {
  const series = createLevelSeries(seconds.length);
  for (let index = 0; index < seconds.length; index++) {
    series.laeq[index] = Math.round(seconds[index].laeqDb * 10);
    series.lafmax[index] = Math.round(seconds[index].lafmaxDb * 10);
    series.lceq[index] = Math.round(seconds[index].lceqDb * 10);
  }
  return encodeLevelSeries(series);
}

export function decodeLevelSeries(bytes: Uint8Array): LevelSeries {
  const secondCount = bytes.length / ENCODED_SECOND_BYTE_LENGTH;
  if (!Number.isInteger(secondCount)) {
    throw new RangeError(`bytes.length must be a multiple of ${ENCODED_SECOND_BYTE_LENGTH}, received ${bytes.length}`);
  }
  const series = createLevelSeries(secondCount);
  const {laeq, lafmax, lceq} = series;
  for (let index = 0, offset = 0; index < secondCount; index++, offset += ENCODED_SECOND_BYTE_LENGTH) {
    laeq[index] = bytes[offset] | (bytes[offset + 1] << 8);
    lafmax[index] = bytes[offset + 2] | (bytes[offset + 3] << 8);
    lceq[index] = bytes[offset + 4] | (bytes[offset + 5] << 8);
  }
  return series;
}
