import {readSync} from 'node:fs';

import {FULL_SCALE_AMPLITUDE} from '../core/acoustics/statistics';

const FORMAT_TAGS = {pcm: 1, float: 3, extensible: 0xfffe};
const READ_BYTE_LENGTH = 1024 * 1024;
/** Recorders that cannot seek, or that were cut off, leave one of these as the data length; so does RF64. */
const UNKNOWN_DATA_LENGTHS = [0, 0x7fffffff, 0xffffffff];

interface WavFormat {
  sampleRateHz: number;
  channelCount: number;
  sampleByteLength: number;
  /** Returns the sample in 16-bit units. */
  decodeSample(view: DataView, offset: number): number;
}

/** Keyed by format tag, then by bytes per sample. Samples with fewer valid bits are left-aligned. */
const SAMPLE_DECODERS: Record<number, Record<number, WavFormat['decodeSample'] | undefined> | undefined> = {
  [FORMAT_TAGS.pcm]: {
    1: (view, offset) => (view.getUint8(offset) - 128) * 256,
    2: (view, offset) => view.getInt16(offset, true),
    3: (view, offset) => view.getInt16(offset + 1, true) + view.getUint8(offset) / 256,
    4: (view, offset) => view.getInt32(offset, true) / 65_536,
    8: (view, offset) => view.getInt32(offset + 4, true) / 65_536,
  },
  [FORMAT_TAGS.float]: {
    4: (view, offset) => view.getFloat32(offset, true) * FULL_SCALE_AMPLITUDE,
    8: (view, offset) => view.getFloat64(offset, true) * FULL_SCALE_AMPLITUDE,
  },
};

/** Returns fewer than `byteLength` bytes only at the end of the file. */
function readBytes(fileDescriptor: number, byteLength: number): Buffer {
  const buffer = Buffer.alloc(byteLength);
  let offset = 0;
  for (let readLength = -1; offset < byteLength && readLength !== 0; offset += readLength) {
    readLength = readSync(fileDescriptor, buffer, offset, byteLength - offset, null);
  }
  return buffer.subarray(0, offset);
}

function parseFormat(chunk: Buffer): WavFormat {
  if (chunk.length < 16) throw new Error(`the fmt chunk must have at least 16 bytes, received ${chunk.length}`);
  const isExtensible = chunk.readUInt16LE(0) === FORMAT_TAGS.extensible && chunk.length >= 26;
  const formatTag = chunk.readUInt16LE(isExtensible ? 24 : 0);
  const channelCount = chunk.readUInt16LE(2);
  const sampleByteLength = chunk.readUInt16LE(12) / channelCount;
  const decodeSample = SAMPLE_DECODERS[formatTag]?.[sampleByteLength];
  if (!decodeSample) {
    const description = `format tag ${formatTag}, ${chunk.readUInt16LE(14)} bits, channel count ${channelCount}`;
    throw new Error(`the samples must be PCM or float, received ${description}`);
  }
  return {sampleRateHz: chunk.readUInt32LE(4), channelCount, sampleByteLength, decodeSample};
}

/** Reads up to the first sample. */
function readHeader(fileDescriptor: number) {
  if (!/^(RIFF|RF64|BW64).{4}WAVE$/s.test(readBytes(fileDescriptor, 12).toString('latin1'))) {
    throw new Error('not a WAV file: it does not start with a RIFF WAVE header');
  }
  let format: WavFormat | undefined;
  let longDataLength = Infinity;
  for (;;) {
    const chunkHeader = readBytes(fileDescriptor, 8);
    if (chunkHeader.length < 8) throw new Error('the WAV file ends before its data chunk');
    const chunkId = chunkHeader.toString('latin1', 0, 4);
    const byteLength = chunkHeader.readUInt32LE(4);
    if (chunkId === 'data') {
      if (!format) throw new Error('the WAV file has no fmt chunk before its data chunk');
      return {format, dataByteLength: UNKNOWN_DATA_LENGTHS.includes(byteLength) ? longDataLength : byteLength};
    }
    const chunk = readBytes(fileDescriptor, Math.min(byteLength, READ_BYTE_LENGTH));
    if (chunkId === 'fmt ') format = parseFormat(chunk);
    if (chunkId === 'ds64' && chunk.length >= 16) longDataLength = Number(chunk.readBigUInt64LE(8)) || Infinity;
    // Chunks are padded to an even length.
    for (
      let skipLength = byteLength + (byteLength % 2) - chunk.length;
      skipLength > 0;
      skipLength -= READ_BYTE_LENGTH
    ) {
      readBytes(fileDescriptor, Math.min(skipLength, READ_BYTE_LENGTH));
    }
  }
}

/** Reads sequentially and in constant memory, since a night's recording exceeds what a Buffer can hold. */
export function openWav(fileDescriptor: number) {
  const {format, dataByteLength} = readHeader(fileDescriptor);
  const {sampleRateHz, channelCount, sampleByteLength, decodeSample} = format;
  const frameByteLength = channelCount * sampleByteLength;
  let frameOffset = 0;

  /** Returns the next samples of each channel, or null at the end. */
  function readChannels(): Float64Array[] | null {
    const byteLength = READ_BYTE_LENGTH - (READ_BYTE_LENGTH % frameByteLength);
    const bytes = readBytes(fileDescriptor, Math.min(byteLength, dataByteLength - frameOffset * frameByteLength));
    const view = new DataView(bytes.buffer, bytes.byteOffset);
    const frameCount = Math.floor(bytes.length / frameByteLength);
    const channels = Array.from({length: channelCount}, (_, channelIndex) => {
      const samples = new Float64Array(frameCount);
      for (let index = 0; index < frameCount; index++) {
        const sample = decodeSample(view, index * frameByteLength + channelIndex * sampleByteLength);
        if (!Number.isFinite(sample))
          throw new Error(`sample ${frameOffset + index} must be finite, received ${sample}`);
        samples[index] = sample;
      }
      return samples;
    });
    frameOffset += frameCount;
    return frameCount > 0 ? channels : null;
  }

  return {sampleRateHz, channelCount, readChannels};
}
