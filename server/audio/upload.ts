import {sql} from 'kysely';

import {AUDIO_PART_BYTE_LENGTH, type UploadProgress} from '../../core/contracts/audio';
import {runAccountTransaction} from '../account/queries';
import type {Database} from '../database/connection';
import {ApiError} from '../errors';
import {allocateRevisions} from '../sync/push';
import {createContentRangeError} from './byteRanges';

interface AudioPart {
  accountId: string;
  recordingId: string;
  /** Null in a progress query. */
  start: number | null;
  /** Of the whole recording. */
  byteLength: number;
  bytes: Buffer;
}

/** The recording must belong to a live session, so a late part cannot bring back deleted audio. */
const loadUploadState = (transaction: Database, {accountId, recordingId}: AudioPart) =>
  transaction
    .selectFrom('sync_records as session')
    .leftJoin('audio_uploads as upload', join =>
      join.onRef('upload.account_id', '=', 'session.account_id').onRef('upload.id', '=', 'session.recording_id'),
    )
    .select([
      'session.id as sessionId',
      sql<number>`(session.data -> 'recording' -> 'byteLength')::integer`.as('byteLength'),
      sql<number>`coalesce(upload.received_byte_length, 0)`.as('receivedByteLength'),
    ])
    .where('session.account_id', '=', accountId)
    .where('session.recording_id', '=', recordingId)
    .where(sql<boolean>`session.id = coalesce(upload.session_id, session.id)`)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'params.id: is not the recording of a synced session'));

/** Reserves the whole recording against the quota, so an accepted upload can always finish. */
async function createUpload(transaction: Database, part: AudioPart, sessionId: string, quotaBytes: number) {
  const {usedBytes} = await transaction
    .selectFrom('audio_uploads')
    .select(sql<number>`coalesce(sum(byte_length), 0)`.as('usedBytes'))
    .where('account_id', '=', part.accountId)
    .executeTakeFirstOrThrow();
  if (usedBytes + part.byteLength > quotaBytes) {
    const message = `The recording has ${part.byteLength} bytes; the account uses ${usedBytes} of ${quotaBytes}`;
    throw new ApiError('quota_exceeded', message);
  }
  await transaction
    .insertInto('audio_uploads')
    .values({
      account_id: part.accountId,
      id: part.recordingId,
      session_id: sessionId,
      byte_length: part.byteLength,
      received_byte_length: 0,
    })
    .execute();
}

/** Parts must arrive in order. A repeated part writes nothing. */
export function saveAudioPart(database: Database, part: AudioPart, quotaBytes: number): Promise<UploadProgress> {
  const {accountId, recordingId, start, bytes} = part;
  return runAccountTransaction(database, accountId, async transaction => {
    const {sessionId, byteLength, receivedByteLength} = await loadUploadState(transaction, part);
    if (part.byteLength !== byteLength) throw createContentRangeError(`the total length must be ${byteLength}`);
    if (start === null || start < receivedByteLength) return {receivedByteLength, byteLength};
    if (start > receivedByteLength) throw createContentRangeError(`must start at ${receivedByteLength}`);

    const nextStart = start + bytes.length;
    if (start === 0) await createUpload(transaction, part, sessionId, quotaBytes);
    await transaction
      .insertInto('audio_parts')
      .values({account_id: accountId, upload_id: recordingId, part_index: start / AUDIO_PART_BYTE_LENGTH, bytes})
      .execute();
    await transaction
      .updateTable('audio_uploads')
      .set({received_byte_length: nextStart})
      .where('account_id', '=', accountId)
      .where('id', '=', recordingId)
      .execute();
    if (nextStart === byteLength) {
      await transaction
        .updateTable('sync_records')
        .set({audio_remote_id: recordingId, revision: await allocateRevisions(transaction, accountId, 1)})
        .where('account_id', '=', accountId)
        .where('id', '=', sessionId)
        .execute();
    }
    return {receivedByteLength: nextStart, byteLength};
  });
}
