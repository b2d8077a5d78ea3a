import {strFromU8, strToU8, unzipSync} from 'fflate';
import Papa from 'papaparse';

import {insertDiaryEntry} from '../../../App/Services/Storage/DiaryRepository';
import {getRecordingPath} from '../../../App/Services/Storage/RecordingRepository';
import {insertReport} from '../../../App/Services/Storage/ReportRepository';
import {closeDataExport, openDataExport, startDataExport} from '../../../App/Stores/DataExport/Actions';
import {notifyDataChange} from '../../../App/Stores/Runtime/Actions';
import {getSegmentOffset} from '../../../core/audio/container';
import {insertRecordedSession} from '../../support/recordedSession';
import {computeDbfs, decodeWav} from '../../support/signals';
import {startTestApp} from '../../support/startTestApp';
import {waitUntil} from '../../support/waitUntil';
import {createErrorResponse, startFakeServer} from '../Services/Sync/support/fakeBackend';
import {saveMemberSession, signIn, startGuestApp, waitForSync} from './support/accountApp';

const DEFAULT_OPTIONS = {includesAudio: true, includesServerData: true};
const NOTE = '=SUM(A1), "쿵쿵"\n<b>😡</b>';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

const listCachedPaths = app => app.services.fileSystem.listFilePaths().filter(path => path.startsWith('/cache'));

async function runExport(app, options = {}) {
  app.dispatch(startDataExport({...DEFAULT_OPTIONS, ...options}));
  await app.waitForState(state => state.dataExport.status !== 'exporting');
  const sharedFile = app.services.share.sharedFiles.pop();
  const entries = sharedFile ? unzipSync(sharedFile.bytes) : {};
  const readText = name => strFromU8(entries[name]);
  return {
    entries,
    readText,
    failure: app.getState().dataExport.failure,
    readJson: name => JSON.parse(readText(name)),
    readCsv: name => Papa.parse(readText(name), {header: true, skipEmptyLines: true}).data,
    audioNames: Object.keys(entries).filter(name => name.startsWith('audio/')),
  };
}

test("a guest's archive holds sessions, levels, diary, audio and reports, but no coordinates", async () => {
  const app = await startTestApp();
  const storage = await app.getStorage();
  const {id, startedAt, endedAt} = await insertRecordedSession(storage, {note: NOTE, lat: 37.56965, lon: 126.9779});
  await insertDiaryEntry(storage, {
    kind: 'session',
    sessionId: id,
    startedAt,
    endedAt,
    utcOffsetMinutes: 540,
    note: '@3am',
    isExcluded: false,
  });
  await insertReport(storage, {id: 'report-1', createdAt: endedAt, unitLabel: 'Flat 4'}, strToU8('%PDF-1.4'));
  const {entries, readText, readJson, readCsv} = await runExport(app);

  const stem = `2026-03-01_22-00-50_${id}`;
  expect(readJson('sessions.json')).toMatchObject([
    {id, note: NOTE, startedAt: '2026-03-01T22:00:50+09:00', avgLeqDb: 60},
  ]);
  expect(readCsv('sessions.csv')).toMatchObject([{id, note: `'${NOTE}`, durationSec: '20'}]);
  expect(readCsv('diary.csv')).toMatchObject([{sessionId: id, note: "'@3am"}]);
  expect(readCsv(`levels/${stem}.csv`).at(-1)).toMatchObject({time: '2026-03-01T22:01:09+09:00', lceqDb: '61.2'});
  expect(readJson('reports.json')).toMatchObject([{unitLabel: 'Flat 4'}]);
  expect(readText(Object.keys(entries).find(name => name.endsWith('_report-1.pdf')))).toBe('%PDF-1.4');
  expect(readJson('settings.json')).toMatchObject({eventThresholdDb: 10});
  expect(readJson('settings.json')).not.toHaveProperty('unseenNight');
  const {samples, durationSec} = decodeWav(entries[`audio/${stem}.wav`]);
  expect(durationSec).toBe(20);
  expect(computeDbfs(samples) + 112.35).toBeCloseTo(60, 0);
  expect(Object.keys(entries).filter(name => /37\.569|126\.977/.test(readText(name)))).toEqual([]);

  await app.services.fileSystem.removePath(`${storage.directory}/reports`);
  const partialExport = await runExport(app, {includesAudio: false});
  expect(partialExport.audioNames).toEqual([]);
  expect(partialExport.readText('README.txt')).toMatch(/the saved report is damaged.*\nYou chose to leave audio out/);
  expect(listCachedPaths(app)).toHaveLength(1);
});

