import {decodeLevelSeries, type LevelSeries} from '../../../core/acoustics/levelSeries';
import {sanitiseText} from '../../../core/contracts/text';
import type {Session} from '../../Models/Session';
import {queryWithValues, type SqlExecutor} from './Database';
import type {ScopeStorage} from './ScopeStorage';
import {sessionTable} from './SessionTable';
import {createChangeStamp} from './SyncedTable';

export type NewSession = Omit<
  Session,
  'accountScope' | 'syncState' | 'updatedAt' | 'deletedAt' | 'audioRemoteId' | 'shared' | 'mapPointId'
>;

export type SessionChanges = Partial<
  Pick<Session, 'note' | 'reportTag' | 'shared' | 'mapPointId' | 'lat' | 'lon' | 'cellId'>
>;

/** Null when the session is absent or deleted. */
export async function getSession(executor: SqlExecutor, id: string): Promise<Session | null> {
  const [session] = await sessionTable.readRecords(executor, 'WHERE id = ? AND deleted_at IS NULL', [id]);
  return session ?? null;
}

/** Maps session IDs to their samples. */
export async function getEncodedSamples(executor: SqlExecutor, sessionIds: string[]): Promise<Map<string, Uint8Array>> {
  const rows = await executor.query<{id: string; samples: Uint8Array}>(
    'SELECT session_id AS id, samples FROM session_samples WHERE session_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(sessionIds)],
  );
  return new Map(rows.map(row => [row.id, row.samples]));
}

export async function getLevelSeries(executor: SqlExecutor, sessionId: string): Promise<LevelSeries | null> {
  const encodedSamples = (await getEncodedSamples(executor, [sessionId])).get(sessionId);
  return encodedSamples ? decodeLevelSeries(encodedSamples) : null;
}

export async function saveSamples(executor: SqlExecutor, rows: [sessionId: string, encodedSamples: Uint8Array][]) {
  await queryWithValues(
    executor,
    rows,
    values => `INSERT OR REPLACE INTO session_samples (session_id, samples) ${values}`,
  );
}

export async function insertSession(
  storage: ScopeStorage,
  transaction: SqlExecutor,
  newSession: NewSession,
  encodedSamples: Uint8Array,
): Promise<Session> {
  const session = {
    ...newSession,
    ...createChangeStamp(storage),
    accountScope: storage.accountScope,
    note: sanitiseText(newSession.note),
    audioRemoteId: null,
    shared: false,
    mapPointId: null,
    deletedAt: null,
  };
  await sessionTable.writeRecord(transaction, session);
  await saveSamples(transaction, [[session.id, encodedSamples]]);
  return session;
}

/** Returns null, and writes nothing, when the session is absent or deleted. */
export async function applySessionChanges(
  storage: ScopeStorage,
  transaction: SqlExecutor,
  id: string,
  changes: SessionChanges,
): Promise<Session | null> {
  const storedSession = await getSession(transaction, id);
  if (!storedSession) return null;
  const session = {
    ...storedSession,
    ...changes,
    ...createChangeStamp(storage, storedSession.updatedAt),
    note: sanitiseText(changes.note ?? storedSession.note),
  };
  await sessionTable.writeRecord(transaction, session);
  return session;
}

/** Runs applySessionChanges in its own transaction. */
export const updateSession = (storage: ScopeStorage, id: string, changes: SessionChanges) =>
  storage.database.runTransaction(transaction => applySessionChanges(storage, transaction, id, changes));
