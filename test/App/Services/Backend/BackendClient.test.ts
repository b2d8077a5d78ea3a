import {runSaga} from 'redux-saga';
import {call} from 'typed-redux-saga';

import {createBackendClient} from '../../../../App/Services/Backend/BackendClient';
import {exchangeChanges} from '../../../../App/Services/Backend/SyncApi';
import {createErrorResponse, dropResponse, startFakeServer} from '../Sync/support/fakeBackend';
import {createSyncDevice} from '../Sync/support/syncDevice';

const sendIdleSync = backend => exchangeChanges(backend, {cursor: 0, changes: []});

async function createClientWithExpiredToken() {
  const server = await startFakeServer();
  const device = await createSyncDevice(server.url, 'member');
  const eventTypes: string[] = [];
  device.client.subscribe(event => eventTypes.push(event.type));
  server.auth.expireAccessTokens();
  return {server, eventTypes, ...device};
}

test('concurrent 401s share one refresh', async () => {
  const {server, backend} = await createClientWithExpiredToken();
  await Promise.all(Array.from({length: 5}, () => sendIdleSync(backend)));
  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refresh that meets a 503 or loses its response signs nobody out, and can be repeated', async () => {
  const {server, backend, eventTypes} = await createClientWithExpiredToken();
  server.interceptRoute('POST /auth/refresh', () => createErrorResponse(503, 'unavailable'));
  await expect(sendIdleSync(backend)).rejects.toMatchObject({kind: 'unavailable'});
  server.interceptRoute('POST /auth/refresh', dropResponse);
  await expect(sendIdleSync(backend)).rejects.toMatchObject({kind: 'unreachable'});
  server.setInterceptor(null);
  await sendIdleSync(backend);
  expect(eventTypes).toEqual(['refreshed']);
});

test('a token that could not be saved is never used, so the saved one stays valid', async () => {
  const {server, backend, services, storage} = await createClientWithExpiredToken();
  services.faults.failAtWrite(1);
  await expect(sendIdleSync(backend)).rejects.toThrow('ENOSPC');
  await sendIdleSync(backend);

  const nextClient = createBackendClient(services.restartProcess());
  await nextClient.credentialStore.loadCredentials();
  server.auth.expireAccessTokens();
  await expect(sendIdleSync(nextClient.bindScope(storage.accountScope))).resolves.toMatchObject({hasMore: false});
});

test('a 401 after one refresh is a definite rejection', async () => {
  const {server, backend, eventTypes} = await createClientWithExpiredToken();
  server.interceptRoute('POST /sync', () => createErrorResponse(401, 'unauthorized'));
  await expect(sendIdleSync(backend)).rejects.toMatchObject({kind: 'unauthorised'});
  expect(eventTypes).toEqual(['refreshed', 'rejected']);
});

test("a refresh that ends after a change of account neither restores its tokens nor uses the next account's", async () => {
  const {server, backend, client, services} = await createClientWithExpiredToken();
  const {processed, release} = server.holdResponses('POST /auth/refresh');
  const request = sendIdleSync(backend);
  await processed;
  const otherCredentials = server.auth.signIn('google', 'other', 0);
  await client.credentialStore.saveCredentials(otherCredentials);
  release();

  await expect(request).rejects.toMatchObject({kind: 'cancelled'});
  await expect(sendIdleSync(backend)).rejects.toMatchObject({kind: 'cancelled'});
  expect(server.listRequests('POST /sync')).toHaveLength(1);
  expect(services.keystore.secrets.get('credentials')).toContain(otherCredentials.refreshToken);
});

test('cancelling a saga aborts its request', async () => {
  const {server, backend} = await createClientWithExpiredToken();
  const {processed} = server.holdResponses('POST /sync');
  const request = sendIdleSync(backend);
  const task = runSaga({}, function* awaitRequest() {
    yield* call(() => request);
  });
  await processed;
  task.cancel();
  await expect(request).rejects.toMatchObject({kind: 'cancelled'});
});
