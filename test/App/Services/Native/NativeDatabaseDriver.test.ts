import {createNativeDatabaseDriver} from '../../../../App/Services/Native/NativeDatabaseDriver';
import {createScopeManager} from '../../../../App/Services/Storage/ScopeManager';
import {createTestServices} from '../../../support/createTestServices';

const KEY_HEX = 'ab'.repeat(32);

function createFixture(isSqlCipher = true) {
  const services = createTestServices();
  const database = {execute: jest.fn(), closeAsync: jest.fn()};
  const library = {open: jest.fn(() => database), isSQLCipher: () => isSqlCipher};
  const location = {directory: services.fileSystem.documentDirectory, name: 'guest.db'};
  return {services, database, library, location, driver: createNativeDatabaseDriver(library, services.fileSystem)};
}

test('opens with a raw key and returns each BLOB as a Uint8Array', async () => {
  const {database, library, location, driver} = createFixture();
  database.execute.mockResolvedValue({rows: [{id: 'a', note: null, samples: Uint8Array.of(1, 2).buffer}]});
  const connection = await driver.openDatabase(location, KEY_HEX);
  expect(library.open).toHaveBeenCalledWith({
    name: 'guest.db',
    location: location.directory,
    encryptionKey: `x'${KEY_HEX}'`,
  });
  expect(await connection.execute('SELECT ?', [1])).toStrictEqual([
    {id: 'a', note: null, samples: Uint8Array.of(1, 2)},
  ]);
  expect(database.execute).toHaveBeenCalledWith('SELECT ?', [1]);
});

test.each(['', 'abcd'])('refuses the key "%s" before it opens a file', async keyHex => {
  const {library, location, driver} = createFixture();
  await expect(driver.openDatabase(location, keyHex)).rejects.toThrow('keyHex');
  expect(library.open).not.toHaveBeenCalled();
});

test('a build without SQLCipher runs no statement', async () => {
  const {services, database, driver} = createFixture(false);
  await expect(createScopeManager({...services, databaseDriver: driver}).openScope('guest')).rejects.toThrow(
    'not encrypted',
  );
  expect(database.execute).not.toHaveBeenCalled();
  expect(database.closeAsync).toHaveBeenCalled();
});

test('deletes a database with its journals and nothing else', async () => {
  const {services, location, driver} = createFixture();
  for (const fileName of ['guest.db', 'guest.db-wal', 'guest.db-journal', 'other.db']) {
    await services.fileSystem.writeBytes(`${location.directory}/${fileName}`, Uint8Array.of(1));
  }
  expect(await driver.hasDatabase(location)).toBe(true);
  await driver.deleteDatabase(location);
  expect(await driver.hasDatabase(location)).toBe(false);
  expect(await services.fileSystem.listDirectory(location.directory)).toEqual(['other.db']);
});
