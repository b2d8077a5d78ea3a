import {computeLevel, type LevelCalibration} from './statistics';

/** Nominal centre frequencies at 48 kHz input, in the order of `readLevelsDb`. */
export const OCTAVE_BAND_CENTRES_HZ = [31.5, 63, 125, 250, 500, 1000, 2000, 4000, 8000] as const;

/** A sixth-order Butterworth octave band-pass centred on a sixth of the sample rate. Each numerator is 1 − z⁻². */
const BAND_PASS_DENOMINATORS = [-1.2523773011, 0.7490050652, -0.2259831402, 0.661580149, -0.6862263407, 0.4407773089];
const BAND_PASS_GAIN = 0.0273747869;
/** A polyphase half-band low-pass. The first and last sections filter the later sample of each pair. */
const HALF_BAND_ALL_PASS = [0.0741168514, 0.2961139889, 0.694004343];

type Signal = Int16Array | Float64Array;

function createBandFilter() {
  let state = [0, 0, 0, 0, 0, 0];
  let energySum = 0;
  let sampleCount = 0;

  return {
    process(signal: Signal) {
      const [a11, a12, a21, a22, a31, a32] = BAND_PASS_DENOMINATORS;
      let [z11, z12, z21, z22, z31, z32] = state;
      let energy = energySum;
      for (let index = 0, length = signal.length; index < length; index += 1) {
        const input = signal[index];
        const stage1 = input + z11;
        z11 = z12 - a11 * stage1;
        z12 = -input - a12 * stage1;
        const stage2 = stage1 + z21;
        z21 = z22 - a21 * stage2;
        z22 = -stage1 - a22 * stage2;
        const output = stage2 + z31;
        z31 = z32 - a31 * output;
        z32 = -stage2 - a32 * output;
        energy += output * output;
      }
      state = [z11, z12, z21, z22, z31, z32];
      energySum = energy;
      sampleCount += signal.length;
    },

    readMeanSquare() {
      const meanSquare = (energySum * BAND_PASS_GAIN ** 2) / Math.max(1, sampleCount);
      energySum = 0;
      sampleCount = 0;
      return meanSquare;
    },
  };
}

function createHalfBandDecimator() {
  let state = [0, 0, 0];
  let unpairedSample: number | null = null;

  return (signal: Signal): Signal => {
    const [c0, c1, c2] = HALF_BAND_ALL_PASS;
    let [z0, z1, z2] = state;
    const length = signal.length;
    let index = unpairedSample === null ? 1 : 0;
    let earlierSample = unpairedSample ?? signal[0];
    const output = new Float64Array((length + 1 - index) >> 1);
    for (; index < length; index += 2) {
      const laterSample = signal[index];
      const stage0 = c0 * laterSample + z0;
      z0 = laterSample - c0 * stage0;
      const laterBranch = c2 * stage0 + z2;
      z2 = stage0 - c2 * laterBranch;
      const earlierBranch = c1 * earlierSample + z1;
      z1 = earlierSample - c1 * earlierBranch;
      output[index >> 1] = 0.5 * (laterBranch + earlierBranch);
      earlierSample = signal[index + 1];
    }
    state = [z0, z1, z2];
    unpairedSample = index === length ? earlierSample : null;
    return output;
  };
}

/** Every band uses the same filter at half the sample rate of the band above, so nine bands cost as much as two. */
export function createOctaveAnalyser(calibration: LevelCalibration) {
  const bands = OCTAVE_BAND_CENTRES_HZ.map(() => ({filter: createBandFilter(), decimate: createHalfBandDecimator()}));

  return {
    process(samples: Int16Array): void {
      let signal: Signal = samples;
      for (let bandIndex = bands.length - 1; bandIndex >= 0; bandIndex--) {
        bands[bandIndex].filter.process(signal);
        signal = bands[bandIndex].decimate(signal);
      }
    },

    /** The unweighted equivalent level of each band since the previous call. */
    readLevelsDb: (): number[] => bands.map(({filter}) => computeLevel(filter.readMeanSquare(), calibration)),
  };
}
