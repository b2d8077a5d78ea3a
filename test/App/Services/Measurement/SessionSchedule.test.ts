import fc from 'fast-check';

import {findNextClockTime, planSessionDuration} from '../../../../App/Services/Measurement/SessionSchedule';

it('divides any night into sessions of 5 s to 4 h that add up to it', () => {
  const nightDurationSec = fc.oneof(
    fc.integer({min: 5, max: 43_200}),
    fc.integer({min: 14_395, max: 14_410}),
    fc.integer({min: 28_795, max: 28_810}),
  );
  fc.assert(
    fc.property(nightDurationSec, totalSec => {
      let elapsedSec = 0;
      while (elapsedSec < totalSec) {
        const durationSec = planSessionDuration(Date.UTC(2027, 0, 5, 22, 0, elapsedSec), totalSec - elapsedSec);
        expect(durationSec).toBeGreaterThanOrEqual(5);
        expect(durationSec).toBeLessThanOrEqual(14_400);
        elapsedSec += durationSec;
      }
      expect(elapsedSec).toBe(totalSec);
    }),
    {seed: 1},
  );
});

it('finds a clock time later today, or else tomorrow', () => {
  const now = new Date(2027, 0, 5, 22, 30).getTime();
  expect(findNextClockTime(23 * 60, now)).toBe(new Date(2027, 0, 5, 23).getTime());
  expect(findNextClockTime(7 * 60, now)).toBe(new Date(2027, 0, 6, 7).getTime());
});
