import {EMPTY_DESCRIPTION} from '../../../../App/Models/DiaryEntry';
import {insertDiaryEntry, listDiaryEntries} from '../../../../App/Services/Storage/DiaryRepository';
import {countGuestData, moveGuestData} from '../../../../App/Services/Storage/GuestTransfer';
import {
  getAudioDirectory,
  getAudioLocalPath,
  getRecording,
  getRecordingPath,
  removeOrphanRecordings,
  saveRecording,
} from '../../../../App/Services/Storage/RecordingRepository';
import {
  insertReport,
  listReports,
  readReportPdf,
  readWholeFile,
  removeOrphanReports,
} from '../../../../App/Services/Storage/ReportRepository';
import {deleteSession} from '../../../../App/Services/Storage/SessionDeletion';
import {listSessions} from '../../../../App/Services/Storage/SessionQueries';
import {getEncodedSamples, updateSession} from '../../../../App/Services/Storage/SessionRepository';
import {insertSampleSessions} from '../../../../dev/seed/sampleSessions';
import {createTestServices} from '../../../support/createTestServices';
import {crashAtEveryWrite, openTestStorage} from '../../../support/storage';

const ACCOUNT_SCOPE = 'a'.repeat(64);

const encodeBytes = bytes => Buffer.from(bytes).toString('base64');
const omitScopeFields = ({accountScope, syncState, mutationId, ...content}) => content;

const openScopes = async services => ({
  guest: await openTestStorage(services),
  account: await openTestStorage(services, ACCOUNT_SCOPE),
});

/** Everything that the user can retrieve from a scope, by record ID. */
async function readContents(storage) {
  const {database, fileSystem} = storage;
  const contents = {};
  for (const session of await listSessions(database)) {
    const {id, recordingId} = session;
    contents[id] = {
      ...omitScopeFields(session),
      samples: encodeBytes((await getEncodedSamples(database, [id])).get(id)),
      recording: recordingId && {...(await getRecording(database, recordingId))},
      audio: recordingId && encodeBytes(await readWholeFile(fileSystem, getRecordingPath(storage, recordingId))),
    };
  }
  for (const entry of await listDiaryEntries(database)) contents[entry.id] = omitScopeFields(entry);
  for (const report of await listReports(storage)) {
    contents[report.id] = {...omitScopeFields(report), pdf: encodeBytes(await readReportPdf(storage, report.id))};
  }
  return contents;
}

/** The move treats audio as opaque bytes. Returns the fields of the session that owns them. */
async function storeRecording(storage) {
  const {crypto, database, fileSystem} = storage;
  const [id, recordingId] = [crypto.createUuid(), crypto.createUuid()];
  await saveRecording(database, {
    id: recordingId,
    sessionId: id,
    key: encodeBytes(crypto.getRandomBytes(32)),
    byteLength: 500,
  });
  await fileSystem.createDirectory(getAudioDirectory(storage));
  await fileSystem.writeBytes(getRecordingPath(storage, recordingId), crypto.getRandomBytes(500));
  return {id, recordingId, audioLocalPath: getAudioLocalPath(recordingId)};
}

async function createGuestData(services) {
  const {guest, account} = await openScopes(services);
  const events = [{startSec: 10, durationSec: 5, levelDb: 70, diaryEntry: {noiseType: 'dog'}}];
  await insertSampleSessions(guest, [
    {events, note: '윗집 😡', lat: 37.56965, lon: 126.9779, cellId: '41744:111826', reportTag: true},
    await storeRecording(guest),
  ]);
  const interval = {startedAt: 1000, endedAt: 2000, utcOffsetMinutes: 0};
  await insertDiaryEntry(guest, {
    ...EMPTY_DESCRIPTION,
    ...interval,
    kind: 'unmeasured',
    sessionId: null,
    note: 'Drilling',
  });
  await insertReport(guest, {id: services.crypto.createUuid(), createdAt: 1}, Uint8Array.of(1, 2, 3));
  return {guest, account, expectedContents: await readContents(guest)};
}

async function expectCompleteMove(services, {guest, account, expectedContents}) {
  await removeOrphanRecordings(guest);
  await removeOrphanReports(guest);
  expect(await readContents(account)).toEqual(expectedContents);
  expect(await countGuestData(guest)).toEqual({sessionCount: 0, diaryEntryCount: 0, reportCount: 0});
  expect(await guest.database.query('SELECT 1 FROM session_samples UNION SELECT 1 FROM recordings')).toEqual([]);
  expect(services.fileSystem.listFilePaths().filter(path => path.startsWith(guest.directory))).toEqual([]);
}

