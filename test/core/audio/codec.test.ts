import fc from 'fast-check';

import {createAdpcmEncoder, decodeAdpcmBlock, getBlockPeak} from '../../../core/audio/adpcm';
import {createBlockEncoder} from '../../../core/audio/blockEncoder';
import {createDecimator} from '../../../core/audio/decimator';
import {applyGain, computeGainEnvelope} from '../../../core/audio/gain';
import {computeDbfs, createSine, estimateFrequencyHz} from '../../support/signals';

function encodeBlocks(samples, chunkLength = samples.length) {
  const blocks = [];
  const encoder = createBlockEncoder(block => blocks.push(block));
  for (let offset = 0; offset < samples.length; offset += chunkLength) {
    encoder.write(samples.subarray(offset, offset + chunkLength));
  }
  encoder.flush();
  return blocks;
}

// Amplitude 10 is a 39 dB tone on Android.
describe.each([10, 300, 30_000])('at amplitude %i', amplitude => {
  test.each([20, 100, 997, 3150, 6900])('a %i Hz tone keeps its frequency and level', frequencyHz => {
    const tone = createSine(frequencyHz, {amplitude, durationSec: 2});
    const samples = decodeAdpcmBlock(encodeBlocks(tone)[1]);
    expect(Math.abs(computeDbfs(samples) - computeDbfs(tone))).toBeLessThan(amplitude > 10 ? 0.05 : 0.5);
    expect(Math.abs(estimateFrequencyHz(samples, 16_000) - frequencyHz)).toBeLessThanOrEqual(1);
  });
});

test.each([9000, 10_500, 15_000, 19_000, 23_000])('the alias of %i Hz is attenuated by 50 dB', frequencyHz => {
  const tone = createSine(frequencyHz);
  expect(computeDbfs(createDecimator()(tone).subarray(1000))).toBeLessThan(computeDbfs(tone) - 50);
});

test('blocks do not depend on chunk size', () => {
  const tone = createSine(440, {durationSec: 2.3});
  const expectedBytes = Buffer.concat(encodeBlocks(tone));
  const property = fc.property(fc.integer({min: 20, max: 100_000}), chunkLength =>
    Buffer.concat(encodeBlocks(tone, chunkLength)).equals(expectedBytes),
  );
  fc.assert(property, {seed: 1, numRuns: 15});
});

test('a block states the length and peak of its decoded samples, also when the input overshoots', () => {
  const inputArbitrary = fc.array(fc.integer({min: -50_000, max: 50_000}), {minLength: 1, maxLength: 99, size: 'max'});
  const encodeBlock = createAdpcmEncoder();
  const property = fc.property(inputArbitrary, input => {
    const block = encodeBlock(Float64Array.from(input));
    const samples = [...decodeAdpcmBlock(block)];
    expect(samples).toHaveLength(input.length);
    expect([0, 1]).toContain(getBlockPeak(block) - Math.max(...samples.map(Math.abs)));
  });
  fc.assert(property, {seed: 2});
});

test('the playback gain never attenuates or clips', () => {
  const property = fc.property(fc.array(fc.nat(32_768), {minLength: 1, maxLength: 60}), peaks => {
    const gains = computeGainEnvelope(peaks);
    return peaks.every((peak, index) => {
      const samples = new Int16Array(50).fill(-peak);
      applyGain(samples, gains[index], gains[index + 1]);
      return peak * Math.max(gains[index], gains[index + 1]) <= 32_768 && samples.every(sample => sample <= -peak);
    });
  });
  fc.assert(property, {seed: 3});
});

test('one loud second does not leave the rest of a window inaudible', () => {
  const gains = computeGainEnvelope([32_000, ...Array(59).fill(40)]);
  expect([gains[1], gains[30]]).toEqual([1, 200]);
});
