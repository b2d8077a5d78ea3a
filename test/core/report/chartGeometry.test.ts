import fc from 'fast-check';

import {computeTimeTicks, downsampleExtremes} from '../../../core/report/chartGeometry';

describe('downsampleExtremes', () => {
  it('keeps a one-second peak and trough at any position among 14,400 values', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.nat(14_399), {minLength: 2, maxLength: 2}),
        fc.integer({min: 50, max: 400}),
        ([peakIndex, troughIndex], bucketCount) => {
          const values = Int16Array.from({length: 14_400}, (_, index) => 300 + (index % 7));
          values[peakIndex] = 900;
          values[troughIndex] = 200;
          const indices = downsampleExtremes(values, bucketCount);
          expect(indices).toEqual(expect.arrayContaining([peakIndex, troughIndex]));
          expect(indices).toEqual([...indices].sort((first, second) => first - second));
          expect(indices.length).toBeLessThanOrEqual(2 * bucketCount);
        },
      ),
      {seed: 1, numRuns: 30},
    );
  });

  it('keeps every value of a short series', () => {
    expect(downsampleExtremes([5, 3, 8], 100)).toEqual([0, 1, 2]);
  });
});

describe('computeTimeTicks', () => {
  it('stays within the duration and the tick count', () => {
    fc.assert(
      fc.property(fc.integer({min: 5, max: 43_200}), fc.integer({min: 2, max: 8}), (durationSec, maxTickCount) => {
        const ticks = computeTimeTicks(durationSec, maxTickCount);
        expect(ticks.length).toBeLessThanOrEqual(maxTickCount);
        expect(ticks.at(-1)).toBeLessThanOrEqual(durationSec);
      }),
      {seed: 1},
    );
  });
});