async function expectRecoverableMove(services, scopes) {
  const {guest, account, expectedContents} = scopes;
  await removeOrphanRecordings(account);
  const [guestContents, accountContents] = [await readContents(guest), await readContents(account)];
  expect({...guestContents, ...accountContents}).toEqual(expectedContents);
  expect({...accountContents, ...guestContents}).toEqual(expectedContents);
  await moveGuestData(guest, account);
  await expectCompleteMove(services, scopes);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

it('moves sessions, samples, audio, diary entries and reports, and queues them for sync', async () => {
  const services = createTestServices();
  const scopes = await createGuestData(services);
  expect(await countGuestData(scopes.guest)).toEqual({sessionCount: 2, diaryEntryCount: 2, reportCount: 1});

  await moveGuestData(scopes.guest, scopes.account);

  await expectCompleteMove(services, scopes);
  const {database} = scopes.account;
  const records = [...(await listSessions(database)), ...(await listDiaryEntries(database))];
  expect(records.map(record => record.syncState)).toEqual(Array(4).fill('pending'));
  expect(records[0].accountScope).toBe(ACCOUNT_SCOPE);
});

it('moves several batches and reports progress', async () => {
  const {guest, account} = await openScopes(createTestServices());
  await insertSampleSessions(guest, Array(250).fill({durationSec: 5}));
  const fractions = [];
  await moveGuestData(guest, account, fraction => fractions.push(fraction));
  expect(await listSessions(account.database)).toHaveLength(250);
  expect(fractions).toEqual([0.8, 1, 1]);
});

it('loses nothing and leaves no audio without a session when killed at any write, and finishes when repeated', async () => {
  const crashCount = await crashAtEveryWrite({
    prepare: createGuestData,
    run: ({guest, account}) => moveGuestData(guest, account),
    verify: async (services, {expectedContents}) => {
      const {guest, account} = await openScopes(services);
      const recordedSessions = (await listSessions(account.database)).filter(session => session.recordingId);
      expect(await services.fileSystem.listDirectory(getAudioDirectory(account))).toHaveLength(recordedSessions.length);
      await expectRecoverableMove(services, {guest, account, expectedContents});
    },
  });
  expect(crashCount).toBeGreaterThan(20);
});

it('loses nothing when any write fails for lack of space', async () => {
  for (let writeNumber = 1, hasFailed = true; hasFailed; writeNumber++) {
    const services = createTestServices();
    const scopes = await createGuestData(services);
    const failingWriteCount = services.faults.writeCount + writeNumber;
    services.faults.failAtWrite(writeNumber);
    await moveGuestData(scopes.guest, scopes.account).catch(error => expect(error.message).toMatch('ENOSPC'));
    hasFailed = services.faults.writeCount >= failingWriteCount;
    if (hasFailed) await expectRecoverableMove(services, scopes);
  }
});

it('keeps the original when a copied recording differs from it', async () => {
  const services = createTestServices();
  const scopes = await createGuestData(services);
  const {fileSystem} = services;
  jest
    .spyOn(fileSystem, 'copyFile')
    .mockImplementationOnce(async (sourcePath, destinationPath) =>
      fileSystem.writeBytes(destinationPath, new Uint8Array(await fileSystem.getFileSize(sourcePath))),
    );
  await expect(moveGuestData(scopes.guest, scopes.account)).rejects.toThrow('differs');
  expect(fileSystem.listFilePaths().filter(path => path.startsWith(scopes.account.directory))).toEqual([]);
  await expectRecoverableMove(services, scopes);
});

it('keeps edits and deletions that were made between an interrupted move and its repetition', async () => {
  const {guest, account} = await openScopes(createTestServices());
  const sessions = await insertSampleSessions(guest, [{startedAt: 3}, {startedAt: 2}, {startedAt: 1}]);
  jest.spyOn(guest.database, 'runTransaction').mockRejectedValueOnce(new Error('interrupted'));
  await expect(moveGuestData(guest, account)).rejects.toThrow('interrupted');
  await updateSession(guest, sessions[0].id, {note: 'Edited as a guest'});
  await updateSession(account, sessions[1].id, {note: 'Edited as a member'});
  await deleteSession(account, sessions[2].id);

  await moveGuestData(guest, account);

  const notes = (await listSessions(account.database)).map(session => session.note);
  expect(notes).toEqual(['Edited as a guest', 'Edited as a member']);
});

it('refuses to move a scope into itself', async () => {
  const {guest, expectedContents} = await createGuestData(createTestServices());
  await expect(moveGuestData(guest, guest)).rejects.toThrow(RangeError);
  expect(await readContents(guest)).toEqual(expectedContents);
});
