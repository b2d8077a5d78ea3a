import {getSession} from '../../../App/Services/Storage/SessionRepository';
import {requestSignOut} from '../../../App/Stores/Account/Actions';
import {setForeground} from '../../../App/Stores/Runtime/Actions';
import {updateSettings} from '../../../App/Stores/Settings/Actions';
import {selectSyncState} from '../../../App/Stores/Sync/Selectors';
import {waitUntil} from '../../support/waitUntil';
import {createErrorResponse, startFakeServer} from '../Services/Sync/support/fakeBackend';
import {
  listNotes,
  runAccountOperation,
  saveMemberSession,
  signIn,
  startMemberApp,
  waitForSync,
} from './support/accountApp';

let server;

beforeEach(async () => {
  server = await startFakeServer();
});

const listServerNotes = (subject = 'member') =>
  server.auth
    .findAccount(subject)
    .listRecords()
    .map(({data}) => data.note)
    .sort();

test('syncs on reconnect and on returning to the foreground, and sends nothing offline', async () => {
  const [app, otherApp] = [await startMemberApp(server), await startMemberApp(server)];
  app.services.networkStatus.setStatus({isOnline: false});
  const requestCount = server.requests.length;
  const {id} = await saveMemberSession(app, {note: 'offline'});
  expect(await getSession((await app.getStorage()).database, id)).toMatchObject({syncState: 'pending'});

  app.services.networkStatus.setStatus({isOnline: true});
  await waitForSync(app);
  expect(server.requests).toHaveLength(requestCount + 1);
  otherApp.dispatch(setForeground(true));
  await waitUntil(async () => (await listNotes(otherApp)).includes('offline'));
});

test('a failed sync says why, keeps the change pending and retries by itself', async () => {
  const app = await startMemberApp(server);
  server.interceptRoute('POST /sync', () => createErrorResponse(503, 'unavailable'));
  await saveMemberSession(app, {note: 'retried'});
  expect(await app.waitForState(state => selectSyncState(state).errorMessage)).toContain('unavailable');
  expect(selectSyncState(app.getState()).summary.pendingCount).toBe(1);

  server.setInterceptor(null);
  await waitForSync(app);
  expect(selectSyncState(app.getState()).errorMessage).toBeNull();
  expect(listServerNotes()).toEqual(['retried', 'synced']);
});

test('a recording over 20 MB pauses off Wi-Fi until the member allows it, and delays no other change', async () => {
  const app = await startMemberApp(server);
  const {processed, release} = server.holdResponses('PUT /audio');
  const {recordingId, audio} = await saveMemberSession(app, {note: 'large', audioByteLength: 20_000_001});
  await processed;
  await saveMemberSession(app, {note: 'small', audioByteLength: 1000});
  await waitUntil(() => listServerNotes().includes('small'));

  app.services.networkStatus.setStatus({isUnmetered: false});
  release();
  await app.waitForState(state => selectSyncState(state).progress === null);
  expect(selectSyncState(app.getState()).summary).toMatchObject({pendingRecordingCount: 1, largeRecordingCount: 1});
  expect(server.listRequests(`PUT /audio/${recordingId}`).filter(({body}) => body)).toHaveLength(0);

  app.dispatch(updateSettings({isMeteredUploadAllowed: true}));
  await waitForSync(app);
  expect(server.auth.findAccount('member').getAudio(recordingId).equals(audio)).toBe(true);
});

test('a change of account during a sync puts nothing in the wrong scope', async () => {
  const app = await startMemberApp(server);
  await startMemberApp(server);
  const {processed, release} = server.holdResponses('POST /sync');
  await saveMemberSession(app, {note: 'in flight'});
  await processed;
  await runAccountOperation(app, requestSignOut());
  await signIn(app, 'other');
  release();
  await waitForSync(app);
  expect([await listNotes(app), await listNotes(app, 'guest'), listServerNotes('other')]).toEqual([[], [], []]);

  await runAccountOperation(app, requestSignOut());
  await signIn(app);
  await waitForSync(app);
  expect(await listNotes(app)).toEqual(['in flight', 'synced', 'synced']);
});
