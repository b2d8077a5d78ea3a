import {requestAccountDeletion, requestSignOut} from '../../../App/Stores/Account/Actions';
import {toggleNotifications} from '../../../App/Stores/Push/Actions';
import {selectVisibleToast} from '../../../App/Stores/Runtime/Selectors';
import {selectSettings} from '../../../App/Stores/Settings/Selectors';
import {startTestApp} from '../../support/startTestApp';
import {waitUntil} from '../../support/waitUntil';
import {signIn} from './support/accountApp';
import {createProxiedServer} from './support/communityApp';

let server;
beforeAll(async () => {
  server = await createProxiedServer();
});
beforeEach(() => server.database.deleteFrom('push_tokens').execute());
afterAll(() => server.close());

const listServerTokens = async () =>
  (await server.database.selectFrom('push_tokens').select('token').execute()).map(row => row.token);
const waitForTokenCount = expectedCount => waitUntil(async () => (await listServerTokens()).length === expectedCount);

async function enableNotifications(app) {
  app.dispatch(toggleNotifications(true));
  await app.waitForState(state => selectSettings(state).areNotificationsEnabled);
}

async function startRegisteredApp() {
  const app = await server.startApp();
  await enableNotifications(app);
  await signIn(app);
  await waitForTokenCount(1);
  return app;
}

test.each([
  ['toggle-off', toggleNotifications(false)],
  ['sign-out', requestSignOut()],
  ['account deletion', requestAccountDeletion()],
])('the token is stored at sign-in and removed on %s', async (_name, action) => {
  const app = await startRegisteredApp();
  expect(await listServerTokens()).toEqual([app.services.push.token]);

  app.dispatch(action);
  await waitForTokenCount(0);
});

test('a toggle-off while offline reaches the server after a restart', async () => {
  const app = await startRegisteredApp();
  app.services.networkStatus.setStatus({isOnline: false});
  app.dispatch(toggleNotifications(false));
  await waitUntil(() =>
    app.services.keyValueStorage.items.get('persist:settings').includes('"areNotificationsEnabled":"false"'),
  );
  expect(await listServerTokens()).toHaveLength(1);

  const {services} = await startTestApp({services: app.services.restartProcess()});
  services.networkStatus.setStatus({isOnline: true});
  await waitForTokenCount(0);
});

test('a refused permission leaves the toggle off and leads to the system settings', async () => {
  const app = await server.startApp();
  app.services.push.isAllowed = false;
  app.dispatch(toggleNotifications(true));
  app.dispatch((await app.waitForState(selectVisibleToast)).pressAction);

  await waitUntil(() => app.services.permissions.openSettingsCount === 1);
  expect(selectSettings(app.getState()).areNotificationsEnabled).toBe(false);
});

test('a message shows only while notifications are on, and opens its post', async () => {
  const app = await server.startApp();
  app.services.push.emitMessage({title: 'Ignored', body: ''});
  await enableNotifications(app);
  app.services.push.emitMessage({title: 'New comment', body: 'Same here', postId: 'post-1'});
  app.dispatch(selectVisibleToast(app.getState()).pressAction);

  expect(app.toastMessages).toEqual(['New comment\nSame here']);
  expect(app.navigation.navigate).toHaveBeenCalledWith('PostDetail', {postId: 'post-1'});
});