test('without audio, a double tap exports once and asks nothing', async () => {
  const app = await startTestApp();
  app.dispatch(openDataExport());
  app.dispatch(openDataExport());
  const {bytes} = await waitUntil(() => app.services.share.sharedFiles[0]);
  await app.waitForState(state => state.dataExport.status === 'closed');
  expect(JSON.parse(strFromU8(unzipSync(bytes)['sessions.json']))).toEqual([]);
  expect(app.services.share.sharedFiles).toHaveLength(1);
});

test('damaged and missing audio is listed and does not block the rest', async () => {
  const app = await startTestApp();
  const storage = await app.getStorage();
  const [damagedSession, missingAudioSession] = [
    await insertRecordedSession(storage),
    await insertRecordedSession(storage),
  ];
  app.services.fileSystem.getFileBytes(getRecordingPath(storage, damagedSession.recordingId))[getSegmentOffset(1)] ^= 1;
  await app.services.fileSystem.removePath(getRecordingPath(storage, missingAudioSession.recordingId));
  const {entries, audioNames, readText} = await runExport(app);

  expect(audioNames).toEqual(['22-00-50', '22-01-00'].map(time => `audio/2026-03-01_${time}_${damagedSession.id}.wav`));
  expect(audioNames.map(name => decodeWav(entries[name]).durationSec)).toEqual([5, 10]);
  expect(readText('README.txt')).toContain('1 Mar 2026, 22:00: part of the audio is damaged');
  expect(app.toastMessages).toEqual([expect.stringMatching(/^2 recordings or reports are missing or incomplete/)]);
});

test('low storage, a failed write and cancelling each share nothing and leave no plaintext', async () => {
  const app = await startTestApp();
  await insertRecordedSession(await app.getStorage(), {durationSec: 60});
  app.services.fileSystem.freeBytes = 500_000;
  expect((await runExport(app)).failure.message).toContain('Free about 2 MB');

  app.services.fileSystem.freeBytes = 1e9;
  app.services.faults.failAtWrite(3);
  expect((await runExport(app)).failure.message).toContain('could not be finished');
  await waitUntil(() => listCachedPaths(app).length === 0);

  const unsubscribe = app.store.subscribe(
    () => app.getState().dataExport.progress > 0.5 && app.dispatch(closeDataExport()),
  );
  expect(await runExport(app)).toMatchObject({failure: null, audioNames: []});
  await waitUntil(() => listCachedPaths(app).length === 0);
  unsubscribe();
  expect((await runExport(app)).audioNames).toHaveLength(1);
  expect(app.services.share.sharedFiles).toEqual([]);
});

test("a member's second phone exports the server's records and audio, or only its own data while the server fails", async () => {
  const server = await startFakeServer();
  const [firstApp, app] = [await startGuestApp(server), await startGuestApp(server)];
  await signIn(firstApp);
  await waitForSync(firstApp);
  await insertRecordedSession(await firstApp.getStorage());
  firstApp.dispatch(notifyDataChange({origin: 'local'}));
  await waitUntil(() => server.auth.findAccount('member').listRecords()[0]?.audioRemoteId);
  const hashedUserId = await signIn(app);
  await waitForSync(app);
  const unpulledSession = await saveMemberSession(firstApp);
  await waitForSync(firstApp);

  server.setInterceptor(() => createErrorResponse(503, 'unavailable'));
  expect((await runExport(app)).failure).toMatchObject({isServerFailure: true});
  const localExport = await runExport(app, {includesServerData: false});
  expect(localExport.entries['account.json']).toBeUndefined();
  expect(localExport.readText('README.txt')).toContain('the audio is not on this phone');

  server.setInterceptor((request, next) => next(request));
  const {entries, audioNames, readJson} = await runExport(app);
  const {account, sessions} = readJson('account.json');
  expect(account).toMatchObject({hashedUserId});
  expect(sessions.find(({id}) => id === unpulledSession.id).samples).toBe(
    Buffer.from(unpulledSession.encodedSamples).toString('base64'),
  );
  expect(audioNames.map(name => decodeWav(entries[name]).durationSec)).toEqual([20]);
});
