import {getAudioDirectory, getRecordingPath} from '../../../../App/Services/Storage/RecordingRepository';
import {listSessions} from '../../../../App/Services/Storage/SessionQueries';
import {ensureAudioDownloaded} from '../../../../App/Services/Sync/AudioDownload';
import {getSyncSummary} from '../../../../App/Services/Sync/SyncRepository';
import {createTestServer} from '../../../server/support/testServer';
import {Schedule} from './support/Schedule';
import {RAW_POSITION, readSharedState, syncDevice} from './support/syncDevice';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 6);
const DEVICE_COUNT = 3;
const STEP_COUNT = 60;

const eventCounts = {};
const getSystemTime = Date.now;
let server;

beforeAll(async () => {
  server = await createTestServer();
});

afterEach(() => {
  Date.now = getSystemTime;
});

afterAll(async () => {
  await server.close();
  if (process.env.SYNC_SCHEDULE_COUNT) process.stdout.write(`${JSON.stringify(eventCounts)}\n`);
});

async function verifyDeviceData(device, originalSessions) {
  const {storage, backend, services} = device;
  const sessions = await listSessions(storage.database, {});
  for (const session of sessions) {
    const original = originalSessions.get(session.id);
    expect(session).toMatchObject(original.device === device ? RAW_POSITION : {lat: null, lon: null});
    expect(session).toMatchObject({cellId: original.cellId, audioRemoteId: original.recordingId});
    if (!original.recordingId) continue;
    await ensureAudioDownloaded(storage, backend, session);
    const audio = services.fileSystem.getFileBytes(getRecordingPath(storage, original.recordingId));
    expect(original.audio.equals(audio)).toBe(true);
  }
  const audioFileNames = await storage.fileSystem.listDirectory(getAudioDirectory(storage));
  expect(audioFileNames).toHaveLength(sessions.filter(session => session.recordingId).length);
  expect(await getSyncSummary(storage.database)).toMatchObject({
    pendingCount: 0,
    rejectedCount: 0,
    pendingRecordingCount: 0,
  });
}

test.each(Array.from({length: SCHEDULE_COUNT}, (_, index) => index + 1))(
  'three devices converge with nothing lost or resurrected (seed %i)',
  async seed => {
    const schedule = new Schedule(seed, name => (eventCounts[name] = (eventCounts[name] ?? 0) + 1));
    const {devices, history, originalSessions} = schedule;
    Date.now = schedule.getTime;
    while (devices.length < DEVICE_COUNT) await schedule.addDevice(server.url, `member-${seed}`);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) await schedule.runStep();
    while (await schedule.deliverDelayedRequest());

    // A replacement phone, which knows only what the server holds.
    await schedule.addDevice(server.url, `member-${seed}`);
    for (const device of [...devices, ...devices]) await syncDevice(device);

    const [state, ...otherStates] = await Promise.all(devices.map(({storage}) => readSharedState(storage)));
    otherStates.forEach(otherState => expect(otherState).toEqual(state));
    const isLive = record => record.deletedAt === null;
    history.verifyLiveRecords([...state.sessions, ...state.diaryEntries].filter(isLive));
    expect(state.samples).toEqual(
      state.sessions
        .filter(isLive)
        .map(({id}) => ({id, hex: Buffer.from(originalSessions.get(id).encodedSamples).toString('hex')})),
    );
    for (const device of devices) {
      await verifyDeviceData(device, originalSessions);
      await device.scopeManager.wipeScope(device.storage.accountScope);
    }
  },
);
