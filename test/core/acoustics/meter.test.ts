import fc from 'fast-check';

import {createMeter} from '../../../core/acoustics/meter';
import {createFootstepGenerator, readSamples} from '../../../dev/sound/generators';
import {createSine} from '../../support/signals';

const AMPLITUDE = 30_000;
const TONE_DB = 100;
const FULL_SCALE_DB = TONE_DB - 20 * Math.log10(AMPLITUDE / 32_768 / Math.SQRT2);
const THIRD_OCTAVES_HZ = Array.from({length: 29}, (_, index) => Math.round(10 ** ((13 + index) / 10))).concat(16_000);
/** IEC 61672-1 table 4: burst duration in ms, then LAFmax and LAE relative to the steady level. */
const TONEBURSTS = [
  [1000, 0, 0],
  [500, -0.1, -3],
  [200, -1, -7],
  [100, -2.6, -10],
  [50, -4.8, -13],
  [20, -8.3, -17],
  [10, -11.1, -20],
  [5, -14.1, -23],
  [2, -18, -27],
  [1, -21, -30],
  [0.5, -24, -33],
  [0.25, -27, -36],
];

/** IEC 61672-1 annex E. */
function computeAnalyticWeighting(frequencyHz) {
  const [square, low, high] = [frequencyHz ** 2, 20.598997 ** 2, 12_194.217 ** 2];
  const gainC = (high * square) / ((square + low) * (square + high));
  const gainA = (gainC * square) / Math.sqrt((square + 107.65265 ** 2) * (square + 737.86223 ** 2));
  return {aDb: 20 * Math.log10(gainA) + 2, cDb: 20 * Math.log10(gainC) + 0.062};
}

function runMeter(chunks, options = {}) {
  const readingsDb = [];
  const seconds = [];
  const meter = createMeter(
    {sampleRateHz: 48_000, fullScaleDb: FULL_SCALE_DB, offsetDb: 0, ...options},
    {onReading: levelDb => readingsDb.push(levelDb), onSecond: second => seconds.push(second)},
  );
  chunks.forEach(meter.process);
  return {readingsDb, seconds, partialSecondMaxDb: meter.getPartialSecondMaxDb()};
}

describe.each([44_100, 48_000])('at %i Hz', sampleRateHz => {
  test.each(THIRD_OCTAVES_HZ)('a %i Hz tone is within 0.1 dB of the A and C curves', frequencyHz => {
    const tone = createSine(frequencyHz, {amplitude: AMPLITUDE, durationSec: 2, sampleRateHz});
    const [, {laeqDb, lceqDb}] = runMeter([tone], {sampleRateHz}).seconds;
    const {aDb, cDb} = computeAnalyticWeighting(frequencyHz);
    // Rounding to 0.1 dB accounts for 0.05 of the bound.
    expect(Math.abs(laeqDb - TONE_DB - aDb)).toBeLessThan(0.065);
    expect(Math.abs(lceqDb - TONE_DB - cDb)).toBeLessThan(0.065);
  });

  test.each(TONEBURSTS)('a %d ms toneburst is within 0.3 dB at any position', (durationMs, maxDb, exposureDb) => {
    const burst = createSine(4000, {amplitude: AMPLITUDE, durationSec: durationMs / 1000, sampleRateHz});
    const steadyDb = TONE_DB + computeAnalyticWeighting(4000).aDb;
    const straddlingOffset = sampleRateHz - (burst.length >> 1);
    const property = fc.property(fc.nat(sampleRateHz), offset => {
      const samples = new Int16Array(3 * sampleRateHz);
      samples.set(burst, offset);
      const {seconds} = runMeter([samples], {sampleRateHz});
      const energy = seconds.reduce((sum, second) => sum + 10 ** (second.laeqDb / 10), 0);
      expect(Math.abs(Math.max(...seconds.map(second => second.lafmaxDb)) - steadyDb - maxDb)).toBeLessThan(0.3);
      expect(Math.abs(10 * Math.log10(energy) - steadyDb - exposureDb)).toBeLessThan(0.3);
    });
    fc.assert(property, {seed: 1, numRuns: 15, examples: [[straddlingOffset], [sampleRateHz - 1]]});
  });

  test('results do not depend on chunk size', () => {
    const samples = readSamples(createFootstepGenerator(), 170_000);
    samples[60_000] = 32_767;
    const expectedResult = runMeter([samples], {sampleRateHz});
    const property = fc.property(fc.array(fc.nat(samples.length), {maxLength: 200, size: 'max'}), splitIndices => {
      const boundaries = [0, ...splitIndices.sort((left, right) => left - right)];
      const chunks = boundaries.map((startIndex, index) => samples.subarray(startIndex, boundaries[index + 1]));
      expect(runMeter(chunks, {sampleRateHz})).toEqual(expectedResult);
    });
    fc.assert(property, {seed: 2, numRuns: 20});
  });
});

test('reads every 100 ms and decays at 34.7 dB per second', () => {
  const {readingsDb, seconds} = runMeter([createSine(1000, {amplitude: AMPLITUDE}), new Int16Array(48_000)]);
  expect(readingsDb).toHaveLength(20);
  expect([readingsDb[9], readingsDb[19]]).toEqual([100, 65.3]);
  expect(seconds.map(second => second.lafminDb)).toEqual([null, 65.3]);
});

test('adds the offset, then clamps to 20–130 dB', () => {
  const measureLevel = (amplitude, options) => runMeter([createSine(1000, {amplitude})], options).seconds[0].laeqDb;
  expect(measureLevel(AMPLITUDE, {offsetDb: 3})).toBe(103);
  expect(measureLevel(AMPLITUDE, {fullScaleDb: 125, offsetDb: 20})).toBe(130);
  expect(measureLevel(0, {offsetDb: 20})).toBe(20);
});

test('flags clipped and all-zero seconds from a single sample', () => {
  const chunks = [0, 1, 32_767, -32_768, 32_000].map(sample => new Int16Array(48_000).fill(sample, 47_999));
  const {seconds} = runMeter(chunks);
  expect(seconds.map(second => second.isAllZero)).toEqual([true, false, false, false, false]);
  expect(seconds.map(second => second.isClipped)).toEqual([false, false, true, true, false]);
});

test('reports the maximum of the unfinished second', () => {
  const burst = createSine(1000, {amplitude: AMPLITUDE, durationSec: 0.2});
  const {seconds, partialSecondMaxDb} = runMeter([new Int16Array(48_000), burst, new Int16Array(9600)]);
  expect(seconds).toHaveLength(1);
  expect(partialSecondMaxDb).toBe(99);
});

test('rejects a sample rate that has no filter', () => {
  expect(() => runMeter([], {sampleRateHz: 16_000})).toThrow('sampleRateHz must be 44100 or 48000, received 16000');
});
