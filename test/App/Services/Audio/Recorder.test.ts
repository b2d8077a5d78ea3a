import {gzipSync} from 'node:zlib';

import {createRecorder} from '../../../../App/Services/Audio/Recorder';
import {openRecording} from '../../../../App/Services/Audio/RecordingReader';
import {findRecordedRanges} from '../../../../App/Services/Audio/WavExport';
import {createDatabase} from '../../../../App/Services/Storage/Database';
import {
  finaliseRecording,
  getRecordingPath,
  removeOrphanRecordings,
} from '../../../../App/Services/Storage/RecordingRepository';
import {getScopeKeyName} from '../../../../App/Services/Storage/ScopeKey';
import {createTestServices} from '../../../support/createTestServices';
import {insertRecordedSession} from '../../../support/recordedSession';
import {createSine} from '../../../support/signals';
import {crashAtEveryWrite, openTestStorage} from '../../../support/storage';
import {waitUntil} from '../../../support/waitUntil';

const SESSION_ID = 'session-1';
const FIVE_SECONDS = createSine(1000, {durationSec: 5});

async function startRecorder(services = createTestServices()) {
  const storage = await openTestStorage(services);
  const onStop = jest.fn();
  const appendBytes = jest.spyOn(services.fileSystem, 'appendBytes');
  const recorder = createRecorder(storage, SESSION_ID, {mode: 'continuous', onStop});
  const waitForSegment = () => waitUntil(() => appendBytes.mock.calls.length);
  return {services, storage, recorder, onStop, appendBytes, waitForSegment};
}

async function readRecordedDurationSec(storage) {
  const recording = await finaliseRecording(storage, SESSION_ID);
  if (!recording) return 0;
  const {ranges, damagedSegmentCount} = await findRecordedRanges(await openRecording(storage, recording.recordingId));
  expect({ranges, damagedSegmentCount}).toMatchObject({ranges: [{startSec: 0}], damagedSegmentCount: 0});
  return ranges[0].endSec;
}

test('records to the last sample, and ignores samples after finish', async () => {
  const {storage, recorder, onStop} = await startRecorder();
  recorder.write(createSine(1000, {durationSec: 7.25}));
  await recorder.finish();
  recorder.write(FIVE_SECONDS);
  await recorder.finish();
  expect(await readRecordedDurationSec(storage)).toBe(7.25);
  expect(onStop).not.toHaveBeenCalled();
});

test('no byte written during or after recording is plaintext audio', async () => {
  const {services, storage, recorder, appendBytes} = await startRecorder();
  const writeBytes = jest.spyOn(services.fileSystem, 'writeBytes');
  for (const samples of [FIVE_SECONDS, FIVE_SECONDS, FIVE_SECONDS, new Int16Array(9000)]) recorder.write(samples);
  await recorder.finish();
  await finaliseRecording(storage, SESSION_ID);

  // A periodic signal compresses in any unencrypted encoding: PCM, ADPCM or base64.
  const writtenBytes = Buffer.concat([...writeBytes.mock.calls, ...appendBytes.mock.calls].map(([, bytes]) => bytes));
  expect(writtenBytes.length).toBeGreaterThan(160_000);
  expect(gzipSync(writtenBytes).length).toBeGreaterThan(writtenBytes.length);
  expect(new Set(appendBytes.mock.calls.map(([, bytes]) => bytes.subarray(4, 16).join())).size).toBe(4);
  expect(services.fileSystem.listFilePaths()).toEqual([expect.stringMatching(/\.nda$/)]);
  expect(services.keyValueStorage.items.size).toBe(0);
});

test('stops below 200 MB free and keeps the earlier segments', async () => {
  const {services, storage, recorder, onStop, waitForSegment} = await startRecorder();
  services.fileSystem.freeBytes = 200 * 2 ** 20;
  recorder.write(FIVE_SECONDS);
  await waitForSegment();
  services.fileSystem.freeBytes -= 1;
  recorder.write(createSine(1000, {durationSec: 11}));
  await recorder.finish();
  expect(onStop.mock.calls).toEqual([['low_storage']]);
  expect(await readRecordedDurationSec(storage)).toBe(5);
});

test('reports low storage before the first sample', async () => {
  const services = createTestServices();
  services.fileSystem.freeBytes = 150e6;
  const {onStop} = await startRecorder(services);
  expect(await waitUntil(() => onStop.mock.lastCall)).toEqual(['low_storage']);
});

test('stops after a partly written segment and keeps the earlier ones', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const {services, storage, recorder, onStop, waitForSegment} = await startRecorder();
  recorder.write(FIVE_SECONDS);
  await waitForSegment();
  services.faults.failAtWrite(1);
  recorder.write(createSine(1000, {durationSec: 11}));
  await recorder.finish();
  expect(onStop.mock.calls).toEqual([['write_failed']]);
  expect(await readRecordedDurationSec(storage)).toBe(5);
});

test('a crash at any write keeps exactly the complete segments', async () => {
  const durationsSec = [];
  await crashAtEveryWrite({
    prepare: startRecorder,
    async run({storage, recorder}) {
      recorder.write(createSine(1000, {durationSec: 12}));
      await recorder.finish();
      await finaliseRecording(storage, SESSION_ID);
    },
    async verify(services, {storage: {directory, accountScope}}) {
      // Bypasses session recovery, which discards a recording that has no checkpoint.
      const keyHex = await services.keystore.getSecret(getScopeKeyName(accountScope));
      const connection = await services.databaseDriver.openDatabase({directory, name: `${accountScope}.db`}, keyHex);
      const durationSec = await readRecordedDurationSec({...services, directory, database: createDatabase(connection)});
      expect(services.fileSystem.listFilePaths()).toHaveLength(durationSec > 0 ? 1 : 0);
      durationsSec.push(durationSec);
    },
  });
  expect([...new Set(durationsSec)]).toEqual([0, 5, 10, 12]);
});

test('orphan removal keeps saved and running recordings', async () => {
  const {services, storage, recorder, waitForSegment} = await startRecorder();
  recorder.write(FIVE_SECONDS);
  await waitForSegment();
  await insertRecordedSession(storage, {durationSec: 5});
  const expectedPaths = services.fileSystem.listFilePaths();
  await services.fileSystem.writeBytes(getRecordingPath(storage, 'orphan'), Uint8Array.of(1));

  await removeOrphanRecordings(storage);
  expect(services.fileSystem.listFilePaths()).toEqual(expectedPaths);
  expect(expectedPaths).toHaveLength(2);
});
