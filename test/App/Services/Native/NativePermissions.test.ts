import {readFileSync} from 'node:fs';

import {createNativePermissions} from '../../../../App/Services/Native/NativePermissions';

const createResponder = statuses =>
  jest.fn(async names => Object.fromEntries(names.map((name, index) => [name, statuses[index]])));

test.each([
  ['android', 'location', ['blocked', 'granted'], 'granted'],
  ['android', 'location', ['blocked', 'denied'], 'denied'],
  ['android', 'location', ['blocked', 'blocked'], 'blocked'],
  ['ios', 'microphone', ['granted'], 'granted'],
  ['ios', 'microphone', ['denied'], 'denied'],
  ['ios', 'location', ['unavailable'], 'blocked'],
])('on %s, %s with the system statuses %j is %s', async (platform, name, statuses, expectedStatus) => {
  const library = {checkMultiple: createResponder(statuses), requestMultiple: createResponder(statuses)};
  const permissions = createNativePermissions(library, platform);
  expect(await permissions.checkPermission(name)).toBe(expectedStatus);
  expect(library.requestMultiple).not.toHaveBeenCalled();
  expect(await permissions.requestPermission(name)).toBe(expectedStatus);
});

test('the Android manifest declares every permission that the adapter requests', async () => {
  const requestMultiple = createResponder([]);
  const permissions = createNativePermissions({requestMultiple}, 'android');
  await permissions.requestPermission('microphone');
  await permissions.requestPermission('location');
  const requestedNames = requestMultiple.mock.calls.flat(2);
  const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
  expect(requestedNames).toHaveLength(3);
  for (const name of requestedNames) expect(manifest).toContain(`<uses-permission android:name="${name}" />`);
});
