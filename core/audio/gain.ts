import {clamp} from '../clamp';

/** −1 dBFS. */
const TARGET_PEAK = 29_200;
/** 46 dB. A 50 dB sound is captured at about −62 dBFS. */
const MAX_GAIN = 200;
/** 2 dB per second: slow enough that neighbouring sounds keep their relative loudness. */
const MAX_GAIN_RATIO_PER_SEC = 1.26;

/** The largest factor that does not clip `peak`. It is an integer, so the amplification can be undone exactly. */
export const computeAudibleGain = (peak: number): number => clamp(Math.floor(TARGET_PEAK / peak), 1, MAX_GAIN);

/** Returns the gain at each boundary of consecutive one-second blocks, so one loud block leaves the rest audible. */
export function computeGainEnvelope(blockPeaks: readonly number[], maxInitialGain = MAX_GAIN): number[] {
  const limits = blockPeaks.map(computeAudibleGain);
  const gains = [maxInitialGain];
  limits.forEach((limit, index) => {
    gains[index] = Math.min(gains[index], limit);
    gains.push(Math.min(limit, gains[index] * MAX_GAIN_RATIO_PER_SEC));
  });
  for (let index = limits.length - 1; index >= 0; index--) {
    gains[index] = Math.min(gains[index], gains[index + 1] * MAX_GAIN_RATIO_PER_SEC);
  }
  return gains;
}

/** Amplifies in place, along a linear ramp. */
export function applyGain(samples: Int16Array, startGain: number, endGain = startGain): void {
  if (startGain === 1 && endGain === 1) return;
  const gainStep = (endGain - startGain) / samples.length;
  for (let index = 0, length = samples.length; index < length; index += 1) {
    samples[index] *= startGain + index * gainStep;
  }
}
