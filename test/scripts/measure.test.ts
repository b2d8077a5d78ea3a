import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {WaveFile} from 'wavefile';

import {measureWav} from '../../scripts/measureWav';
import {createSine} from '../support/signals';

const DATA_CHUNK_OFFSET = 36;
/** −13.3 dBFS. */
const TONE = createSine(1000, {durationSec: 1.1});
const directory = mkdtempSync(join(tmpdir(), 'measure-test-'));
afterAll(() => rmSync(directory, {recursive: true}));

function createWav(channels, {bitDepth = '16', sampleRateHz = 48_000} = {}) {
  const wav = new WaveFile();
  wav.fromScratch(channels.length, sampleRateHz, '16', channels);
  if (bitDepth !== '16') wav.toBitDepth(bitDepth);
  return Buffer.from(wav.toBuffer());
}

function writeFile(bytes) {
  const path = join(directory, '소음 sample.wav');
  writeFileSync(path, bytes);
  return path;
}

const measureBytes = bytes => measureWav(writeFile(bytes), 100);

function patchToneWav(patch, options?) {
  const bytes = createWav([TONE], options);
  patch(bytes);
  return bytes;
}

function addChunks(bytes) {
  const oddChunk = Buffer.from('LIST\x03\0\0\0abc\0', 'latin1');
  const trailingChunk = Buffer.concat([
    Buffer.from('id3 \0\x10\0\0', 'latin1'),
    Buffer.alloc(4096, '\0\x7f\0\x80', 'latin1'),
  ]);
  return Buffer.concat([
    bytes.subarray(0, DATA_CHUNK_OFFSET),
    oddChunk,
    bytes.subarray(DATA_CHUNK_OFFSET),
    trailingChunk,
  ]);
}

test.each([
  ['bit depth 8', () => createWav([TONE.map(sample => sample + 128 * Math.sign(sample))], {bitDepth: '8'})],
  ...['16', '24', '32', '32f', '64'].map(bitDepth => [`bit depth ${bitDepth}`, () => createWav([TONE], {bitDepth})]),
  ['channels in opposite phase', () => createWav([TONE, TONE.map(sample => -sample)])],
  ['an extensible header and unused channels', () => createWav([TONE.map(() => 0), TONE.map(() => 0), TONE])],
  ['extra chunks', () => addChunks(createWav([TONE]))],
  ['an unknown data length', () => patchToneWav(bytes => bytes.writeUInt32LE(0xffffffff, DATA_CHUNK_OFFSET + 4))],
  ['a data length of zero', () => patchToneWav(bytes => bytes.writeUInt32LE(0, DATA_CHUNK_OFFSET + 4))],
  ['a truncated last frame', () => createWav([TONE]).subarray(0, -101)],
])('measures a file with %s', (_, createBytes) => {
  const {durationSec, avgLeqDb, maxDb} = measureBytes(createBytes());
  expect({durationSec, avgLeqDb, maxDb}).toEqual({durationSec: 1, avgLeqDb: 86.7, maxDb: 86.7});
});

test.each([
  ['not a WAV file', () => Buffer.from('ID3 this is an MP3 file')],
  ['not a WAV file', () => Buffer.alloc(0)],
  ['ends before its data chunk', () => createWav([TONE]).subarray(0, DATA_CHUNK_OFFSET)],
  ['must be PCM or float, received format tag 17', () => patchToneWav(bytes => bytes.writeUInt16LE(17, 20))],
  ['channel count 0', () => patchToneWav(bytes => bytes.writeUInt16LE(0, 22))],
  ['must be 44100 or 48000, received 22050', () => createWav([TONE], {sampleRateHz: 22_050})],
  ['at least one second', () => createWav([TONE.subarray(0, 4800)])],
  ['must be finite, received NaN', () => patchToneWav(bytes => bytes.fill(0xff, 1000, 1100), {bitDepth: '32f'})],
])('rejects a file with "%s"', (expectedMessage, createBytes) => {
  expect(() => measureBytes(createBytes())).toThrow(expectedMessage);
});

describe('the command', () => {
  const runCommand = (...args) =>
    spawnSync(process.execPath, ['--import', 'tsx', 'scripts/measure.ts', ...args], {encoding: 'utf8'});

  test('prints levels and events as JSON', () => {
    const samples = createSine(1000, {amplitude: 100, durationSec: 12, sampleRateHz: 44_100});
    samples.set(createSine(1000, {amplitude: 1000, durationSec: 1.5, sampleRateHz: 44_100}), 6 * 44_100);
    const {stdout, status} = runCommand(
      writeFile(createWav([samples], {sampleRateHz: 44_100})),
      '--full-scale-db',
      '93,3',
    );

    const result = JSON.parse(stdout);
    expect(status).toBe(0);
    expect(result).toMatchObject({durationSec: 12, minDb: 40, maxDb: 60, peakCount: 2, band: 'moderate'});
    expect(result.events).toEqual([{startSec: 6, endSec: 8, maxDb: 60}]);
    expect([result.levelsDb[6], result.maxLevelsDb[7], result.cWeightedLevelsDb[11]]).toEqual([60, 60, 40]);
  });

  test('fails with one line for an invalid option', () => {
    expect(runCommand('any.wav', '--full-scale-db', 'loud')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: 'measure: --full-scale-db must be a number between 0 and 200, received "loud"\n',
    });
  });
});
