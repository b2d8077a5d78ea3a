import {deflateRawSync, inflateRawSync} from 'node:zlib';

import fc from 'fast-check';

import {writeLevelsCsv} from '../../../core/export/levelsCsv';
import {createNumericDeflate} from '../../../core/export/numericDeflate';
import {synthesiseLevels} from '../../support/syntheticLevels';

function compressChunks(chunks) {
  const parts = [];
  const compressor = createNumericDeflate(bytes => parts.push(bytes));
  for (const chunk of chunks) compressor.push(chunk);
  compressor.push(new Uint8Array(0), true);
  return Buffer.concat(parts);
}

test('zlib restores arbitrary bytes, and repeated rows of any length', () => {
  const repeatedRows = fc
    .tuple(fc.integer({min: 0, max: 300}), fc.array(fc.string({maxLength: 2})))
    .map(([length, cells]) => Buffer.from(cells.map(cell => `${cell.padStart(length, '12.5,')}\r\n`).join('')));
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.uint8Array({maxLength: 600, size: 'max'}), repeatedRows)), chunks =>
      inflateRawSync(compressChunks(chunks)).equals(Buffer.concat(chunks)),
    ),
    {seed: 1, numRuns: 500},
  );
});

test('a levels file is at most a third larger than with zlib at its fastest level', async () => {
  const chunks = [];
  const series = synthesiseLevels({durationSec: 3600, jitterDb: 1.5, sources: []});
  await writeLevelsCsv({startedAt: 0, utcOffsetMinutes: 540}, series, async text => chunks.push(Buffer.from(text)));
  expect(compressChunks(chunks).length / deflateRawSync(Buffer.concat(chunks), {level: 1}).length).toBeLessThan(4 / 3);
});
