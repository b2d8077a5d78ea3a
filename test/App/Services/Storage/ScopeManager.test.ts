import {createScopeManager} from '../../../../App/Services/Storage/ScopeManager';
import {listSessions} from '../../../../App/Services/Storage/SessionQueries';
import {retryLaunch} from '../../../../App/Stores/Runtime/Actions';
import {selectLaunchStatus} from '../../../../App/Stores/Runtime/Selectors';
import {insertSampleSessions} from '../../../../dev/seed/sampleSessions';
import {createTestServices} from '../../../support/createTestServices';
import {readSessions} from '../../../support/measurement';
import {startTestApp} from '../../../support/startTestApp';
import {openTestStorage} from '../../../support/storage';

const MEMBER_SCOPE = 'a'.repeat(64);

async function createUsedPhone() {
  const services = createTestServices();
  await insertSampleSessions(await openTestStorage(services), [{}]);
  return services.restartProcess();
}

it('gives each scope its own key and data, and wipes only one', async () => {
  const services = await createUsedPhone();
  const {openScope, wipeScope} = createScopeManager(services);
  expect(await listSessions((await openScope(MEMBER_SCOPE)).database)).toEqual([]);
  expect(new Set(services.keystore.secrets.values()).size).toBe(2);

  await wipeScope(MEMBER_SCOPE);
  expect([...services.keystore.secrets]).toEqual([['scopeKey.guest', expect.stringMatching(/^[0-9a-f]{64}$/)]]);
  expect(await listSessions((await openScope('guest')).database)).toHaveLength(1);
});

it('reports an unreadable key at launch, and opens the same data on retry', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await createUsedPhone();
  services.keystore.isReadable = false;
  const app = await startTestApp({services});
  expect(selectLaunchStatus(app.getState())).toBe('key_unreadable');

  services.keystore.isReadable = true;
  app.dispatch(retryLaunch());
  await app.waitForState(state => selectLaunchStatus(state) === 'ready');
  expect(await readSessions(app)).toHaveLength(1);
});

it('does not create a key for an existing database', async () => {
  const services = await createUsedPhone();
  services.keystore.secrets.clear();
  await expect(openTestStorage(services)).rejects.toThrow('its key is absent');
  expect(services.keystore.secrets.size).toBe(0);
});

it('refuses a database that is not encrypted', async () => {
  const services = createTestServices();
  const {openDatabase} = services.databaseDriver;
  services.databaseDriver.openDatabase = async (...parameters) => ({
    ...(await openDatabase(...parameters)),
    isEncrypted: false,
  });
  await expect(openTestStorage(services)).rejects.toThrow('is not encrypted');
});

it('refuses a database from a later release', async () => {
  const services = createTestServices();
  await (await openTestStorage(services)).database.query('PRAGMA user_version = 999');
  await expect(openTestStorage(services.restartProcess())).rejects.toThrow('Schema version 999 is newer');
});
