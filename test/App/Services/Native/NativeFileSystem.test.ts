import * as base64 from 'base64-js';

import {createNativeFileSystem} from '../../../../App/Services/Native/NativeFileSystem';

function createFailingFileSystem(isPathPresent) {
  const failOperation = () => Promise.reject(new Error('I/O error'));
  const library = {
    exists: async () => isPathPresent,
    readdir: failOperation,
    stat: failOperation,
    unlink: failOperation,
  };
  return createNativeFileSystem(library, base64);
}

test('an absent path has no entries, no size and nothing to remove', async () => {
  const fileSystem = createFailingFileSystem(false);
  expect(await fileSystem.listDirectory('/a')).toEqual([]);
  expect(await fileSystem.getFileSize('/a')).toBeNull();
  await expect(fileSystem.removePath('/a')).resolves.toBeUndefined();
});

test.each(['listDirectory', 'getFileSize', 'removePath'])(
  '%s never reports an unreadable path as absent',
  async methodName => {
    await expect(createFailingFileSystem(true)[methodName]('/a')).rejects.toThrow('I/O error');
  },
);

test('an empty file has size 0', async () => {
  expect(await createNativeFileSystem({stat: async () => ({size: 0})}, base64).getFileSize('/a')).toBe(0);
});

test('passes the length before the offset, and never a length of 0', async () => {
  const library = {read: jest.fn().mockResolvedValue('AP8=')};
  const fileSystem = createNativeFileSystem(library, base64);
  expect(await fileSystem.readBytes('/a', 100, 2)).toEqual(Uint8Array.of(0, 255));
  expect(await fileSystem.readBytes('/a', 100, 0)).toHaveLength(0);
  expect(library.read.mock.calls).toEqual([['/a', 2, 100, 'base64']]);
});

test('excludes new directories from backups', async () => {
  const library = {mkdir: jest.fn()};
  await createNativeFileSystem(library, base64).createDirectory('/a');
  expect(library.mkdir).toHaveBeenCalledWith('/a', {NSURLIsExcludedFromBackupKey: true});
});
