import {fireEvent, screen} from '@testing-library/react-native';

import {selectIsSignedIn} from '../../../App/Stores/Account/Selectors';
import {renderTestApp} from '../../support/renderTestApp';
import {listNotes, saveMemberSession, startGuestApp} from '../Sagas/support/accountApp';
import {createErrorResponse, startFakeServer} from '../Services/Sync/support/fakeBackend';
import {insertLocalSession} from '../Services/Sync/support/syncDevice';

const pressText = async (text: string) => fireEvent.press(await screen.findByText(text));

test('Settings offers a declined guest move again, retries a refused sync and warns before sign-out', async () => {
  const server = await startFakeServer({audioQuotaBytes: 1});
  const app = await startGuestApp(server, renderTestApp);
  await insertLocalSession(await app.getStorage(), {note: 'guest'});
  app.services.identity.createCredential = async () => ({identityToken: 'member'});
  await app.openScreen('Tabs', {screen: 'Settings'});
  fireEvent.press(await screen.findByLabelText('Sign in with Google'));
  await pressText('Keep separate');
  await screen.findByText('Not in your account: 1 measurement');
  await screen.findByText('Everything is backed up');
  expect(await listNotes(app)).toEqual([]);

  server.interceptRoute('POST /sync', () => createErrorResponse(403, 'forbidden'));
  await saveMemberSession(app, {audioByteLength: 1000});
  await screen.findByText(/Your account is not allowed to do that/);
  expect(screen.getByTestId('sync-status')).toHaveTextContent('1 change is waiting to be backed up.');
  server.setInterceptor(null);
  await pressText('Try again');
  await screen.findByText(/Delete older measurements with audio/);
  await app.openScreen('Tabs', {screen: 'History'});
  expect(await screen.findByTestId('sync-banner')).toHaveTextContent(/Cloud storage is full: 1 recording/);

  await app.openScreen('Tabs', {screen: 'Settings'});
  await pressText('Sign out');
  await screen.findByText('Sign out before the backup is finished?');
  expect(selectIsSignedIn(app.getState())).toBe(true);
  await pressText('Sign out anyway');
  await screen.findByLabelText('Sign in with Google');
  expect(await listNotes(app)).toEqual(['guest']);
});
