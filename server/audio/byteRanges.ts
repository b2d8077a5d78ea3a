import {AUDIO_PART_BYTE_LENGTH} from '../../core/contracts/audio';
import {ApiError} from '../errors';

/** `end` is inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

export const CONTENT_RANGE_PATTERN = /^bytes (?:\*|(\d{1,15})-(\d{1,15}))\/(\d{1,15})$/;
export const RANGE_PATTERN = /^bytes=(?!-$)(\d{0,15})-(\d{0,15})$/;

export const createContentRangeError = (message: string) =>
  new ApiError('invalid_input', `headers.content-range: ${message}`);

/** `start` is null in a progress query. Without the header, the body is the whole recording. */
export function parseContentRange(header: string | undefined, bodyByteLength: number) {
  const [, start, end, total] = CONTENT_RANGE_PATTERN.exec(header ?? '') ?? ['', 0, bodyByteLength - 1, bodyByteLength];
  const byteLength = Number(total);
  if (start === undefined) {
    if (bodyByteLength > 0) throw createContentRangeError('must give the range of the body');
    return {start: null, byteLength};
  }
  const range = {start: Number(start), end: Number(end)};
  if (range.end - range.start + 1 !== bodyByteLength || bodyByteLength === 0) {
    throw createContentRangeError(`must match a non-empty body, received ${bodyByteLength} bytes`);
  }
  const expectedEnd = Math.min(range.start + AUDIO_PART_BYTE_LENGTH, byteLength) - 1;
  if (range.start % AUDIO_PART_BYTE_LENGTH !== 0 || range.end !== expectedEnd) {
    throw createContentRangeError(`must be one aligned part of ${AUDIO_PART_BYTE_LENGTH} bytes, or the last part`);
  }
  return {start: range.start, byteLength};
}

/** Without the header, the range is the whole recording. */
export function parseRange(header: string | undefined, byteLength: number): ByteRange {
  const [, start, end] = RANGE_PATTERN.exec(header ?? '') ?? ['', '0', ''];
  const lastIndex = byteLength - 1;
  const range = start
    ? {start: Number(start), end: end ? Math.min(Number(end), lastIndex) : lastIndex}
    : {start: Math.max(0, byteLength - Number(end)), end: lastIndex};
  if (range.start <= range.end) return range;
  throw new ApiError('range_not_satisfiable', `headers.range: must be within 0-${lastIndex}`, {
    'content-range': `bytes */${byteLength}`,
  });
}
