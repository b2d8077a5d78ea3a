import {getRecordingPath} from '../../../../App/Services/Storage/RecordingRepository';
import {deleteSession} from '../../../../App/Services/Storage/SessionDeletion';
import {getSession} from '../../../../App/Services/Storage/SessionRepository';
import {ensureAudioDownloaded} from '../../../../App/Services/Sync/AudioDownload';
import {getSyncSummary} from '../../../../App/Services/Sync/SyncRepository';
import {AUDIO_PART_BYTE_LENGTH} from '../../../../core/contracts/audio';
import {dropResponse, startFakeServer} from './support/fakeBackend';
import {createSyncDevice, insertLocalSession, syncDevice} from './support/syncDevice';

test('an upload and a download both resume, and transfer no byte twice', async () => {
  const server = await startFakeServer();
  const device = await createSyncDevice(server.url, 'member');
  const {id, recordingId, audio} = await insertLocalSession(device.storage, {audioByteLength: 2_500_000});
  await device.storage.fileSystem.appendBytes(getRecordingPath(device.storage, recordingId), Buffer.from('crash tail'));
  server.interceptRoute('PUT /audio', (next, {headers}) =>
    headers['content-range'].startsWith(`bytes ${AUDIO_PART_BYTE_LENGTH}-`) ? dropResponse(next) : next(),
  );
  await expect(syncDevice(device)).rejects.toMatchObject({kind: 'unreachable'});

  const {storage, backend, services} = await createSyncDevice(server.url, 'member');
  await syncDevice({storage, backend});
  const session = await getSession(storage.database, id);
  await expect(ensureAudioDownloaded(storage, backend, session)).rejects.toMatchObject({kind: 'not_found'});

  await syncDevice(device);
  const uploadedParts = server.listRequests('PUT /audio').flatMap(({body}) => (body ? [body] : []));
  expect(Buffer.concat(uploadedParts).equals(audio)).toBe(true);

  // The failed append leaves half of the second part.
  services.faults.failAtWrite(3);
  await expect(ensureAudioDownloaded(storage, backend, session)).rejects.toThrow('ENOSPC');
  expect(await getSession(storage.database, id)).toMatchObject({audioLocalPath: null});
  server.requests.length = 0;
  const [downloadedSession] = await Promise.all([1, 2].map(() => ensureAudioDownloaded(storage, backend, session)));
  expect(server.requests.map(({headers}) => headers.range)).toEqual([`bytes=${1.5 * AUDIO_PART_BYTE_LENGTH}-2499999`]);
  expect(audio.equals(services.fileSystem.getFileBytes(getRecordingPath(storage, recordingId)))).toBe(true);
  expect(await getSession(storage.database, id)).toEqual(downloadedSession);
});

test('over quota the session syncs, its audio stays and retries stop until a deletion frees space', async () => {
  const server = await startFakeServer({audioQuotaBytes: 1500});
  const device = await createSyncDevice(server.url, 'member');
  const {database} = device.storage;
  const firstSession = await insertLocalSession(device.storage, {audioByteLength: 1000});
  await syncDevice(device);
  const {id, audioLocalPath, recordingId} = await insertLocalSession(device.storage, {audioByteLength: 1000});
  await syncDevice(device);
  await syncDevice(device);
  expect(server.listRequests('PUT /audio')).toHaveLength(2);
  expect(await getSession(database, id)).toMatchObject({syncState: 'synced', audioLocalPath, audioRemoteId: null});
  expect(await getSyncSummary(database)).toMatchObject({overQuotaCount: 1, pendingRecordingCount: 0});

  await deleteSession(device.storage, firstSession.id);
  await syncDevice(device);
  expect(await getSession(database, id)).toMatchObject({audioRemoteId: recordingId});
});

test('a missing file does not block the other recordings', async () => {
  const server = await startFakeServer();
  const {storage, backend} = await createSyncDevice(server.url, 'member');
  const damagedSession = await insertLocalSession(storage, {audioByteLength: 1000, startedAt: 0});
  const {id, recordingId} = await insertLocalSession(storage, {audioByteLength: 1000});
  await storage.fileSystem.removePath(getRecordingPath(storage, damagedSession.recordingId));
  await syncDevice({storage, backend});
  expect(await getSession(storage.database, id)).toMatchObject({audioRemoteId: recordingId});
  expect(await getSyncSummary(storage.database)).toMatchObject({rejectedCount: 1});
});
