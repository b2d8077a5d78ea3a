import {WaveFile} from 'wavefile';

export function createSine(frequencyHz: number, {amplitude = 10_000, durationSec = 1, sampleRateHz = 48_000} = {}) {
  const samples = new Int16Array(Math.round(durationSec * sampleRateHz));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = Math.round(amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz));
  }
  return samples;
}

export const computeDbfs = (samples: Int16Array | Float64Array) =>
  10 * Math.log10((samples as Int16Array).reduce((sum, sample) => sum + (sample / 32_768) ** 2, 0) / samples.length);

/** Counts rising zero crossings. */
export function estimateFrequencyHz(samples: Int16Array, sampleRateHz: number) {
  const crossingCount = samples.filter((sample, index) => sample >= 0 && samples[index - 1] < 0).length;
  return (crossingCount * sampleRateHz) / samples.length;
}

/** Decodes a mono 16-bit file with a parser that the app does not use. */
export function decodeWav(bytes: Uint8Array) {
  const wav = new WaveFile(bytes);
  const samples = wav.getSamples(true, Int16Array) as unknown as Int16Array;
  const {sampleRate: sampleRateHz} = wav.fmt as {sampleRate: number};
  return {samples, sampleRateHz, durationSec: samples.length / sampleRateHz};
}
