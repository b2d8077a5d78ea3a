import {sql} from 'kysely';

import {createBackendClient} from '../../../../App/Services/Backend/BackendClient';
import {fetchUploadProgress} from '../../../../App/Services/Backend/SyncApi';
import {getRecordingPath} from '../../../../App/Services/Storage/RecordingRepository';
import {ensureAudioDownloaded} from '../../../../App/Services/Sync/AudioDownload';
import {AUDIO_PART_BYTE_LENGTH} from '../../../../core/contracts/audio';
import {MAX_SYNC_CHANGE_COUNT} from '../../../../core/contracts/sync';
import {createDatabase} from '../../../../server/database/connection';
import {createTestDeployment} from '../../../server/support/testDeployment';
import {waitUntil} from '../../../support/waitUntil';
import {createSyncDevice, insertLocalSession, readSharedState, syncDevice} from './support/syncDevice';

let deployment;
let database;

beforeAll(async () => {
  deployment = await createTestDeployment();
  database = createDatabase(deployment.databaseUrl);
});

afterAll(async () => {
  await database.destroy();
  await deployment.close();
});

/** Blocks the request's transaction at its insert into `tableName`, and kills the instance there. */
const killDuringInsert = (instance, tableName: string, sendRequest: () => Promise<unknown>) =>
  database.transaction().execute(async transaction => {
    await sql`LOCK TABLE ${sql.id(tableName)} IN SHARE MODE`.execute(transaction);
    const failure = sendRequest().catch(error => error);
    const blockedQuery = sql`SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`;
    await waitUntil(async () => (await blockedQuery.execute(transaction)).rows.length);
    await instance.stop('SIGKILL');
    throw await failure;
  });

/** The first request with a body to `path` is acknowledged; the instance dies during the second. */
async function syncUntilKilled({storage, backend}, instance, path: string, tableName: string) {
  let requestCount = 0;
  const sendRequest = request =>
    request.path.startsWith(path) && request.body && ++requestCount === 2
      ? killDuringInsert(instance, tableName, () => backend.sendRequest(request))
      : backend.sendRequest(request);
  await expect(syncDevice({storage, backend: {sendRequest}})).rejects.toMatchObject({kind: 'unreachable'});
}

/** The same phone and tokens, as a load balancer would route them to `instance`. */
async function routeToInstance(device, instance) {
  const client = createBackendClient({...device.services, config: {apiBaseUrl: instance.url}});
  await client.credentialStore.loadCredentials();
  return {...device, backend: client.bindScope(device.storage.accountScope)};
}

test('killing one of two instances mid-sync or mid-upload loses no acknowledged write', async () => {
  const [firstInstance, secondInstance] = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
  const identityToken = await deployment.identityMock.signIdentityToken('google', {sub: 'member'});
  let device = await createSyncDevice(firstInstance.url, identityToken);
  let otherDevice = await createSyncDevice(secondInstance.url, identityToken);
  const session = await insertLocalSession(device.storage, {audioByteLength: 2_500_000});
  for (let index = 0; index < MAX_SYNC_CHANGE_COUNT + 10; index++) await insertLocalSession(device.storage);

  await syncUntilKilled(device, firstInstance, '/sync', 'sync_mutations');
  const restartedInstance = await deployment.startInstance();
  await syncDevice(otherDevice);
  const acknowledgedSessions = (await readSharedState(device.storage)).sessions.filter(
    row => row.syncState === 'synced',
  );
  expect(acknowledgedSessions).toHaveLength(MAX_SYNC_CHANGE_COUNT);
  expect((await readSharedState(otherDevice.storage)).sessions).toEqual(acknowledgedSessions);

  device = await routeToInstance(device, secondInstance);
  await syncUntilKilled(device, secondInstance, '/audio', 'audio_parts');
  device = await routeToInstance(device, restartedInstance);
  const progress = await fetchUploadProgress(device.backend, {
    id: session.recordingId,
    byteLength: session.audio.length,
  });
  expect(progress.receivedByteLength).toBe(AUDIO_PART_BYTE_LENGTH);

  otherDevice = await routeToInstance(otherDevice, restartedInstance);
  await syncDevice(device);
  await syncDevice(otherDevice);
  const {storage, backend, services} = otherDevice;
  expect(await readSharedState(storage)).toEqual(await readSharedState(device.storage));
  await ensureAudioDownloaded(storage, backend, {...session, audioLocalPath: null});
  expect(session.audio.equals(services.fileSystem.getFileBytes(getRecordingPath(storage, session.recordingId)))).toBe(
    true,
  );
});
