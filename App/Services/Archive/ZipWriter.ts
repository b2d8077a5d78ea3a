import {buf as updateCrc32} from 'crc-32';
import {Deflate, strToU8} from 'fflate';

import type {Services} from '..';
import {encodeRecord} from '../../../core/binaryRecord';
import {
  encodeCentralHeader,
  encodeDataDescriptor,
  encodeDirectoryEnd,
  encodeLocalHeader,
  frameStoredBlocks,
  type ZipEntry,
} from '../../../core/export/zipRecords';

const MAX_BUFFERED_BYTE_LENGTH = 1024 * 1024;
const SLICE_BYTE_LENGTH = 16 * 1024;
/** A file write returns to the event loop. Unlike a timer, it also completes in the Android background. */
const MAX_PROCESSING_MS_PER_FLUSH = 15;
const INCOMPRESSIBLE_NAME_PATTERN = /\.(wav|pdf)$/;
const UNSAFE_NAME_PATTERN = /(^|\/)\.{0,2}(\/|$)|[\\:]/;

type EntryChunk = Uint8Array | string;

/** Text is written as UTF-8. The caller must not modify a chunk afterwards. */
type WriteChunk = (chunk: EntryChunk) => Promise<void>;

/** Each call must settle before the next. After a rejection the file is incomplete, and the caller removes it. */
export interface ZipWriter {
  /** Resolves to the SHA-256 hex of the entry's content. */
  addEntry(name: string, content: EntryChunk | ((write: WriteChunk) => Promise<void>)): Promise<string>;
  finish(): Promise<void>;
}

/** Streams an archive of any size to a new file at `path`. Once `signal` aborts, every write rejects. */
export function createZipWriter(
  {fileSystem, crypto}: Pick<Services, 'fileSystem' | 'crypto'>,
  path: string,
  signal?: AbortSignal,
): ZipWriter {
  const modifiedAt = new Date();
  const entriesByName = new Map<string, ZipEntry>();
  const bufferedParts: Uint8Array[] = [];
  let offset = 0;
  let flushedOffset = 0;
  let processingMs = 0;

  function bufferBytes(bytes: Uint8Array) {
    bufferedParts.push(bytes);
    offset += bytes.length;
  }

  async function flushBuffer() {
    if (signal?.aborted) throw new Error(`Writing ${path} was aborted`);
    flushedOffset = offset;
    processingMs = 0;
    await fileSystem.appendBytes(path, encodeRecord(bufferedParts.splice(0)));
  }

  const isFlushDue = () =>
    offset - flushedOffset >= MAX_BUFFERED_BYTE_LENGTH ||
    processingMs >= MAX_PROCESSING_MS_PER_FLUSH ||
    signal?.aborted;

  const createCompressor = (name: string): Pick<Deflate, 'push'> =>
    INCOMPRESSIBLE_NAME_PATTERN.test(name)
      ? {push: (bytes, isFinal = false) => frameStoredBlocks(bytes, isFinal).forEach(bufferBytes)}
      : new Deflate({level: 1}, bufferBytes);

  return {
    async addEntry(name, content) {
      if (UNSAFE_NAME_PATTERN.test(name) || entriesByName.has(name)) {
        throw new RangeError(`name must be a unique relative path, received ${name}`);
      }
      const entry = {name, modifiedAt, headerOffset: offset, crc32: 0, compressedByteLength: 0, byteLength: 0};
      entriesByName.set(name, entry);
      bufferBytes(encodeLocalHeader(entry));
      const dataOffset = offset;
      const compressor = createCompressor(name);
      const hash = crypto.createSha256();

      const writeChunk: WriteChunk = async chunk => {
        const bytes = typeof chunk === 'string' ? strToU8(chunk) : chunk;
        hash.update(bytes);
        entry.byteLength += bytes.length;
        for (let sliceOffset = 0; sliceOffset < bytes.length; sliceOffset += SLICE_BYTE_LENGTH) {
          const slice = bytes.subarray(sliceOffset, sliceOffset + SLICE_BYTE_LENGTH);
          const startedAt = Date.now();
          entry.crc32 = updateCrc32(slice, entry.crc32) >>> 0;
          compressor.push(slice);
          processingMs += Date.now() - startedAt;
          if (isFlushDue()) await flushBuffer();
        }
      };
      await (typeof content === 'function' ? content(writeChunk) : writeChunk(content));

      compressor.push(new Uint8Array(0), true);
      entry.compressedByteLength = offset - dataOffset;
      bufferBytes(encodeDataDescriptor(entry));
      return hash.digestHex();
    },

    async finish() {
      const directoryOffset = offset;
      for (const entry of entriesByName.values()) {
        bufferBytes(encodeCentralHeader(entry));
        if (isFlushDue()) await flushBuffer();
      }
      bufferBytes(encodeDirectoryEnd(entriesByName.size, directoryOffset, offset - directoryOffset));
      await flushBuffer();
    },
  };
}
