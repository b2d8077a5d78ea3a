import {unzipSync} from 'fflate';

import {encodeCentralHeader, encodeDataDescriptor, encodeDirectoryEnd} from '../../../core/export/zipRecords';

const FIVE_GIB = 5 * 2 ** 30;
const ENTRY = {
  name: 'a.wav',
  modifiedAt: new Date(),
  headerOffset: 0,
  crc32: 0,
  compressedByteLength: 5,
  byteLength: 0,
};

test('a reader finds every entry past the classic limit of 65,535', () => {
  const directory = Buffer.concat(Array(70_000).fill(encodeCentralHeader(ENTRY)));
  let entryCount = 0;
  function countEntry() {
    entryCount += 1;
    return false;
  }
  unzipSync(Buffer.concat([directory, encodeDirectoryEnd(70_000, 0, directory.length)]), {filter: countEntry});
  expect(entryCount).toBe(70_000);
});

test('offsets past 4 GiB move to the ZIP64 fields', () => {
  const header = Buffer.from(encodeCentralHeader({...ENTRY, headerOffset: FIVE_GIB}));
  expect(header.readUInt32LE(42)).toBe(0xffffffff);
  expect(header.subarray(-header.readUInt16LE(30)).toString('hex')).toBe('010008000000004001000000');

  const records = Buffer.from(encodeDirectoryEnd(1, FIVE_GIB, 63));
  expect(Number(records.readBigUInt64LE(48))).toBe(FIVE_GIB);
  expect(Number(records.readBigUInt64LE(records.indexOf('PK\x06\x07') + 8))).toBe(FIVE_GIB + 63);
  expect(records.readUInt32LE(records.length - 6)).toBe(0xffffffff);
});

test('a small archive has no ZIP64 record', () => {
  expect(encodeDirectoryEnd(65_534, 2 ** 31, 1000)).toHaveLength(22);
});

test('refuses a single entry of 4 GiB', () => {
  expect(() => encodeDataDescriptor({...ENTRY, byteLength: 2 ** 32})).toThrow('Entry a.wav must be under 4 GiB');
});
