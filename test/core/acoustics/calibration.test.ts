import {proposeOffset} from '../../../core/acoustics/calibration';

it.each([
  [60, 63.5, 3.5],
  [60.2, 63.5, 3.5],
  [60.3, 63.5, 3],
  [60.1, 60, 0],
  [60, 40, -20],
  [60, 80.3, null],
])('proposeOffset(%d, %d) is %j', (measuredDb, referenceDb, expectedOffsetDb) => {
  expect(proposeOffset(measuredDb, referenceDb)).toBe(expectedOffsetDb);
});
