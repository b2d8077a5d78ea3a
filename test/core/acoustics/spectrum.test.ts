import fc from 'fast-check';

import {createOctaveAnalyser, OCTAVE_BAND_CENTRES_HZ} from '../../../core/acoustics/spectrum';
import {createPinkNoiseGenerator, createToneGenerator, FULL_SCALE_DB, readSamples} from '../../../dev/sound/generators';

const createAnalyser = (offsetDb = 0) => createOctaveAnalyser({fullScaleDb: FULL_SCALE_DB, offsetDb});

function analyseTone(frequencyHz) {
  const analyser = createAnalyser(2);
  const generateSample = createToneGenerator(90, frequencyHz);
  analyser.process(readSamples(generateSample, 48_000));
  analyser.readLevelsDb();
  analyser.process(readSamples(generateSample, 48_000));
  return analyser.readLevelsDb();
}

test.each([...OCTAVE_BAND_CENTRES_HZ.entries()])('band %i holds a %d Hz tone', (expectedIndex, frequencyHz) => {
  analyseTone(frequencyHz).forEach((levelDb, bandIndex) => {
    if (bandIndex === expectedIndex) expect(levelDb).toBe(92);
    else expect(levelDb).toBeLessThan(92 - (Math.abs(bandIndex - expectedIndex) === 1 ? 17.5 : 40));
  });
});

test('a tone on a band edge is 3 dB down in both bands', () => {
  expect(analyseTone(1000 * Math.SQRT2).slice(5, 7)).toEqual([89, 89]);
});

test('results do not depend on chunk size', () => {
  const samples = readSamples(createPinkNoiseGenerator(70), 12_000);
  function analyseChunks(chunkLength) {
    const analyser = createAnalyser();
    for (let offset = 0; offset < samples.length; offset += chunkLength) {
      analyser.process(samples.subarray(offset, offset + chunkLength));
    }
    return analyser.readLevelsDb();
  }
  const expectedLevelsDb = analyseChunks(samples.length);
  const property = fc.property(fc.integer({min: 7, max: 5000}), chunkLength => {
    expect(analyseChunks(chunkLength)).toEqual(expectedLevelsDb);
  });
  fc.assert(property, {seed: 1, numRuns: 15});
});
