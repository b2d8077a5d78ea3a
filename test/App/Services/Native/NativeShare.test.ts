import {fileURLToPath} from 'node:url';

import {createNativeShare} from '../../../../App/Services/Native/NativeShare';

test('shares a file URL that keeps every character of the name, and accepts a dismissal', async () => {
  const open = jest.fn();
  const path = '/cache/소음 report #1 100%?.pdf';
  await createNativeShare({open}, 'android').shareFile({path, mimeType: 'application/pdf', title: 'Report'});
  const [options] = open.mock.lastCall;
  expect(fileURLToPath(options.url, {windows: false})).toBe(path);
  expect(options).toMatchObject({type: 'application/pdf', failOnCancel: false});
});

test.each([
  ['fulfilled', () => Promise.resolve({success: false})],
  ['rejected', () => Promise.reject(new Error('activityError'))],
])('on iOS, is %s only after the dismissal animation', async (expectedStatus, open) => {
  jest.useFakeTimers();
  const onSettled = jest.fn();
  const file = {path: '/cache/report.pdf', mimeType: 'application/pdf', title: 'Report'};
  void Promise.allSettled([createNativeShare({open}, 'ios').shareFile(file)]).then(onSettled);

  await jest.advanceTimersByTimeAsync(500);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(onSettled).toHaveBeenCalledWith([expect.objectContaining({status: expectedStatus})]);
});
