import {deleteSession} from '../../../App/Services/Storage/SessionDeletion';
import {getSession, updateSession} from '../../../App/Services/Storage/SessionRepository';
import {shareSession, withdrawShare} from '../../../App/Stores/MapSharing/Actions';
import {selectShareStatus, selectSharingFailure} from '../../../App/Stores/MapSharing/Selectors';
import {notifyDataChange, setForeground} from '../../../App/Stores/Runtime/Actions';
import {startTestApp} from '../../support/startTestApp';
import {waitUntil} from '../../support/waitUntil';
import {createErrorResponse, dropRequest, startFakeServer} from '../Services/Sync/support/fakeBackend';
import {saveMemberSession, signIn, startGuestApp, waitForSync} from './support/accountApp';

let server;
let sessionId;
let app;

async function startDevice() {
  const device = await startGuestApp(server);
  await signIn(device);
  await waitForSync(device);
  return device;
}

beforeEach(async () => {
  server = await startFakeServer();
  app = await startDevice();
  sessionId = (await saveMemberSession(app)).id;
});

const listPoints = () => server.auth.findAccount('member').listMapPoints();
const readSession = async device => getSession((await device.getStorage()).database, sessionId);
const setOnline = (device, isOnline) => device.services.networkStatus.setStatus({isOnline});

const waitForSyncedSession = device => waitUntil(async () => (await readSession(device)).syncState === 'synced');

const waitForStatus = (device, status) =>
  waitUntil(async () => {
    const session = await readSession(device);
    return selectShareStatus(device.getState(), session) === status && session;
  });

async function shareAndConfirm(device) {
  device.dispatch(shareSession(sessionId));
  await waitUntil(() => listPoints().length === 1);
  return waitForStatus(device, 'shared');
}

const requestWithdrawal = async device =>
  device.dispatch(withdrawShare({sessionId, pointId: (await readSession(device)).mapPointId}));

async function editNote(device, note) {
  await updateSession(await device.getStorage(), sessionId, {note});
  device.dispatch(notifyDataChange({origin: 'local'}));
}

test('a share made offline, tapped twice, survives a restart and is sent once', async () => {
  setOnline(app, false);
  app.dispatch(shareSession(sessionId));
  app.dispatch(shareSession(sessionId));
  const session = await waitForStatus(app, 'sharing');
  expect(listPoints()).toEqual([]);

  await startTestApp({services: app.services.restartProcess()});
  await waitUntil(() => listPoints().length > 0);
  expect(listPoints()).toMatchObject([{id: session.mapPointId, avgLeqDb: session.avgLeqDb, maxDb: session.maxDb}]);
});

test('a second phone withdraws the point, sharing again uses a new ID, and deletion removes it', async () => {
  const {mapPointId} = await shareAndConfirm(app);
  const secondApp = await startDevice();
  await requestWithdrawal(secondApp);
  await waitUntil(() => listPoints().length === 0);
  await waitForStatus(secondApp, 'private');

  expect((await shareAndConfirm(secondApp)).mapPointId).not.toBe(mapPointId);
  await deleteSession(await app.getStorage(), sessionId);
  app.dispatch(notifyDataChange({origin: 'local'}));
  await waitUntil(() => listPoints().length === 0);
});

test("an offline withdrawal holds although a second phone's later edit wins the sync", async () => {
  await shareAndConfirm(app);
  const secondApp = await startDevice();
  setOnline(app, false);
  await requestWithdrawal(app);
  await waitForStatus(app, 'withdrawing');
  await editNote(secondApp, 'later edit');
  await waitForSyncedSession(secondApp);

  setOnline(app, true);
  await waitUntil(async () => {
    const {note, shared, syncState} = await readSession(app);
    return note === 'later edit' && !shared && syncState === 'synced';
  });
  secondApp.dispatch(setForeground(true));
  await waitForStatus(secondApp, 'private');
  expect(listPoints()).toEqual([]);
});

test('a winning edit from a phone that never saw the share leaves no point behind', async () => {
  await waitForSync(app);
  const secondApp = await startDevice();
  setOnline(secondApp, false);
  await shareAndConfirm(app);
  await editNote(secondApp, 'stale edit');
  setOnline(secondApp, true);
  await waitUntil(() => listPoints().length === 0);
  app.dispatch(setForeground(true));
  expect(await waitForStatus(app, 'private')).toMatchObject({note: 'stale edit', shared: false});
});

test("the refusal of a delayed share does not overwrite a second phone's newer note", async () => {
  server.interceptRoute('POST /map/points', dropRequest);
  app.dispatch(shareSession(sessionId));
  await app.waitForState(selectSharingFailure);
  const secondApp = await startDevice();
  await editNote(secondApp, 'newer note');
  await requestWithdrawal(secondApp);
  await waitForStatus(secondApp, 'private');
  await waitForSyncedSession(secondApp);

  server.setInterceptor(null);
  // Like the backoff timer, this retries the share without a sync.
  app.dispatch(notifyDataChange({origin: 'sync'}));
  await waitForStatus(app, 'private');
  await waitForSyncedSession(app);
  expect((await readSession(app)).note).toBe('newer note');
});

test('a server restored from an older backup gets the point again', async () => {
  const {mapPointId} = await shareAndConfirm(app);
  server.auth.findAccount('member').mapPoints.clear();
  server.auth.expireAccessTokens();
  server.auth.expireRefreshTokens();
  app.dispatch(setForeground(true));
  await waitUntil(() => !app.services.keystore.secrets.has('credentials'));

  await signIn(app);
  expect(await waitUntil(() => listPoints()[0])).toMatchObject({id: mapPointId});
});

test('a share over the daily limit stays queued and says when it will be sent', async () => {
  server.interceptRoute('POST /map/points', () => createErrorResponse(429, 'rate_limited', {'retry-after': '7200'}));
  app.dispatch(shareSession(sessionId));
  expect(await app.waitForState(selectSharingFailure)).toContain('2 h');
  await waitForStatus(app, 'sharing');
});

test('a share that the server refuses is undone with a message', async () => {
  const startedAt = Date.now() + 5 * 3_600_000;
  const {durationSec} = await readSession(app);
  sessionId = (await saveMemberSession(app, {startedAt, endedAt: startedAt + durationSec * 1000})).id;
  app.dispatch(shareSession(sessionId));
  await waitUntil(() => app.toastMessages.some(message => message.includes('Check the date and time')));
  expect(await waitForStatus(app, 'private')).toMatchObject({shared: false});
});
