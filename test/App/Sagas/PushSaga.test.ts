import {requestSignOut} from '../../../App/Stores/Account/Actions';
import {toggleNotifications} from '../../../App/Stores/Push/Actions';
import {setForeground} from '../../../App/Stores/Runtime/Actions';
import {selectVisibleToast} from '../../../App/Stores/Runtime/Selectors';
import {selectSettings} from '../../../App/Stores/Settings/Selectors';
import {startTestApp} from '../../support/startTestApp';
import {waitUntil} from '../../support/waitUntil';
import {createErrorResponse, dropRequest, startFakeServer} from '../Services/Sync/support/fakeBackend';
import {runAccountOperation, signIn, startGuestApp} from './support/accountApp';

let server;
beforeEach(async () => {
  server = await startFakeServer();
});

const listServerTokens = () => server.auth.listAccounts().flatMap(account => server.auth.listPushTokens(account));
const waitForTokenCount = expectedCount => waitUntil(() => listServerTokens().length === expectedCount);

async function enableNotifications(app) {
  app.dispatch(toggleNotifications(true));
  await app.waitForState(state => selectSettings(state).areNotificationsEnabled);
}

async function startRegisteredApp() {
  const app = await startGuestApp(server);
  await enableNotifications(app);
  await signIn(app);
  await waitForTokenCount(1);
  return app;
}

test.each([
  ['toggle-off', toggleNotifications(false)],
  ['sign-out', requestSignOut()],
])('the token is stored at sign-in and removed on %s', async (_name, action) => {
  const app = await startRegisteredApp();
  expect(listServerTokens()).toEqual([app.services.push.token]);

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
  expect(listServerTokens()).toHaveLength(1);

  const {services} = await startTestApp({services: app.services.restartProcess()});
  services.networkStatus.setStatus({isOnline: true});
  await waitForTokenCount(0);
});

test('a sign-out while offline reaches the server after a restart, and then leaves no token on the phone', async () => {
  const app = await startRegisteredApp();
  const {refreshToken} = JSON.parse(app.services.keystore.secrets.get('credentials'));
  app.services.networkStatus.setStatus({isOnline: false});
  server.setInterceptor(dropRequest);
  await runAccountOperation(app, requestSignOut());
  const {services} = await startTestApp({services: app.services.restartProcess()});
  expect(listServerTokens()).toHaveLength(1);

  server.setInterceptor(null);
  services.networkStatus.setStatus({isOnline: true});
  await waitForTokenCount(0);
  await waitUntil(() => ![...services.keystore.secrets.values()].join().includes(refreshToken));
});

test('a forced sign-out removes the token, although its first logout fails', async () => {
  const app = await startRegisteredApp();
  const dropLogout = jest.fn(dropRequest);
  server.setInterceptor(({url}) => (url === '/auth/logout' ? dropLogout() : createErrorResponse(401, 'unauthorized')));
  app.dispatch(setForeground(true));
  await waitUntil(() => dropLogout.mock.calls.length);

  server.setInterceptor(null);
  app.dispatch(setForeground(true));
  await waitForTokenCount(0);
});

test('a refused permission leaves the toggle off and leads to the system settings', async () => {
  const app = await startGuestApp(server);
  app.services.push.isAllowed = false;
  app.dispatch(toggleNotifications(true));
  app.dispatch((await app.waitForState(selectVisibleToast)).pressAction);

  await waitUntil(() => app.services.permissions.openSettingsCount === 1);
  expect(selectSettings(app.getState()).areNotificationsEnabled).toBe(false);
});

test('a message shows only while notifications are on, and opens its post', async () => {
  const app = await startGuestApp(server);
  app.services.push.emitMessage({title: 'Ignored', body: ''});
  await enableNotifications(app);
  app.services.push.emitMessage({title: 'New comment', body: 'Same here', postId: 'post-1'});
  app.dispatch(selectVisibleToast(app.getState()).pressAction);

  expect(app.toastMessages).toEqual(['New comment\nSame here']);
  expect(app.navigation.navigate).toHaveBeenCalledWith('PostDetail', {postId: 'post-1'});
});
