import {requestAccountDeletion, requestSignOut} from '../../../App/Stores/Account/Actions';
import {selectIsSignedIn} from '../../../App/Stores/Account/Selectors';
import {selectCacheBypassUntil} from '../../../App/Stores/MapCache/Selectors';
import {startTestApp} from '../../support/startTestApp';
import {waitUntil} from '../../support/waitUntil';
import {createErrorResponse, dropRequest, dropResponse, startFakeServer} from '../Services/Sync/support/fakeBackend';
import {insertLocalSession} from '../Services/Sync/support/syncDevice';
import {
  listNotes,
  runAccountOperation,
  saveMemberSession,
  signIn,
  startMemberApp,
  startRecordedMeasurement,
  waitForSync,
  waitForWipe,
} from './support/accountApp';

let server;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  server = await startFakeServer();
});

test('deletion is refused offline, when unreachable and on a 403, and changes nothing', async () => {
  const app = await startMemberApp(server);
  server.interceptRoute('DELETE /account', dropRequest);
  await runAccountOperation(app, requestAccountDeletion());
  server.interceptRoute('DELETE /account', () => createErrorResponse(403, 'forbidden'));
  await runAccountOperation(app, requestAccountDeletion());
  server.setInterceptor(null);
  app.services.networkStatus.setStatus({isOnline: false});
  await runAccountOperation(app, requestAccountDeletion());
  expect(app.toastMessages).toEqual([
    'Connect to delete your account',
    'Your account is not allowed to do that.',
    'Connect to delete your account',
  ]);

  const restartedApp = await startTestApp({services: app.services.restartProcess()});
  await waitUntil(() => restartedApp.services.keyValueStorage.items.get('accountDeletions') === '{}');
  expect(await listNotes(restartedApp)).toEqual(['synced']);
  expect(server.listRequests('DELETE /account')).toEqual([]);
});

test('a kill at any write of the wipe is finished by the next launch, without a server', async () => {
  let writeNumber = 1;
  for (let isKilled = true; isKilled; writeNumber++) {
    const app = await startMemberApp(server);
    await insertLocalSession(await app.dependencies.scopeManager.openScope('guest'), {note: 'guest'});
    void app.services.faults.killAtWrite(writeNumber);
    await runAccountOperation(app, requestAccountDeletion());
    ({isKilled} = app.services.faults);

    const restartedApp = await startTestApp({services: app.services.restartProcess({})});
    expect(selectIsSignedIn(restartedApp.getState())).toBe(false);
    await waitForWipe(restartedApp, app.accountScope);
    expect(await listNotes(restartedApp)).toEqual(['guest']);
  }
  expect(writeNumber).toBeGreaterThan(5);
});

test('a wipe that fails is reported, and finished by the next launch', async () => {
  const app = await startMemberApp(server);
  app.services.faults.isDiskFull = true;
  await runAccountOperation(app, requestAccountDeletion());
  expect(selectIsSignedIn(app.getState())).toBe(false);
  expect(app.toastMessages).toEqual([expect.stringContaining('still on this phone')]);
  await waitForWipe(await startTestApp({services: app.services.restartProcess({})}), app.accountScope);
});

test('a lost 204 still wipes the phone', async () => {
  const app = await startMemberApp(server);
  server.interceptRoute('DELETE /account', dropResponse);
  app.dispatch(requestAccountDeletion());
  await waitForWipe(app, app.accountScope);
  expect(app.toastMessages.at(-1)).toBe('Your account and all its data have been deleted.');
});

test('after a lost 204 and a lost connection, sign-out keeps the token that lets the next launch wipe', async () => {
  const app = await startMemberApp(server);
  server.setInterceptor((request, next) => (request.method === 'DELETE' ? dropResponse(next) : dropRequest()));
  await runAccountOperation(app, requestAccountDeletion());
  await runAccountOperation(app, requestSignOut());
  expect(app.toastMessages.at(-1)).toContain('Connect first');

  const services = app.services.restartProcess();
  server.setInterceptor(null);
  await waitForWipe(await startTestApp({services}), app.accountScope);
});

test('other phones wipe the scope when they reconnect or sign out, and upload none of its data', async () => {
  const [app, offlineApp, idleApp] = [
    await startMemberApp(server),
    await startMemberApp(server),
    await startMemberApp(server),
  ];
  offlineApp.services.networkStatus.setStatus({isOnline: false});
  await saveMemberSession(offlineApp, {note: 'offline'});
  await runAccountOperation(app, requestAccountDeletion());
  expect(await signIn(app)).not.toBe(app.accountScope);

  idleApp.dispatch(requestSignOut());
  await waitForWipe(idleApp, app.accountScope);
  offlineApp.services.networkStatus.setStatus({isOnline: true});
  await waitForWipe(offlineApp, app.accountScope);
  await signIn(offlineApp);
  await waitForSync(offlineApp);
  expect(await listNotes(offlineApp)).toEqual([]);
  expect(server.auth.findAccount('member').listRecords()).toEqual([]);
});

test('a phone that signed out offline wipes the scope when it reconnects, and bypasses cached map views', async () => {
  const app = await startMemberApp(server);
  app.services.networkStatus.setStatus({isOnline: false});
  await runAccountOperation(app, requestSignOut());
  server.auth.deleteAccount(server.auth.findAccount('member'));
  app.services.networkStatus.setStatus({isOnline: true});
  await waitForWipe(app, app.accountScope);
  expect(selectCacheBypassUntil(app.getState())).toBeGreaterThan(0);
});

test("deletion ends the account's running measurement and leaves none of its audio", async () => {
  const app = await startMemberApp(server);
  await startRecordedMeasurement(app, 'running');
  await runAccountOperation(app, requestAccountDeletion());
  await waitForWipe(app, app.accountScope);
  expect(app.services.audioCapture.isCapturing).toBe(false);
  expect(await listNotes(app)).toEqual([]);
  expect(app.navigation.navigate).not.toHaveBeenCalled();
});
