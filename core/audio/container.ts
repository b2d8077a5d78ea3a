// docs/formats.md describes the layout.
import {strToU8} from 'fflate';

import {NONCE_BYTE_LENGTH, TAG_BYTE_LENGTH, type CryptoService} from '../cryptography';
import {getBlockByteLength, getBlockSampleCount} from './adpcm';

export const RECORDING_SAMPLE_RATE_HZ = 16_000;
export const SEGMENT_DURATION_SEC = 5;

const MAGIC = [0x4e, 0x44, 0x41]; // "NDA"
const CONTAINER_VERSION = 1;
export const CONTAINER_HEADER = Uint8Array.of(...MAGIC, CONTAINER_VERSION);

const BLOCK_BYTE_LENGTH = getBlockByteLength(RECORDING_SAMPLE_RATE_HZ);
const PLAINTEXT_BYTE_LENGTH = SEGMENT_DURATION_SEC * BLOCK_BYTE_LENGTH;
const NONCE_OFFSET = 4;
const CIPHERTEXT_OFFSET = NONCE_OFFSET + NONCE_BYTE_LENGTH;
/** Short segments are padded, so that any segment's offset follows from its index. */
export const SEGMENT_BYTE_LENGTH = CIPHERTEXT_OFFSET + PLAINTEXT_BYTE_LENGTH + TAG_BYTE_LENGTH;

/** Consecutive seconds that do not cross a multiple of SEGMENT_DURATION_SEC. */
export interface Segment {
  /** Whole seconds since the session's first sample. */
  startSec: number;
  /** One ADPCM block per second. Only a recording's last block may be shorter. */
  blocks: Uint8Array[];
}

export interface SegmentCipher {
  crypto: CryptoService;
  key: Uint8Array;
  recordingId: string;
}

export const getSegmentOffset = (segmentIndex: number) => CONTAINER_HEADER.length + segmentIndex * SEGMENT_BYTE_LENGTH;

/** A truncated last segment is not counted. */
export const countSegments = (fileByteLength: number): number =>
  Math.max(0, Math.floor((fileByteLength - CONTAINER_HEADER.length) / SEGMENT_BYTE_LENGTH));

export const isNewerContainer = (header: Uint8Array): boolean =>
  MAGIC.every((byte, index) => header[index] === byte) && header[MAGIC.length] > CONTAINER_VERSION;

const createAssociatedData = (recordingId: string, segmentIndex: number, startSec: number) =>
  strToU8(`${CONTAINER_VERSION}:${recordingId}:${segmentIndex}:${startSec}`);

export async function encryptSegment(
  {crypto, key, recordingId}: SegmentCipher,
  segmentIndex: number,
  {startSec, blocks}: Segment,
): Promise<Uint8Array> {
  const plaintext = new Uint8Array(PLAINTEXT_BYTE_LENGTH);
  blocks.forEach((block, blockIndex) => plaintext.set(block, blockIndex * BLOCK_BYTE_LENGTH));
  const nonce = crypto.getRandomBytes(NONCE_BYTE_LENGTH);
  const associatedData = createAssociatedData(recordingId, segmentIndex, startSec);

  const bytes = new Uint8Array(SEGMENT_BYTE_LENGTH);
  new DataView(bytes.buffer).setUint32(0, startSec, true);
  bytes.set(nonce, NONCE_OFFSET);
  bytes.set(await crypto.encrypt(plaintext, {key, nonce, associatedData}), CIPHERTEXT_OFFSET);
  return bytes;
}

/** Returns null when `bytes` is altered, or belongs to another index or recording. */
export async function decryptSegment(
  {crypto, key, recordingId}: SegmentCipher,
  segmentIndex: number,
  bytes: Uint8Array,
): Promise<Segment | null> {
  if (bytes.length !== SEGMENT_BYTE_LENGTH) return null;
  const startSec = new DataView(bytes.buffer, bytes.byteOffset).getUint32(0, true);
  const plaintext = await crypto
    .decrypt(bytes.subarray(CIPHERTEXT_OFFSET), {
      key,
      nonce: bytes.subarray(NONCE_OFFSET, CIPHERTEXT_OFFSET),
      associatedData: createAssociatedData(recordingId, segmentIndex, startSec),
    })
    .catch(() => null);
  if (!plaintext) return null;

  const blocks = Array.from({length: SEGMENT_DURATION_SEC}, (_, blockIndex) =>
    plaintext.subarray(blockIndex * BLOCK_BYTE_LENGTH, (blockIndex + 1) * BLOCK_BYTE_LENGTH),
  );
  return {startSec, blocks: blocks.filter(block => getBlockSampleCount(block) > 0)};
}
