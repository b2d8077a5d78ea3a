import {fireEvent, screen} from '@testing-library/react-native';

import {createTestServices} from '../support/createTestServices';
import {renderTestApp} from '../support/renderTestApp';
import {crashAtEveryWrite, openTestStorage} from '../support/storage';

test('an unreadable key stops the launch, keeps the data, and a retry opens it', async () => {
  const firstServices = createTestServices();
  const {database} = await openTestStorage(firstServices);
  await database.query("CREATE TABLE markers AS SELECT 'kept' AS name");
  const services = firstServices.restartProcess();
  services.keystore.isReadable = false;
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  const app = await renderTestApp({services});
  expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
  services.keystore.isReadable = true;
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await screen.findByLabelText('History')).toBeOnTheScreen();
  expect(await (await app.getStorage()).database.query('SELECT name FROM markers')).toEqual([{name: 'kept'}]);
});

test('a crash at any write of the first launch leaves storage that opens', async () => {
  const readSchema = ({database}) => database.query('SELECT sql FROM sqlite_schema ORDER BY name');
  const expectedSchema = await readSchema(await openTestStorage());

  const crashCount = await crashAtEveryWrite({
    prepare: async () => undefined,
    run: (_context, services) => openTestStorage(services),
    verify: async services => expect(await readSchema(await openTestStorage(services))).toEqual(expectedSchema),
  });

  expect(crashCount).toBeGreaterThanOrEqual(4);
});
