import {Readable} from 'node:stream';

import {AUDIO_PART_BYTE_LENGTH} from '../../core/contracts/audio';
import type {Database} from '../database/connection';
import {ApiError} from '../errors';
import type {ByteRange} from './byteRanges';

const createMissingAudioError = () => new ApiError('not_found', 'params.id: is not a completely uploaded recording');

export async function getAudioByteLength(database: Database, accountId: string, recordingId: string): Promise<number> {
  const upload = await database
    .selectFrom('audio_uploads')
    .select('byte_length')
    .where('account_id', '=', accountId)
    .where('id', '=', recordingId)
    .whereRef('received_byte_length', '=', 'byte_length')
    .executeTakeFirstOrThrow(createMissingAudioError);
  return upload.byte_length;
}

/** One query per part: a slow client holds one part in memory and no database connection. */
export function createAudioStream(database: Database, accountId: string, recordingId: string, {start, end}: ByteRange) {
  async function* readParts() {
    for (let offset = start - (start % AUDIO_PART_BYTE_LENGTH); offset <= end; offset += AUDIO_PART_BYTE_LENGTH) {
      const {bytes} = await database
        .selectFrom('audio_parts')
        .select('bytes')
        .where('account_id', '=', accountId)
        .where('upload_id', '=', recordingId)
        .where('part_index', '=', offset / AUDIO_PART_BYTE_LENGTH)
        .executeTakeFirstOrThrow(createMissingAudioError);
      yield bytes.subarray(Math.max(0, start - offset), end - offset + 1);
    }
  }
  return Readable.from(readParts(), {objectMode: false});
}
