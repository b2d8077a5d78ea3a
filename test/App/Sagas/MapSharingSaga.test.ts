import {sql} from 'kysely';

import {deleteSession} from '../../../App/Services/Storage/SessionDeletion';
import {getSession, updateSession} from '../../../App/Services/Storage/SessionRepository';
import {shareSession, withdrawShare} from '../../../App/Stores/MapSharing/Actions';
import {selectShareStatus, selectSharingFailure} from '../../../App/Stores/MapSharing/Selectors';
import {notifyDataChange, setForeground} from '../../../App/Stores/Runtime/Actions';
import {createTestServer} from '../../server/support/testServer';
import {startTestApp} from '../../support/startTestApp';
import {waitUntil} from '../../support/waitUntil';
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

beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(async () => {
  await server.database.deleteFrom('accounts').execute();
  app = await startDevice();
  sessionId = (await saveMemberSession(app)).id;
});
afterAll(() => server.close());

const listPoints = () => server.database.selectFrom('map_points').selectAll().execute();
const readSession = async device => getSession((await device.getStorage()).database, sessionId);
const setOnline = (device, isOnline) => device.services.networkStatus.setStatus({isOnline});

const waitForStatus = (device, status) =>
  waitUntil(async () => {
    const session = await readSession(device);
    return selectShareStatus(device.getState(), session) === status && session;
  });

async function shareAndConfirm(device) {
  device.dispatch(shareSession(sessionId));
  await waitUntil(async () => (await listPoints()).length === 1);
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
  expect(await listPoints()).toEqual([]);

  await startTestApp({services: app.services.restartProcess()});
  await waitUntil(async () => (await listPoints()).length > 0);
  expect(await listPoints()).toMatchObject([
    {id: session.mapPointId, avg_leq_db: session.avgLeqDb, max_db: session.maxDb},
  ]);
});

test('a second phone withdraws the point, sharing again uses a new ID, and deletion removes it', async () => {
  const {mapPointId} = await shareAndConfirm(app);
  const secondApp = await startDevice();
  await requestWithdrawal(secondApp);
  await waitUntil(async () => (await listPoints()).length === 0);
  await waitForStatus(secondApp, 'private');

  expect((await shareAndConfirm(secondApp)).mapPointId).not.toBe(mapPointId);
  await deleteSession(await app.getStorage(), sessionId);
  app.dispatch(notifyDataChange({origin: 'local'}));
  await waitUntil(async () => (await listPoints()).length === 0);
});

test("an offline withdrawal holds although a second phone's later edit wins the sync", async () => {
  await shareAndConfirm(app);
  const secondApp = await startDevice();
  setOnline(app, false);
  await requestWithdrawal(app);
  await waitForStatus(app, 'withdrawing');
  await editNote(secondApp, 'later edit');
  await waitUntil(async () => (await readSession(secondApp)).syncState === 'synced');

  setOnline(app, true);
  await waitUntil(async () => {
    const {note, shared, syncState} = await readSession(app);
    return note === 'later edit' && !shared && syncState === 'synced';
  });
  secondApp.dispatch(setForeground(true));
  await waitForStatus(secondApp, 'private');
  expect(await listPoints()).toEqual([]);
});

test('a winning edit from a phone that never saw the share leaves no point behind', async () => {
  await waitForSync(app);
  const secondApp = await startDevice();
  setOnline(secondApp, false);
  await shareAndConfirm(app);
  await editNote(secondApp, 'stale edit');
  setOnline(secondApp, true);
  await waitUntil(async () => (await listPoints()).length === 0);
  app.dispatch(setForeground(true));
  expect(await waitForStatus(app, 'private')).toMatchObject({note: 'stale edit', shared: false});
});

test('a share over the daily limit stays queued and says when it will be sent', async () => {
  await sql`
    INSERT INTO map_withdrawn_points
    SELECT id, gen_random_uuid(), now() - interval '22 hours' FROM accounts, generate_series(1, 200)
  `.execute(server.database);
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
