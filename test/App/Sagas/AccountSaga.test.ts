import {createPlaintextDirectory} from '../../../App/Services/Storage/PlaintextCache';
import {requestGuestMove, requestSignIn, requestSignOut} from '../../../App/Stores/Account/Actions';
import {
  selectAccount,
  selectAccountState,
  selectIsModerator,
  selectIsSignedIn,
} from '../../../App/Stores/Account/Selectors';
import {stopMeasurement} from '../../../App/Stores/Measurement/Actions';
import {selectMeasurementStatus} from '../../../App/Stores/Measurement/Selectors';
import {retryLaunch} from '../../../App/Stores/Runtime/Actions';
import {selectLaunchStatus} from '../../../App/Stores/Runtime/Selectors';
import {updateSettings} from '../../../App/Stores/Settings/Actions';
import {selectSettings} from '../../../App/Stores/Settings/Selectors';
import {requestSync} from '../../../App/Stores/Sync/Actions';
import {startTestApp} from '../../support/startTestApp';
import {waitUntil} from '../../support/waitUntil';
import {createErrorResponse, dropRequest, startFakeServer} from '../Services/Sync/support/fakeBackend';
import {insertLocalSession} from '../Services/Sync/support/syncDevice';
import {
  listNotes,
  runAccountOperation,
  signIn,
  startGuestApp,
  startMemberApp,
  startRecordedMeasurement,
  waitForSync,
} from './support/accountApp';

let server;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  server = await startFakeServer();
});

test('a sign-in survives a restart and a locked keystore, but not a reinstall', async () => {
  const app = await startGuestApp(server);
  await signIn(app, 'member', 'apple');
  const {refreshToken} = JSON.parse(app.services.keystore.secrets.get('credentials'));
  expect([...app.services.keyValueStorage.items.values()].join()).not.toContain(refreshToken);

  const lockedServices = app.services.restartProcess({});
  lockedServices.keystore.isReadable = false;
  const restartedApp = await startTestApp({services: lockedServices});
  expect(selectLaunchStatus(restartedApp.getState())).toBe('key_unreadable');
  lockedServices.keystore.isReadable = true;
  restartedApp.dispatch(retryLaunch());
  expect(await restartedApp.waitForState(selectAccount)).toMatchObject({provider: 'apple'});

  const services = lockedServices.restartProcess();
  services.keyValueStorage.items.clear();
  expect(selectIsSignedIn((await startTestApp({services})).getState())).toBe(false);
  expect(services.keystore.secrets.has('credentials')).toBe(false);
});

test('a cancelled, offline or refused sign-in leaves a guest, and a double tap opens one provider sheet', async () => {
  const app = await startGuestApp(server);
  const createCredential = jest.spyOn(app.services.identity, 'createCredential');
  app.dispatch(requestSignIn('google'));
  await runAccountOperation(app, requestSignIn('google'));
  expect(createCredential).toHaveBeenCalledTimes(1);

  server.interceptRoute('POST /auth/google', () => createErrorResponse(401, 'unauthorized'));
  await signIn(app);
  app.services.networkStatus.setStatus({isOnline: false});
  expect(await signIn(app)).toBe('guest');
  expect(app.toastMessages).toEqual([expect.stringContaining('did not work'), expect.stringContaining('offline')]);
});

test('sign-out needs no server, keeps the scope, and removes credentials, plaintext and the consent to share', async () => {
  const app = await startMemberApp(server);
  const plaintextPath = `${await createPlaintextDirectory(app.services)}/report.pdf`;
  await app.services.fileSystem.writeBytes(plaintextPath, new Uint8Array(1));
  app.dispatch(updateSettings({hasSeenShareNotice: true}));
  server.setInterceptor(dropRequest);
  await runAccountOperation(app, requestSignOut());

  expect(await listNotes(app)).toEqual([]);
  expect(await listNotes(app, app.accountScope)).toEqual(['synced']);
  expect(app.services.keystore.secrets.has('credentials')).toBe(false);
  expect(app.services.fileSystem.listFilePaths()).not.toContain(plaintextPath);
  expect(app.services.identity.signOutCount).toBe(1);
  expect(selectSettings(app.getState()).hasSeenShareNotice).toBe(false);
});

