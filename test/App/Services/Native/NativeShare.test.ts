import {fileURLToPath} from 'node:url';

import {createNativeShare} from '../../../../App/Services/Native/NativeShare';

test('shares a file URL that keeps every character of the name, and accepts a dismissal', async () => {
  const open = jest.fn();
  const path = '/cache/소음 report #1 100%?.pdf';
  await createNativeShare({open}).shareFile({path, mimeType: 'application/pdf', title: 'Report'});
  const [options] = open.mock.lastCall;
  expect(fileURLToPath(options.url, {windows: false})).toBe(path);
  expect(options).toMatchObject({type: 'application/pdf', failOnCancel: false});
});
