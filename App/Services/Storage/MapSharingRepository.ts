import type {MapPoint} from '../../../core/contracts/map';
import {createMapPoint} from '../../../core/geo/mapPoint';
import type {SqlExecutor} from './Database';
import {GUEST_SCOPE, type ScopeStorage} from './ScopeStorage';
import {applySessionChanges, getSession} from './SessionRepository';
import {sessionTable} from './SessionTable';
import {createChangeStamp} from './SyncedTable';

export interface PointReference {
  pointId: string;
  sessionId: string;
}

export interface PendingShare extends PointReference {
  mutationId: string;
  point: MapPoint;
}

/** Resolves to false when the session cannot be shared: it is a guest's, has no cell or has been deleted. */
export const queueSessionShare = (storage: ScopeStorage, sessionId: string): Promise<boolean> =>
  storage.database.runTransaction(async transaction => {
    const session = await getSession(transaction, sessionId);
    if (storage.accountScope === GUEST_SCOPE || !session?.cellId) return false;
    if (session.mapPointId === null) {
      await applySessionChanges(storage, transaction, sessionId, {
        shared: true,
        mapPointId: storage.crypto.createUuid(),
      });
    }
    return true;
  });

/** The queued withdrawal is independent of the session, so it holds even if another device's edit wins the sync. */
export const queueWithdrawal = (storage: ScopeStorage, {pointId, sessionId}: PointReference): Promise<void> =>
  storage.database.runTransaction(async transaction => {
    await transaction.query('INSERT OR REPLACE INTO map_points (id, session_id, is_withdrawn) VALUES (?, ?, 1)', [
      pointId,
      sessionId,
    ]);
    if ((await getSession(transaction, sessionId))?.mapPointId === pointId) {
      await applySessionChanges(storage, transaction, sessionId, {shared: false, mapPointId: null});
    }
  });

/** Not the member's own edit: it is stamped 1 ms after the version that it corrects, so any later edit wins. */
export const revertRefusedShare = (storage: ScopeStorage, {pointId, sessionId}: PointReference): Promise<void> =>
  storage.database.runTransaction(async transaction => {
    const session = await getSession(transaction, sessionId);
    if (session?.mapPointId !== pointId) return;
    const stamp = {...createChangeStamp(storage), updatedAt: session.updatedAt + 1};
    await sessionTable.writeRecord(transaction, {...session, ...stamp, shared: false, mapPointId: null});
  });

/** Includes points that their session no longer names, such as after its deletion. */
export const listPendingWithdrawals = (executor: SqlExecutor) =>
  executor.query<PointReference>(
    `SELECT id AS pointId, session_id AS sessionId FROM map_points
     WHERE is_withdrawn OR NOT EXISTS (SELECT 1 FROM sessions WHERE map_point_id = map_points.id)`,
  );

/**
 * A point waits until its session has synced, so that any device can withdraw it. It is sent again for each later
 * version of the session, since a stale device's edit may have restored the ID of a withdrawn point.
 */
export async function listPendingShares(executor: SqlExecutor): Promise<PendingShare[]> {
  const sessions = await sessionTable.readRecords(
    executor,
    `WHERE map_point_id IS NOT NULL AND sync_state = 'synced' AND NOT EXISTS (
       SELECT 1 FROM map_points
       WHERE map_points.id = map_point_id AND (is_withdrawn OR confirmed_mutation_id = mutation_id)
     )`,
    [],
  );
  return sessions.flatMap(session => {
    const {id: sessionId, mapPointId: pointId, cellId, mutationId} = session;
    return pointId && cellId ? [{pointId, sessionId, mutationId, point: createMapPoint(cellId, session)}] : [];
  });
}

/** Sessions that are marked as shared although the server has never confirmed their point to this device. */
export async function listUnconfirmedSessionIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.query<{id: string}>(
    'SELECT id FROM sessions WHERE map_point_id IS NOT NULL AND map_point_id NOT IN (SELECT id FROM map_points)',
  );
  return rows.map(row => row.id);
}

export async function confirmShare(executor: SqlExecutor, {pointId, sessionId, mutationId}: PendingShare) {
  await executor.query(
    `INSERT INTO map_points (id, session_id, confirmed_mutation_id) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET confirmed_mutation_id = excluded.confirmed_mutation_id`,
    [pointId, sessionId, mutationId],
  );
}

export async function confirmWithdrawal(executor: SqlExecutor, pointId: string) {
  await executor.query('DELETE FROM map_points WHERE id = ?', [pointId]);
}
