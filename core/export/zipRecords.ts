// The records of PKWARE's APPNOTE.TXT. fflate's own Zip class cannot write ZIP64.
import {strToU8} from 'fflate';

import {encodeRecord} from '../binaryRecord';
import {clamp} from '../clamp';

const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;
const VERSION_DEFLATE = 20;
const VERSION_ZIP64 = 45;
const HOST_UNIX = 3 << 8;
const REGULAR_FILE_ATTRIBUTES = 0o100644 * 2 ** 16;
const FLAG_DATA_DESCRIPTOR = 1 << 3;
const FLAG_UTF8_NAME = 1 << 11;
const METHOD_DEFLATE = 8;
const ZIP64_EXTRA_FIELD_ID = 1;

export interface ZipEntry {
  name: string;
  modifiedAt: Date;
  headerOffset: number;
  crc32: number;
  compressedByteLength: number;
  byteLength: number;
}

function encodeDosTime(date: Date) {
  const yearOffset = clamp(date.getFullYear() - 1980, 0, 127);
  return encodeRecord([
    [2, (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)],
    [2, (yearOffset << 9) | ((date.getMonth() + 1) << 5) | date.getDate()],
  ]);
}

function encodeChecksumAndSizes({name, crc32, compressedByteLength, byteLength}: ZipEntry) {
  if (Math.max(byteLength, compressedByteLength) >= MAX_UINT32) {
    throw new RangeError(`Entry ${name} must be under 4 GiB, received ${byteLength} bytes`);
  }
  return encodeRecord([
    [4, crc32],
    [4, compressedByteLength],
    [4, byteLength],
  ]);
}

const encodeCommonFields = (entry: ZipEntry) =>
  encodeRecord([
    [2, entry.headerOffset >= MAX_UINT32 ? VERSION_ZIP64 : VERSION_DEFLATE],
    [2, FLAG_DATA_DESCRIPTOR | FLAG_UTF8_NAME],
    [2, METHOD_DEFLATE],
    encodeDosTime(entry.modifiedAt),
    encodeChecksumAndSizes(entry),
    [2, strToU8(entry.name).length],
  ]);

/** Written while the checksum and sizes of `entry` are still 0. */
export const encodeLocalHeader = (entry: ZipEntry) =>
  encodeRecord(['PK\x03\x04', encodeCommonFields(entry), [2, 0], entry.name]);

export const encodeDataDescriptor = (entry: ZipEntry) => encodeRecord(['PK\x07\x08', encodeChecksumAndSizes(entry)]);

/** Frames `bytes` as uncompressed DEFLATE blocks. Streaming readers reject a stored entry of unknown length. */
export function frameStoredBlocks(bytes: Uint8Array, isFinal: boolean): Uint8Array[] {
  const encodeBlockHeader = (isLastBlock: boolean, byteLength: number) =>
    Uint8Array.of(Number(isLastBlock), byteLength, byteLength >> 8, ~byteLength, ~byteLength >> 8);
  const parts = [];
  for (let offset = 0; offset < bytes.length; offset += MAX_UINT16) {
    const block = bytes.subarray(offset, offset + MAX_UINT16);
    parts.push(encodeBlockHeader(false, block.length), block);
  }
  return isFinal ? [...parts, encodeBlockHeader(true, 0)] : parts;
}

export function encodeCentralHeader(entry: ZipEntry): Uint8Array {
  const extraField = encodeRecord(
    entry.headerOffset < MAX_UINT32
      ? []
      : [
          [2, ZIP64_EXTRA_FIELD_ID],
          [2, 8],
          [8, entry.headerOffset],
        ],
  );
  return encodeRecord([
    'PK\x01\x02',
    [2, HOST_UNIX | VERSION_ZIP64],
    encodeCommonFields(entry),
    [2, extraField.length],
    [6, 0], // Comment length, disk number and internal attributes.
    [4, REGULAR_FILE_ATTRIBUTES],
    [4, Math.min(entry.headerOffset, MAX_UINT32)],
    entry.name,
    extraField,
  ]);
}

/** Adds the ZIP64 records only when a value does not fit the classic one. */
export function encodeDirectoryEnd(entryCount: number, directoryOffset: number, directoryByteLength: number) {
  const directoryEndOffset = directoryOffset + directoryByteLength;
  const classicRecord = encodeRecord([
    'PK\x05\x06',
    [4, 0], // Disk numbers.
    [2, Math.min(entryCount, MAX_UINT16)],
    [2, Math.min(entryCount, MAX_UINT16)],
    [4, directoryByteLength],
    [4, Math.min(directoryOffset, MAX_UINT32)],
    [2, 0], // Comment length.
  ]);
  if (entryCount < MAX_UINT16 && directoryEndOffset < MAX_UINT32) return classicRecord;

  const zip64Fields = encodeRecord([
    [2, HOST_UNIX | VERSION_ZIP64],
    [2, VERSION_ZIP64],
    [8, 0], // Disk numbers.
    [8, entryCount],
    [8, entryCount],
    [8, directoryByteLength],
    [8, directoryOffset],
  ]);
  const zip64Locator = encodeRecord(['PK\x06\x07', [4, 0], [8, directoryEndOffset], [4, 1]]);
  return encodeRecord(['PK\x06\x06', [8, zip64Fields.length], zip64Fields, zip64Locator, classicRecord]);
}
