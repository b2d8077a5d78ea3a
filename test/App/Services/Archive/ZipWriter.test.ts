import {createHash, randomBytes} from 'node:crypto';
import {crc32} from 'node:zlib';

import {unzipSync} from 'fflate';

import {createZipWriter} from '../../../../App/Services/Archive/ZipWriter';
import {createTestServices} from '../../../support/createTestServices';

const PATH = '/cache/archive.zip';

test('entries round-trip with their CRC-32 and SHA-256, in bounded writes', async () => {
  const services = createTestServices();
  const appendBytes = jest.spyOn(services.fileSystem, 'appendBytes');
  const contentByName = {
    'empty.txt': Buffer.alloc(0),
    'empty.wav': Buffer.alloc(0),
    '소음/levels.csv': Buffer.from('층간소음,56.0\r\n'.repeat(20_000)),
    'clips/01.wav': randomBytes(2_500_001),
  };
  const zip = createZipWriter(services, PATH);
  for (const [name, content] of Object.entries(contentByName)) {
    const digest = await zip.addEntry(name, async write => {
      await write(content.subarray(0, 7));
      await write(content.subarray(7));
    });
    expect(digest).toBe(createHash('sha256').update(content).digest('hex'));
  }
  await zip.finish();

  const archive = Buffer.from(services.fileSystem.getFileBytes(PATH));
  const entries = unzipSync(archive);
  for (const [name, content] of Object.entries(contentByName)) {
    expect(content.equals(entries[name])).toBe(true);
    // In a central header, the CRC-32 starts 30 bytes before the name.
    expect(archive.readUInt32LE(archive.lastIndexOf(name) - 30)).toBe(crc32(content));
  }
  expect(archive.length).toBeLessThan(2_520_000);
  expect(Math.max(...appendBytes.mock.calls.map(([, bytes]) => bytes.length))).toBeLessThan(1_100_000);
});

test.each(['../up.txt', '/root.txt', 'a//b.txt', 'a\\b.txt', 'C:x', '', 'first.txt'])(
  'rejects the name %j',
  async name => {
    const zip = createZipWriter(createTestServices(), PATH);
    await zip.addEntry('first.txt', 'text');
    await expect(zip.addEntry(name, 'text')).rejects.toThrow('name must be a unique relative path');
  },
);

test('writes nothing once aborted', async () => {
  const services = createTestServices();
  const controller = new AbortController();
  const zip = createZipWriter(services, PATH, controller.signal);
  controller.abort();
  await expect(zip.addEntry('a.txt', 'text')).rejects.toThrow('aborted');
  expect(services.fileSystem.listFilePaths()).toEqual([]);
});
