import {createBackendClient} from '../../../../App/Services/Backend/BackendClient';
import {deleteSession} from '../../../../App/Services/Storage/SessionDeletion';
import {getSession, updateSession} from '../../../../App/Services/Storage/SessionRepository';
import {getSyncSummary, requeueRejectedItems} from '../../../../App/Services/Sync/SyncRepository';
import {crashAtEveryWrite, openTestStorage} from '../../../support/storage';
import {startFakeServer} from './support/fakeBackend';
import {createSyncDevice, insertLocalSession, readSharedState, syncDevice} from './support/syncDevice';

test('an edit does not resend the samples, and text arrives unchanged', async () => {
  const server = await startFakeServer();
  const [device, otherDevice] = [
    await createSyncDevice(server.url, 'member'),
    await createSyncDevice(server.url, 'member'),
  ];
  const {id} = await insertLocalSession(device.storage);
  await syncDevice(device);
  const note = `윗집 🐘 <b>"x"</b>'); DROP TABLE sessions; --`;
  await updateSession(device.storage, id, {note});
  await syncDevice(device);
  await syncDevice(otherDevice);

  const sentChanges = server.listRequests('POST /sync').flatMap(request => request.body.changes);
  expect(sentChanges.map(change => 'samples' in change)).toEqual([true, false]);
  expect(await getSession(otherDevice.storage.database, id)).toMatchObject({note, syncState: 'synced'});
});

test('a rejected session becomes an error, blocks no other, and is sent again only on request', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const server = await startFakeServer();
  const device = await createSyncDevice(server.url, 'member');
  const {database} = device.storage;
  const invalidSession = await insertLocalSession(device.storage, {maxDb: 500});
  const validSession = await insertLocalSession(device.storage);
  await syncDevice(device);
  await database.query('UPDATE sessions SET max_db = 70 WHERE id = ?', [invalidSession.id]);
  await syncDevice(device);
  expect(await getSession(database, invalidSession.id)).toMatchObject({syncState: 'error'});
  expect(await getSession(database, validSession.id)).toMatchObject({syncState: 'synced'});
  expect(await getSyncSummary(database)).toMatchObject({pendingCount: 0, rejectedCount: 1});

  await requeueRejectedItems(database);
  await syncDevice(device);
  expect(await getSession(database, invalidSession.id)).toMatchObject({syncState: 'synced'});
});

test('a kill at any write of a sync loses nothing', async () => {
  const server = await startFakeServer({pageSize: 1});
  const openDevice = async (services, credentials) => {
    const client = createBackendClient({...services, config: {apiBaseUrl: server.url}});
    await client.credentialStore.saveCredentials(credentials);
    const {hashedUserId} = credentials.account;
    return {storage: await openTestStorage(services, hashedUserId), backend: client.bindScope(hashedUserId)};
  };

  const crashCount = await crashAtEveryWrite({
    async prepare(services) {
      const subject = services.crypto.createUuid();
      const credentials = server.auth.signIn('google', subject, 0);
      const [device, otherDevice] = [
        await openDevice(services, credentials),
        await createSyncDevice(server.url, subject),
      ];
      const deletedSession = await insertLocalSession(otherDevice.storage);
      await syncDevice(otherDevice);
      await syncDevice(device);
      await deleteSession(otherDevice.storage, deletedSession.id);
      await insertLocalSession(otherDevice.storage, {audioByteLength: 100});
      await syncDevice(otherDevice);
      await insertLocalSession(device.storage, {audioByteLength: 100});
      return {credentials, device, otherDevice};
    },
    run: ({device}) => syncDevice(device),
    async verify(services, {credentials, otherDevice}) {
      const device = await openDevice(services, credentials);
      await syncDevice(device);
      await syncDevice(otherDevice);
      const state = await readSharedState(device.storage);
      expect(state).toEqual(await readSharedState(otherDevice.storage));
      expect(state.samples).toHaveLength(2);
      expect(state.sessions.filter(session => session.audioRemoteId)).toHaveLength(2);
    },
  });
  expect(crashCount).toBeGreaterThan(15);
});
