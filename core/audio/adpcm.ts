import {clamp} from '../clamp';

/** Predictor (int16), then step index, sample count, peak amplitude and level correction (uint16), little-endian. */
const BLOCK_HEADER_BYTE_LENGTH = 10;
const CORRECTION_UNIT = 2 ** 14;
/** 1 dB, which bounds the audible step between blocks. */
const MAX_CORRECTION = 1.12;
const CODE_COUNT = 16;

// The two tables of the IMA ADPCM standard.
const STEP_INDEX_CHANGES = [-1, -1, -1, -1, 2, 4, 6, 8];
const STEP_SIZES = [
  7, 8, 9, 10, 11, 12, 13, 14, 16, 17, 19, 21, 23, 25, 28, 31, 34, 37, 41, 45, 50, 55, 60, 66, 73, 80, 88, 97, 107, 118,
  130, 143, 157, 173, 190, 209, 230, 253, 279, 307, 337, 371, 408, 449, 494, 544, 598, 658, 724, 796, 876, 963, 1060,
  1166, 1282, 1411, 1552, 1707, 1878, 2066, 2272, 2499, 2749, 3024, 3327, 3660, 4026, 4428, 4871, 5358, 5894, 6484,
  7132, 7845, 8630, 9493, 10442, 11487, 12635, 13899, 15289, 16818, 18500, 20350, 22385, 24623, 27086, 29794, 32767,
];

// Indexed by stepIndex * CODE_COUNT + code. One look-up replaces the standard's three branches per sample.
const DELTAS: number[] = [];
const NEXT_STEP_INDICES: number[] = [];
STEP_SIZES.forEach((step, stepIndex) => {
  for (let code = 0; code < CODE_COUNT; code++) {
    const magnitude = (step >> 3) + (code & 4 ? step : 0) + (code & 2 ? step >> 1 : 0) + (code & 1 ? step >> 2 : 0);
    DELTAS.push(code & 8 ? 0 - magnitude : magnitude);
    NEXT_STEP_INDICES.push(clamp(stepIndex + STEP_INDEX_CHANGES[code & 7], 0, STEP_SIZES.length - 1));
  }
});

export const getBlockByteLength = (sampleCount: number) => BLOCK_HEADER_BYTE_LENGTH + Math.ceil(sampleCount / 2);

export const getBlockSampleCount = (block: Uint8Array): number => block[4] | (block[5] << 8);

/** The largest absolute decoded sample, available without decoding. */
export const getBlockPeak = (block: Uint8Array): number => block[6] | (block[7] << 8);

/** The factor that restores a block's energy: above 3 kHz, IMA's quantiser changes a tone by up to 0.8 dB. */
function computeLevelCorrection(inputEnergy: number, decodedEnergy: number, decodedPeak: number): number {
  if (decodedEnergy === 0) return 1;
  const correction = Math.max(1 / MAX_CORRECTION, Math.sqrt(inputEnergy / decodedEnergy));
  return Math.floor(CORRECTION_UNIT * Math.min(correction, MAX_CORRECTION, 32767 / decodedPeak)) / CORRECTION_UNIT;
}

/** Returns a function that encodes the next block. A block carries its initial state, so it decodes on its own. */
export function createAdpcmEncoder() {
  let state = {predictor: 0, stepIndex: 0};

  return (samples: Float64Array): Uint8Array => {
    const block = new Uint8Array(getBlockByteLength(samples.length));
    const header = new DataView(block.buffer);
    let {predictor, stepIndex} = state;
    header.setInt16(0, predictor, true);
    header.setUint16(2, stepIndex, true);
    header.setUint16(4, samples.length, true);

    const [steps, deltas, nextStepIndices] = [STEP_SIZES, DELTAS, NEXT_STEP_INDICES];
    const codes = block.subarray(BLOCK_HEADER_BYTE_LENGTH);
    let lowCode = 0;
    let maxSample = 0;
    let minSample = 0;
    let inputEnergy = 0;
    let decodedEnergy = 0;
    for (let index = 0, length = samples.length; index < length; index += 1) {
      const sample = samples[index];
      const error = sample - predictor;
      // 1.25 offsets the rounding down in DELTAS, which matters at the few units that a quiet room spans.
      const quarterSteps = ((error < 0 ? 1.25 - error : 1.25 + error) * 4) / steps[stepIndex];
      const code = (quarterSteps < 7 ? quarterSteps | 0 : 7) + (error < 0 ? 8 : 0);
      const transition = stepIndex * 16 + code;
      predictor += deltas[transition];
      if (predictor > maxSample) predictor = maxSample = Math.min(predictor, 32767);
      else if (predictor < minSample) predictor = minSample = Math.max(predictor, -32768);
      stepIndex = nextStepIndices[transition];
      inputEnergy += sample * sample;
      decodedEnergy += predictor * predictor;
      if (index & 1) codes[index >> 1] = lowCode + code * 16;
      else lowCode = code;
    }
    if (samples.length & 1) codes[codes.length - 1] = lowCode;
    const peak = Math.max(maxSample, -minSample);
    const correction = computeLevelCorrection(inputEnergy, decodedEnergy, peak);
    header.setUint16(6, Math.round(peak * correction), true);
    header.setUint16(8, correction * CORRECTION_UNIT, true);
    state = {predictor, stepIndex};
    return block;
  };
}

export function decodeAdpcmBlock(block: Uint8Array): Int16Array {
  const samples = new Int16Array(getBlockSampleCount(block));
  const header = new DataView(block.buffer, block.byteOffset);
  let predictor = header.getInt16(0, true);
  let stepIndex = header.getUint16(2, true);
  const correction = header.getUint16(8, true) / CORRECTION_UNIT;

  const [deltas, nextStepIndices] = [DELTAS, NEXT_STEP_INDICES];
  const codes = block.subarray(BLOCK_HEADER_BYTE_LENGTH);
  let codePair = 0;
  for (let index = 0, length = samples.length; index < length; index += 1) {
    codePair = index & 1 ? codePair >> 4 : codes[index >> 1];
    const transition = stepIndex * 16 + (codePair & 15);
    predictor += deltas[transition];
    if (predictor > 32767) predictor = 32767;
    else if (predictor < -32768) predictor = -32768;
    stepIndex = nextStepIndices[transition];
    // The store truncates and wraps at 65536, so this rounds without a call to Math.round.
    samples[index] = predictor * correction + 65536.5;
  }
  return samples;
}