test('sign-out revokes the refresh token', async () => {
  const app = await startMemberApp(server);
  const {refreshToken} = JSON.parse(app.services.keystore.secrets.get('credentials'));
  await runAccountOperation(app, requestSignOut());
  await waitUntil(() => server.listRequests('POST /auth/logout').length);
  expect(() => server.auth.rotateRefreshToken(refreshToken)).toThrow('revoked');
});

test('a refresh delivers a new role', async () => {
  const app = await startMemberApp(server);
  server.auth.findAccount('member').profile.role = 'moderator';
  server.auth.expireAccessTokens();
  app.dispatch(requestSync());
  expect(await app.waitForState(selectIsModerator)).toBe(true);
});

test('rejected tokens sign the member out and keep the data, which the next sign-in sends again', async () => {
  const app = await startMemberApp(server);
  // What a restore from an older backup leaves.
  server.auth.expireAccessTokens();
  server.auth.expireRefreshTokens();
  const account = server.auth.findAccount('member');
  account.entities.clear();
  account.mutations.length = 0;
  app.dispatch(requestSync());
  await waitUntil(() => !app.services.keystore.secrets.has('credentials'));
  expect(selectIsSignedIn(app.getState())).toBe(false);
  expect(app.toastMessages).toEqual([expect.stringContaining('You have been signed out')]);

  await signIn(app);
  await waitUntil(() => account.listRecords()[0]?.audioRemoteId);
  expect(await listNotes(app)).toEqual(['synced']);
  expect(account.getAudio(app.session.recordingId)).toEqual(app.session.audio);
});

test('a guest move that fails on a full disk loses nothing, and syncs when repeated', async () => {
  const app = await startGuestApp(server);
  const {recordingId, audio} = await insertLocalSession(await app.getStorage(), {note: 'guest', audioByteLength: 1000});
  await signIn(app);
  await waitForSync(app);
  app.services.faults.isDiskFull = true;
  await runAccountOperation(app, requestGuestMove());
  expect(selectAccountState(app.getState())).toMatchObject({dialog: 'guestMove', errorMessage: expect.any(String)});
  expect(await listNotes(app, 'guest')).toEqual(['guest']);

  app.services.faults.isDiskFull = false;
  await runAccountOperation(app, requestGuestMove());
  const account = server.auth.findAccount('member');
  await waitUntil(() => account.listRecords()[0]?.audioRemoteId);
  expect(account.getAudio(recordingId)).toEqual(audio);
  expect(await listNotes(app, 'guest')).toEqual([]);
  expect(selectAccountState(app.getState())).toMatchObject({dialog: null, guestDataCounts: null});
});

test('a measurement is saved in the scope that it started in, whoever signs in meanwhile', async () => {
  const app = await startGuestApp(server);
  async function finishMeasurement() {
    await app.services.audioCapture.emitTone({levelDb: 60, durationSec: 1});
    app.dispatch(stopMeasurement());
    await app.waitForState(state => selectMeasurementStatus(state) === 'idle');
  }
  await startRecordedMeasurement(app, 'guest');
  const memberScope = await signIn(app);
  await finishMeasurement();
  expect(await app.waitForState(state => selectAccountState(state).guestDataCounts)).toMatchObject({sessionCount: 1});

  await startRecordedMeasurement(app, 'member');
  await runAccountOperation(app, requestSignOut());
  await signIn(app, 'other');
  await finishMeasurement();
  await waitForSync(app);
  expect(await listNotes(app, 'guest')).toEqual(['guest']);
  expect(await listNotes(app, memberScope)).toEqual(['member']);
  expect(await listNotes(app)).toEqual([]);
  expect(server.listRequests('POST /sync').flatMap(({body}) => body.changes)).toEqual([]);
});
