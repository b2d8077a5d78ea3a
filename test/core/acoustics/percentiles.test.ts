import fc from 'fast-check';

import {
  addLevelsToHistogram,
  computeIndicators,
  createLevelHistogram,
  getHistogramLeq,
  getPercentileLevel,
} from '../../../core/acoustics/percentiles';
import {computeLeq} from '../../../core/acoustics/statistics';

it('matches percentiles of the sorted values and the energy mean', () => {
  fc.assert(
    fc.property(fc.int16Array({min: 200, max: 1300, minLength: 1, maxLength: 300, size: 'max'}), levels => {
      const sortedLevels = levels.slice().sort();
      const getLevelDb = tenthCount => sortedLevels[Math.ceil((levels.length * tenthCount) / 10) - 1] / 10;
      const indicators = computeIndicators({laeq: levels, lafmax: levels, lceq: levels});
      expect(indicators).toMatchObject({la10Db: getLevelDb(9), la50Db: getLevelDb(5), la90Db: getLevelDb(1)});
      expect(Math.abs(indicators.lceqDb - computeLeq(Array.from(levels, level => level / 10)))).toBeLessThanOrEqual(
        0.05,
      );
    }),
    {seed: 1},
  );
});

it.each([
  [40.1, 55.1, true],
  [40.1, 55, false],
  [25, 45, false],
])('with LAeq %d and LCeq %d, the bass hint is %s', (laeqDb, lceqDb, expected) => {
  const [laeq, lceq] = [laeqDb, lceqDb].map(levelDb => Int16Array.of(Math.round(levelDb * 10)));
  expect(computeIndicators({laeq, lafmax: laeq, lceq}).isBassHeavy).toBe(expected);
});

it('has no level when every second is excluded', () => {
  const histogram = addLevelsToHistogram(createLevelHistogram(), Int16Array.of(300, 400), [{startSec: 0, endSec: 2}]);
  expect([getPercentileLevel(histogram, 90), getHistogramLeq(histogram)]).toEqual([null, null]);
});
