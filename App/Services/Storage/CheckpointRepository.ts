import {ENCODED_SECOND_BYTE_LENGTH} from '../../../core/acoustics/levelSeries';
import type {Session} from '../../Models/Session';
import {discardRecording, finaliseRecording} from './RecordingRepository';
import type {ScopeStorage} from './ScopeStorage';
import {insertSession, type NewSession} from './SessionRepository';

/** The session that results if measuring ends now. */
export type SessionCheckpoint = Omit<NewSession, 'recordingId' | 'audioLocalPath'>;

/** `newSamples` are the encoded seconds since the last stored checkpoint. */
export function saveCheckpoint(storage: ScopeStorage, checkpoint: SessionCheckpoint, newSamples: Uint8Array) {
  const startSec = checkpoint.durationSec - newSamples.length / ENCODED_SECOND_BYTE_LENGTH;
  return storage.database.runTransaction(async transaction => {
    await transaction.query('INSERT OR REPLACE INTO session_checkpoints VALUES (?, ?)', [
      checkpoint.id,
      JSON.stringify(checkpoint),
    ]);
    if (newSamples.length === 0) return;
    await transaction.query('INSERT OR REPLACE INTO checkpoint_samples VALUES (?, ?, ?)', [
      checkpoint.id,
      startSec,
      newSamples,
    ]);
  });
}

/** Replaces a stored checkpoint with its session. Stop and crash recovery share this step. */
export async function commitCheckpoint(storage: ScopeStorage, checkpoint: SessionCheckpoint): Promise<Session> {
  const recording = await finaliseRecording(storage, checkpoint.id);
  return storage.database.runTransaction(async transaction => {
    const blocks = await transaction.query<{start_sec: number; samples: Uint8Array}>(
      'DELETE FROM checkpoint_samples WHERE session_id = ? RETURNING start_sec, samples',
      [checkpoint.id],
    );
    const samples = new Uint8Array(checkpoint.durationSec * ENCODED_SECOND_BYTE_LENGTH);
    for (const block of blocks) samples.set(block.samples, block.start_sec * ENCODED_SECOND_BYTE_LENGTH);
    await transaction.query('DELETE FROM session_checkpoints WHERE session_id = ?', [checkpoint.id]);
    return insertSession(
      storage,
      transaction,
      {...checkpoint, recordingId: null, audioLocalPath: null, ...recording},
      samples,
    );
  });
}

/** Saves the sessions that a killed process left unfinished, and returns their count. */
export async function recoverSessions(storage: ScopeStorage): Promise<number> {
  const rows = await storage.database.query<{checkpoint_json: string}>(
    'SELECT checkpoint_json FROM session_checkpoints',
  );
  for (const row of rows) await commitCheckpoint(storage, JSON.parse(row.checkpoint_json) as SessionCheckpoint);
  // A recording that is still not finalised began before its session's first checkpoint, or was being moved here.
  const recordings = await storage.database.query<{session_id: string}>(
    'SELECT session_id FROM recordings WHERE byte_length = 0',
  );
  for (const recording of recordings) await discardRecording(storage, recording.session_id);
  return rows.length;
}
