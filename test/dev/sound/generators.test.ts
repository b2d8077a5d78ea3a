import {createMeter} from '../../../core/acoustics/meter';
import {computeLeq} from '../../../core/acoustics/statistics';
import {
  createFootstepGenerator,
  createPinkNoiseGenerator,
  createToneGenerator,
  FULL_SCALE_DB,
  readSamples,
} from '../../../dev/sound/generators';

function measureLevels(generateSample, durationSec) {
  const levelsDb = [];
  const meter = createMeter(
    {sampleRateHz: 48_000, fullScaleDb: FULL_SCALE_DB, offsetDb: 0},
    {onReading: () => undefined, onSecond: ({laeqDb}) => levelsDb.push(laeqDb)},
  );
  meter.process(readSamples(generateSample, durationSec * 48_000));
  return levelsDb;
}

test.each([30, 60, 95])('the meter reads a tone and pink noise of %d dB at that level', levelDb => {
  for (const generateSample of [createToneGenerator(levelDb), createPinkNoiseGenerator(levelDb)]) {
    expect(Math.abs(computeLeq(measureLevels(generateSample, 5)) - levelDb)).toBeLessThan(0.25);
  }
});

test('footsteps start after a quiet room and stand out from it', () => {
  const levelsDb = measureLevels(createFootstepGenerator(), 10);

  expect(levelsDb.map(levelDb => levelDb > levelsDb[0] + 15)).toEqual([0, 0, 1, 1, 1, 1, 1, 0, 0, 0].map(Boolean));
});
