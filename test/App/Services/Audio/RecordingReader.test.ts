import fc from 'fast-check';

import {openRecording} from '../../../../App/Services/Audio/RecordingReader';
import {findRecordedRanges, writeWav} from '../../../../App/Services/Audio/WavExport';
import {getRecording, getRecordingPath, saveRecording} from '../../../../App/Services/Storage/RecordingRepository';
import {countSegments, getSegmentOffset, SEGMENT_BYTE_LENGTH} from '../../../../core/audio/container';
import {insertRecordedSession} from '../../../support/recordedSession';
import {computeDbfs, createSine, decodeWav, estimateFrequencyHz} from '../../../support/signals';
import {openTestStorage} from '../../../support/storage';

async function createFixture(options?) {
  const storage = await openTestStorage();
  const {recordingId} = await insertRecordedSession(storage, options);
  const path = getRecordingPath(storage, recordingId);
  const originalBytes = storage.fileSystem.getFileBytes(path);

  /** `alterBytes` changes a copy of the file in place, or returns its replacement. */
  async function openAltered(alterBytes?) {
    const bytes = originalBytes.slice();
    await storage.fileSystem.writeBytes(path, alterBytes?.(bytes) ?? bytes);
    return openRecording(storage, recordingId);
  }
  return {storage, recordingId, path, openAltered, segmentCount: countSegments(originalBytes.length)};
}

async function summariseRanges(reader) {
  const {ranges, damagedSegmentCount} = await findRecordedRanges(reader);
  return `${ranges.map(range => `${range.startSec}-${range.endSec}`).join(' ')}; ${damagedSegmentCount} damaged`;
}

const flipByte = offset => bytes => void (bytes[offset] ^= 1);

function swapMiddleSegments(bytes) {
  const segment = bytes.slice(getSegmentOffset(1), getSegmentOffset(2));
  bytes.copyWithin(getSegmentOffset(1), getSegmentOffset(2), getSegmentOffset(3)).set(segment, getSegmentOffset(2));
}

test('a time range decodes to the sound of those seconds', async () => {
  const getSamples = secondIndex => createSine(100 * (secondIndex + 1), {amplitude: 300});
  const reader = await (await createFixture({durationSec: 12, getSamples})).openAltered();
  const chunks = [];
  await writeWav(
    reader,
    (await findRecordedRanges(reader, 4, 7)).ranges[0],
    async bytes => void chunks.push(bytes),
    10,
  );

  const {samples, durationSec, sampleRateHz} = decodeWav(Buffer.concat(chunks));
  expect(durationSec).toBe(3);
  [500, 600, 700].forEach((expectedHz, index) => {
    const second = samples.subarray(index * sampleRateHz, (index + 1) * sampleRateHz);
    expect(estimateFrequencyHz(second, sampleRateHz)).toBeCloseTo(expectedHz, -1);
    expect(computeDbfs(second)).toBeCloseTo(computeDbfs(getSamples(0)) + 20, 1);
  });
});

test.each([
  ['a truncated last segment', bytes => bytes.subarray(0, -1), '0-15; 0 damaged'],
  ['several missing segments', bytes => bytes.subarray(0, getSegmentOffset(1)), '0-5; 2 damaged'],
  ['an altered start time', flipByte(getSegmentOffset(1)), '0-5 10-20; 1 damaged'],
  ['an altered nonce', flipByte(getSegmentOffset(0) + 5), '5-20; 1 damaged'],
  ['altered ciphertext', flipByte(getSegmentOffset(2) + 999), '0-10 15-20; 1 damaged'],
  ['an altered tag', flipByte(getSegmentOffset(4) - 1), '0-15; 1 damaged'],
  ['reordered segments', swapMiddleSegments, '0-5 15-20; 2 damaged'],
  ['an altered magic number', flipByte(0), '0-20; 0 damaged'],
])('reads only the intact audio of a file with %s', async (_, alterBytes, expectedSummary) => {
  const {openAltered} = await createFixture();
  expect(await summariseRanges(await openAltered(alterBytes))).toBe(expectedSummary);
});

test("another recording's segments are damaged even under the same key", async () => {
  const {storage, recordingId, path} = await createFixture();
  await saveRecording(storage.database, {...(await getRecording(storage.database, recordingId)), id: 'other'});
  await storage.fileSystem.copyFile(path, getRecordingPath(storage, 'other'));
  expect(await summariseRanges(await openRecording(storage, 'other'))).toBe('; 4 damaged');
});

test('distinguishes a newer container and a missing file from damage', async () => {
  const {storage, recordingId, path, openAltered} = await createFixture({durationSec: 5});
  await expect(openAltered(bytes => void (bytes[3] = 2))).rejects.toMatchObject({kind: 'unsupported'});
  await storage.fileSystem.removePath(path);
  await expect(openRecording(storage, recordingId)).rejects.toMatchObject({kind: 'missing'});
});

test('a seek equals a linear scan, with gaps and any damage', async () => {
  const isEventSecond = second => [9, 30, 31, 48, 63, 82].includes(second);
  const {openAltered, segmentCount} = await createFixture({durationSec: 90, isEventSecond});
  async function listSegments(reader, startSec, endSec?) {
    const segments = [];
    const readSegment = await reader.seek(startSec, endSec);
    for (let segment = await readSegment(); segment; segment = await readSegment()) {
      segments.push({
        isDamaged: segment.isDamaged,
        seconds: segment.blocks.map((_, index) => segment.startSec + index),
      });
    }
    return segments;
  }
  const allSegments = await listSegments(await openAltered(), 0);

  const damageArbitrary = fc.uniqueArray(fc.nat(segmentCount - 1));
  const rangeArbitrary = fc.tuple(fc.integer({min: -3, max: 92}), fc.integer({min: 1, max: 25}));
  const property = fc.asyncProperty(
    damageArbitrary,
    rangeArbitrary,
    async (damagedIndices, [startSec, durationSec]) => {
      const reader = await openAltered(bytes =>
        damagedIndices.forEach(index =>
          flipByte(getSegmentOffset(index) + ((index % 2) * SEGMENT_BYTE_LENGTH) / 2)(bytes),
        ),
      );
      const listExpectedSeconds = isDamaged =>
        allSegments
          .flatMap((segment, index) => (damagedIndices.includes(index) === isDamaged ? segment.seconds : []))
          .filter(second => second >= startSec && second < startSec + durationSec);

      const segments = await listSegments(reader, startSec, startSec + durationSec);
      expect(segments.flatMap(segment => segment.seconds)).toEqual(listExpectedSeconds(false));
      if (listExpectedSeconds(true).length > 0) expect(segments.some(segment => segment.isDamaged)).toBe(true);
    },
  );
  await fc.assert(property, {seed: 1, numRuns: 150});
});
