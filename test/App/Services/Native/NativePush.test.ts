import {createNativePush} from '../../../../App/Services/Native/NativePush';
import {createTestServices} from '../../../support/createTestServices';

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
])('the system answer %s resolves to %s', async (status, expectedResult) => {
  const push = createNativePush({requestNotifications: async () => ({status})}, createTestServices());
  expect(await push.requestPermission()).toBe(expectedResult);
});

test('an installation keeps its own token across launches', async () => {
  const services = createTestServices();
  const token = await createNativePush({}, services).register();
  expect(await createNativePush({}, services.restartProcess()).register()).toBe(token);
  expect(await createNativePush({}, createTestServices()).register()).not.toBe(token);
});
