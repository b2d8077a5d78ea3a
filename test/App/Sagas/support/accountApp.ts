import {listSessions} from '../../../../App/Services/Storage/SessionQueries';
import {requestSignIn} from '../../../../App/Stores/Account/Actions';
import {selectAccountState} from '../../../../App/Stores/Account/Selectors';
import {setNote, startMeasurement} from '../../../../App/Stores/Measurement/Actions';
import {notifyDataChange} from '../../../../App/Stores/Runtime/Actions';
import {selectAccountScope} from '../../../../App/Stores/Runtime/Selectors';
import {updateSettings} from '../../../../App/Stores/Settings/Actions';
import {selectHasUnsyncedData, selectSyncState} from '../../../../App/Stores/Sync/Selectors';
import {createTestServices} from '../../../support/createTestServices';
import {startTestApp} from '../../../support/startTestApp';
import {waitUntil} from '../../../support/waitUntil';
import {insertLocalSession} from '../../Services/Sync/support/syncDevice';

export const startGuestApp = (server, startApp = startTestApp) =>
  startApp({services: createTestServices({config: {apiBaseUrl: server.url}})});

export async function runAccountOperation(app, request) {
  app.dispatch(request);
  await app.waitForState(state => selectAccountState(state).runningOperation === null);
}

/** Returns the account scope. */
export async function signIn(app, subject = 'member', provider = 'google') {
  app.services.identity.createCredential = async () => ({identityToken: subject});
  await runAccountOperation(app, requestSignIn(provider));
  return selectAccountScope(app.getState());
}

export const waitForSync = app =>
  app.waitForState(state => {
    const {progress, summary} = selectSyncState(state);
    return progress === null && summary.lastSyncedAt !== null && !selectHasUnsyncedData(state);
  });

/** Returns once the sync saga has counted the session. */
export async function saveMemberSession(app, options = {}) {
  const session = await insertLocalSession(await app.getStorage(), options);
  await new Promise<void>(resolve => {
    app.store.subscribe(() => selectHasUnsyncedData(app.getState()) && resolve());
    app.dispatch(notifyDataChange({origin: 'local'}));
  });
  return session;
}

/** A member's phone with one synced, recorded session. */
export async function startMemberApp(server, {subject = 'member', startApp = startTestApp} = {}) {
  const app = await startGuestApp(server, startApp);
  const accountScope = await signIn(app, subject);
  await waitForSync(app);
  const session = await saveMemberSession(app, {note: 'synced', audioByteLength: 1000});
  await waitForSync(app);
  return {...app, accountScope, session};
}

export async function startRecordedMeasurement(app, note: string) {
  app.dispatch(updateSettings({isAudioRecordingEnabled: true}));
  app.dispatch(setNote(note));
  app.dispatch(startMeasurement());
  await waitUntil(() => app.services.audioCapture.isCapturing);
  await app.services.audioCapture.emitTone({levelDb: 60, durationSec: 6});
}

export async function listNotes(app, accountScope = selectAccountScope(app.getState())) {
  const {database} = await app.dependencies.scopeManager.openScope(accountScope);
  return (await listSessions(database, {})).map(session => session.note).sort();
}

/** Waits until no database, file, secret or setting names `accountScope`. */
export const waitForWipe = ({services}, accountScope: string) =>
  waitUntil(async () => {
    const {databaseDriver, fileSystem, keystore, keyValueStorage} = services;
    const location = {directory: `${fileSystem.documentDirectory}/scopes/${accountScope}`, name: `${accountScope}.db`};
    const storedText = JSON.stringify([fileSystem.listFilePaths(), [...keystore.secrets], [...keyValueStorage.items]]);
    return !storedText.includes(accountScope) && !(await databaseDriver.hasDatabase(location));
  });
