import {toByteArray} from 'base64-js';

import {
  CONTAINER_HEADER,
  countSegments,
  decryptSegment,
  getSegmentOffset,
  isNewerContainer,
  SEGMENT_BYTE_LENGTH,
  SEGMENT_DURATION_SEC,
  type Segment,
} from '../../../core/audio/container';
import {getRecording, getRecordingPath} from '../Storage/RecordingRepository';
import type {ScopeStorage} from '../Storage/ScopeStorage';

const READ_AHEAD_SEGMENT_COUNT = 7;

export class RecordingError extends Error {
  override name = 'RecordingError';
  readonly kind: 'missing' | 'unsupported';

  constructor(kind: RecordingError['kind'], message: string) {
    super(message);
    this.kind = kind;
  }
}

/** A damaged segment has no blocks, and its `startSec` is the earliest that it can have had. */
type StoredSegment = Segment & {isDamaged: boolean};

/** Returns the next segment, or null after the last. */
export type SegmentCursor = () => Promise<StoredSegment | null>;

export interface RecordingReader {
  /** The cursor's segments are cut to the whole seconds that overlap [startSec, endSec). */
  seek(startSec: number, endSec?: number): Promise<SegmentCursor>;
}

const getIntervalIndex = (timeSec: number) => Math.floor(timeSec / SEGMENT_DURATION_SEC);

/** Rejects with RecordingError when the recording is not on this device or needs a newer app. */
export async function openRecording(storage: ScopeStorage, recordingId: string): Promise<RecordingReader> {
  const {crypto, fileSystem} = storage;
  const path = getRecordingPath(storage, recordingId);
  const recording = await getRecording(storage.database, recordingId);
  const fileSize = await fileSystem.getFileSize(path);
  if (!recording || !fileSize) throw new RecordingError('missing', `Recording ${recordingId} has no key or no file`);
  if (isNewerContainer(await fileSystem.readBytes(path, 0, CONTAINER_HEADER.length))) {
    throw new RecordingError('unsupported', `Recording ${recordingId} has a newer container version`);
  }
  const cipher = {crypto, recordingId, key: toByteArray(recording.key)};
  const storedSegmentCount = countSegments(fileSize);
  // A truncated last segment is dropped. Any earlier segment that the file lacks counts as damaged.
  const segmentCount = Math.max(storedSegmentCount, countSegments(recording.byteLength) - 1);

  let buffer: {offset: number; bytes: Uint8Array} = {offset: 0, bytes: new Uint8Array(0)};

  async function readSegment(segmentIndex: number, readAheadCount = 0) {
    if (segmentIndex >= storedSegmentCount) return null;
    const offset = getSegmentOffset(segmentIndex);
    if (offset < buffer.offset || offset >= buffer.offset + buffer.bytes.length) {
      const endOffset = getSegmentOffset(Math.min(storedSegmentCount, segmentIndex + 1 + readAheadCount));
      buffer = {offset, bytes: await fileSystem.readBytes(path, offset, endOffset - offset)};
    }
    return decryptSegment(
      cipher,
      segmentIndex,
      buffer.bytes.subarray(offset - buffer.offset).subarray(0, SEGMENT_BYTE_LENGTH),
    );
  }

  /** Binary search, on authenticated times only, for the last intact segment in or before `intervalIndex`. */
  async function findSegmentIndex(intervalIndex: number): Promise<number> {
    let lowIndex = 0;
    let highIndex = Math.min(intervalIndex, segmentCount - 1);
    // Without gaps, segment and interval indices are equal and the first probe ends the search.
    for (let probeIndex = highIndex; lowIndex < highIndex; probeIndex = Math.ceil((lowIndex + highIndex) / 2)) {
      let intactIndex = probeIndex;
      let segment = await readSegment(intactIndex);
      while (!segment && intactIndex < highIndex) segment = await readSegment(++intactIndex);
      // An interval has at most one segment, so the distance in intervals also bounds the distance in segments.
      const distance = segment ? intervalIndex - getIntervalIndex(segment.startSec) : -1;
      if (distance >= 0) lowIndex = intactIndex;
      highIndex = distance >= 0 ? Math.min(highIndex, intactIndex + distance) : probeIndex - 1;
    }
    return lowIndex;
  }

  return {
    async seek(startSec, endSec = Infinity) {
      const firstSecond = Math.max(0, Math.floor(startSec));
      let segmentIndex = await findSegmentIndex(getIntervalIndex(firstSecond));
      let nextIntervalStartSec = 0;

      return async () => {
        while (segmentIndex < segmentCount && nextIntervalStartSec < endSec) {
          const segment = await readSegment(segmentIndex++, READ_AHEAD_SEGMENT_COUNT);
          const segmentStartSec = segment?.startSec ?? nextIntervalStartSec;
          nextIntervalStartSec = (getIntervalIndex(segmentStartSec) + 1) * SEGMENT_DURATION_SEC;
          if (!segment) return {startSec: segmentStartSec, blocks: [], isDamaged: true};
          const blocks = segment.blocks.filter(
            (_, blockIndex) => segmentStartSec + blockIndex >= firstSecond && segmentStartSec + blockIndex < endSec,
          );
          if (blocks.length > 0) return {startSec: Math.max(segmentStartSec, firstSecond), blocks, isDamaged: false};
        }
        return null;
      };
    },
  };
}
