import {getRecordingPath} from '../../../App/Services/Storage/RecordingRepository';
import {deleteSession} from '../../../App/Services/Storage/SessionDeletion';
import {startMeasurement} from '../../../App/Stores/Measurement/Actions';
import {pausePlayback, startPlayback} from '../../../App/Stores/Playback/Actions';
import {selectPlaybackCursorSec} from '../../../App/Stores/Playback/Selectors';
import {notifyDataChange} from '../../../App/Stores/Runtime/Actions';
import {getSegmentOffset} from '../../../core/audio/container';
import {insertRecordedSession} from '../../support/recordedSession';
import {computeDbfs, decodeWav} from '../../support/signals';
import {startTestApp} from '../../support/startTestApp';
import {waitUntil} from '../../support/waitUntil';

async function startAppWithRecording(options?) {
  const app = await startTestApp();
  const storage = await app.getStorage();
  const session = await insertRecordedSession(storage, options);
  const {audioPlayback, fileSystem} = app.services;
  const waitForPlayer = () => waitUntil(() => audioPlayback.players.find(player => player.isPlaying));
  const isPaused = () => app.getState().playback.status === 'paused';

  /** Resolves once playback has ended, every player is released and no decoded file remains. */
  const waitForCleanup = () =>
    waitUntil(
      () =>
        isPaused() &&
        audioPlayback.players.every(player => player.isReleased) &&
        !fileSystem.listFilePaths().some(path => path.startsWith('/cache')),
    );
  const requestPlayback = (startSec = 0, endSec?) =>
    app.dispatch(startPlayback({sessionId: session.id, startSec, endSec}));

  /** Returns the [startSec, durationSec] of each file played. */
  async function playToEnd(startSec?, endSec?) {
    const windows = [];
    requestPlayback(startSec, endSec);
    for (;;) {
      await waitUntil(() => isPaused() || audioPlayback.players.some(player => player.isPlaying));
      if (isPaused()) break;
      const player = await waitForPlayer();
      windows.push([app.getState().playback.positionSec, (player.wavBytes.length - 44) / 32_000]);
      player.emitEnd();
    }
    await waitForCleanup();
    return windows;
  }

  const path = getRecordingPath(storage, session.recordingId);
  return {...app, storage, session, path, requestPlayback, waitForPlayer, waitForCleanup, playToEnd};
}

test('plays consecutive windows to the end and removes their files', async () => {
  const app = await startAppWithRecording({durationSec: 83});
  expect(await app.playToEnd()).toEqual([
    [0, 15],
    [15, 60],
    [75, 8],
  ]);
  expect(selectPlaybackCursorSec(app.getState(), app.session.id)).toBeNull();
  expect(await app.playToEnd(-2, 7)).toEqual([[0, 7]]);
  expect(selectPlaybackCursorSec(app.getState(), app.session.id)).toBe(7);
  expect(app.toastMessages).toEqual([]);
});

test('only the last of rapid seeks plays, amplified, and pausing keeps its position', async () => {
  const app = await startAppWithRecording();
  app.requestPlayback(0);
  await app.waitForPlayer();
  [3, 9, 17].forEach(startSec => app.requestPlayback(startSec));
  const player = await app.waitForPlayer();
  const {samples, durationSec} = decodeWav(player.wavBytes);
  expect(durationSec).toBe(3);
  expect(computeDbfs(samples)).toBeGreaterThan(-10);

  player.positionSec = 1.5;
  await app.waitForState(state => state.playback.positionSec === 18.5);
  app.dispatch(pausePlayback());
  await app.waitForCleanup();
  expect(selectPlaybackCursorSec(app.getState(), app.session.id)).toBe(18.5);
});

test('skips the gaps of an events-only recording, and says when nothing was recorded', async () => {
  const app = await startAppWithRecording({durationSec: 60, isEventSecond: second => second === 12 || second === 40});
  expect(await app.playToEnd()).toEqual([
    [7, 11],
    [35, 11],
  ]);
  expect(app.getState().playback).toMatchObject({hasSkippedGap: true, hasSkippedDamage: false});
  expect(await app.playToEnd(20, 30)).toEqual([]);
  expect(app.toastMessages).toEqual(['No audio was recorded at that moment.']);
});

test('reports an altered segment and plays the rest', async () => {
  const app = await startAppWithRecording();
  app.services.fileSystem.getFileBytes(app.path)[getSegmentOffset(1) + 500] ^= 1;
  expect(await app.playToEnd()).toEqual([
    [0, 5],
    [10, 10],
  ]);
  expect(app.getState().playback.hasSkippedDamage).toBe(true);
  expect(app.toastMessages).toEqual(['Skipped a part that could not be verified.']);
});

test('is silent before capture starts, and refuses to play while measuring', async () => {
  const app = await startAppWithRecording();
  app.requestPlayback();
  const player = await app.waitForPlayer();
  const release = jest.spyOn(player, 'release');
  const startCapture = jest.spyOn(app.services.audioCapture, 'start');
  app.dispatch(startMeasurement());
  await waitUntil(() => app.services.audioCapture.isCapturing);

  expect(release.mock.invocationCallOrder[0]).toBeLessThan(startCapture.mock.invocationCallOrder[0]);
  expect(await app.playToEnd()).toEqual([]);
  expect(app.toastMessages).toEqual(['Stop measuring to listen to a recording.']);
});

test('stops when a sync deletes the session', async () => {
  const app = await startAppWithRecording();
  app.requestPlayback();
  await app.waitForPlayer();
  await deleteSession(app.storage, app.session.id);
  app.dispatch(notifyDataChange({origin: 'sync'}));
  await app.waitForCleanup();
  expect(app.services.fileSystem.listFilePaths()).toEqual([]);
});

test('a failed write and a missing file each give their message', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const app = await startAppWithRecording({durationSec: 5});
  app.services.faults.failAtWrite(2);
  expect(await app.playToEnd()).toEqual([]);
  expect(await app.playToEnd()).toEqual([[0, 5]]);
  await app.services.fileSystem.removePath(app.path);
  expect(await app.playToEnd()).toEqual([]);
  expect(app.toastMessages).toEqual([
    expect.stringContaining('could not be played'),
    expect.stringContaining('no longer on this phone'),
  ]);
});
