import {exchangeIdentityToken} from '../../../../../App/Services/Backend/AccountApi';
import {createBackendClient} from '../../../../../App/Services/Backend/BackendClient';
import {diaryTable} from '../../../../../App/Services/Storage/DiaryRepository';
import {
  getAudioDirectory,
  getAudioLocalPath,
  getRecordingPath,
  saveRecording,
} from '../../../../../App/Services/Storage/RecordingRepository';
import {createScopeManager} from '../../../../../App/Services/Storage/ScopeManager';
import {GUEST_SCOPE, type ScopeStorage} from '../../../../../App/Services/Storage/ScopeStorage';
import {insertSession} from '../../../../../App/Services/Storage/SessionRepository';
import {sessionTable} from '../../../../../App/Services/Storage/SessionTable';
import {uploadRecordings} from '../../../../../App/Services/Sync/AudioUpload';
import {syncRecords} from '../../../../../App/Services/Sync/RecordSync';
import {computeCellId} from '../../../../../core/geo/cell';
import {createRecording, createSessionChange} from '../../../../server/support/syncFixtures';
import {createTestServices} from '../../../../support/createTestServices';

export const RAW_POSITION = {lat: 37.569123, lon: 126.977456};
export const RAW_POSITION_PATTERN = /37\.5691|126\.9774|"(lat|lon)"/;

/** A signed-in phone without the store and sagas. */
export async function createSyncDevice(apiBaseUrl: string, identityToken: string, overrides = {}) {
  const services = createTestServices({config: {apiBaseUrl}, ...overrides});
  const client = createBackendClient(services);
  await client.credentialStore.loadCredentials();
  const credentials = await exchangeIdentityToken(client.bindScope(GUEST_SCOPE), 'google', {identityToken});
  await client.credentialStore.saveCredentials(credentials);
  const scopeManager = createScopeManager(services);
  const storage = await scopeManager.openScope(credentials.account.hashedUserId);
  return {services, client, scopeManager, storage, backend: client.bindScope(storage.accountScope)};
}

export async function syncDevice({storage, backend}, {canUploadLargeRecordings = true} = {}) {
  await syncRecords(storage, backend);
  await uploadRecordings(storage, backend, {canUploadLargeRecordings});
}

/** Saves a session at RAW_POSITION with random samples and, given `audioByteLength`, a random recording. */
export async function insertLocalSession(storage: ScopeStorage, {audioByteLength = 0, ...overrides} = {}) {
  const {data, samples} = createSessionChange({cellId: computeCellId(RAW_POSITION), ...overrides});
  const id = storage.crypto.createUuid();
  const {recording, audio} = createRecording(audioByteLength);
  const recordingId = audioByteLength > 0 ? recording.id : null;
  if (recordingId) {
    await saveRecording(storage.database, {...recording, sessionId: id});
    await storage.fileSystem.createDirectory(getAudioDirectory(storage));
    await storage.fileSystem.writeBytes(getRecordingPath(storage, recordingId), audio);
  }
  const fields = {
    ...data,
    ...RAW_POSITION,
    id,
    recordingId,
    audioLocalPath: recordingId && getAudioLocalPath(recordingId),
  };
  const encodedSamples = new Uint8Array(Buffer.from(samples, 'base64'));
  const session = await storage.database.runTransaction(transaction =>
    insertSession(storage, transaction, fields, encodedSamples),
  );
  return {...session, encodedSamples, audio};
}

/** Everything that must be equal on all of an account's devices, tombstones included. */
export async function readSharedState({database}: ScopeStorage) {
  const sessions = await sessionTable.readRecords(database, 'ORDER BY id');
  return {
    sessions: sessions.map(({lat, lon, audioLocalPath, ...sharedFields}) => sharedFields),
    diaryEntries: await diaryTable.readRecords(database, 'ORDER BY id'),
    samples: await database.query(
      'SELECT session_id AS id, lower(hex(samples)) AS hex FROM session_samples ORDER BY 1',
    ),
    recordings: await database.query('SELECT * FROM recordings ORDER BY id'),
  };
}
