import fc from 'fast-check';

import {decodeLevelSeries, encodeSeconds} from '../../../core/acoustics/levelSeries';
import {computeLeq, createLevelAccumulator} from '../../../core/acoustics/statistics';

const levelArbitrary = fc.integer({min: 200, max: 1300}).map(tenths => tenths / 10);
const secondsArbitrary = fc.array(
  fc.record({
    laeqDb: levelArbitrary,
    lafmaxDb: levelArbitrary,
    lafminDb: fc.option(levelArbitrary),
    lceqDb: levelArbitrary,
    isClipped: fc.boolean(),
  }),
  {minLength: 1},
);

function computeStatistics(seconds, partialSecondMaxDb?) {
  const accumulator = createLevelAccumulator();
  seconds.forEach(accumulator.addSecond);
  return accumulator.getStatistics(partialSecondMaxDb);
}

const createSteadySeconds = (...levelsDb) => levelsDb.map(laeqDb => ({laeqDb, lafmaxDb: laeqDb, lafminDb: laeqDb}));

test('averages energy, optionally weighted', () => {
  expect(computeLeq([40, 60])).toBeCloseTo(57.03, 2);
  expect(computeLeq([40, 60], [99, 1])).toBeCloseTo(42.99, 2);
  expect(() => computeLeq([])).toThrow(RangeError);
});

test.each([
  [39.9, 'quiet'],
  [40, 'moderate'],
  [54.9, 'moderate'],
  [55, 'loud'],
  [69.9, 'loud'],
  [70, 'very_loud'],
])('an average of %d dB is %s', (levelDb, band) => {
  expect(computeStatistics(createSteadySeconds(levelDb, levelDb, levelDb))).toMatchObject({avgLeqDb: levelDb, band});
});

test('counts seconds of 57 dB or more as peaks, and takes the unfinished second into the maximum only', () => {
  const statistics = computeStatistics(createSteadySeconds(56.9, 57, 57.1), 80);
  expect(statistics).toMatchObject({durationSec: 3, peakCount: 2, minDb: 56.9, avgLeqDb: 57, maxDb: 80});
});

test('minDb ≤ avgLeqDb ≤ maxDb for any seconds', () => {
  const property = fc.property(secondsArbitrary, seconds => {
    const {minDb, avgLeqDb, maxDb, clippedSecondCount} = computeStatistics(seconds);
    expect(minDb).toBeLessThanOrEqual(avgLeqDb);
    expect(avgLeqDb).toBeLessThanOrEqual(maxDb);
    expect(Math.abs(avgLeqDb - computeLeq(seconds.map(second => second.laeqDb)))).toBeLessThan(0.0501);
    expect(clippedSecondCount).toBe(seconds.filter(second => second.isClipped).length);
  });
  fc.assert(property, {seed: 1});
});

test('concatenated encoded blocks decode to the original levels at any alignment', () => {
  const property = fc.property(secondsArbitrary, secondsArbitrary, (firstBlock, secondBlock) => {
    const bytes = Uint8Array.of(0, ...encodeSeconds(firstBlock), ...encodeSeconds(secondBlock)).subarray(1);
    const {laeq, lafmax, lceq} = decodeLevelSeries(bytes);
    expect([...firstBlock, ...secondBlock]).toMatchObject(
      Array.from(laeq, (tenths, index) => ({
        laeqDb: tenths / 10,
        lafmaxDb: lafmax[index] / 10,
        lceqDb: lceq[index] / 10,
      })),
    );
  });
  fc.assert(property, {seed: 2});
  expect(() => decodeLevelSeries(new Uint8Array(7))).toThrow('must be a multiple of 6, received 7');
});
