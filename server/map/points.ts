import {sql} from 'kysely';

import {type MapPoint, MAX_POINTS_PER_DAY} from '../../core/contracts/map';
import {getCellCentre, parseCellId} from '../../core/geo/cell';
import type {Database} from '../database/connection';
import {ApiError, RateLimitError} from '../errors';
import {recomputeCells} from './cells';
import {getLocalPeriod} from './localPeriod';

/** Withdrawn points still count towards the rolling 24-hour limit. `retry_after_sec` is null below it. */
async function loadAdmissionState(transaction: Database, accountId: string, pointId: string) {
  const {rows} = await sql<{is_stored: boolean; is_withdrawn: boolean; retry_after_sec: number | null}>`
    SELECT
      EXISTS (SELECT FROM map_points WHERE account_id = ${accountId} AND id = ${pointId}) AS is_stored,
      EXISTS (SELECT FROM map_withdrawn_points WHERE account_id = ${accountId} AND id = ${pointId}) AS is_withdrawn,
      (
        SELECT date_part('epoch', created_at + interval '24 hours' - now())
        FROM (
          SELECT account_id, created_at FROM map_points UNION ALL SELECT account_id, created_at FROM map_withdrawn_points
        ) AS ledger
        WHERE account_id = ${accountId} AND created_at > now() - interval '24 hours'
        ORDER BY created_at DESC OFFSET ${MAX_POINTS_PER_DAY - 1} LIMIT 1
      ) AS retry_after_sec
  `.execute(transaction);
  return rows[0];
}

/** Idempotent per `pointId`. The account row must be locked. */
export async function addMapPoint(transaction: Database, accountId: string, pointId: string, point: MapPoint) {
  const state = await loadAdmissionState(transaction, accountId, pointId);
  if (state.is_stored) return;
  if (state.is_withdrawn) throw new ApiError('point_withdrawn', 'The point with this Idempotency-Key was withdrawn');
  if (state.retry_after_sec !== null) {
    throw new RateLimitError(`A member can share ${MAX_POINTS_PER_DAY} readings in 24 hours`, state.retry_after_sec);
  }
  const {row, column} = parseCellId(point.cellId);
  const hour = new Date(point.hour);
  await transaction
    .insertInto('map_points')
    .values({
      account_id: accountId,
      id: pointId,
      hour,
      avg_leq_db: point.avgLeqDb,
      max_db: point.maxDb,
      cell_row: row,
      cell_column: column,
      period: getLocalPeriod(getCellCentre(point.cellId), hour),
    })
    .execute();
  await recomputeCells(transaction, [point.cellId]);
}

/**
 * Also blocks IDs that have no point yet, since a share may still be in transit. The account row must be locked.
 * Call at most once per transaction.
 */
export async function withdrawMapPoints(transaction: Database, accountId: string, pointIds: string[]): Promise<void> {
  if (pointIds.length === 0) return;
  const {rows} = await sql<{cell_id: string}>`
    WITH deleted AS (
      DELETE FROM map_points WHERE account_id = ${accountId} AND id = ANY (${pointIds}::uuid[])
      RETURNING id, created_at, cell_row || ':' || cell_column AS cell_id
    ), blocked AS (
      INSERT INTO map_withdrawn_points (account_id, id, created_at)
      SELECT ${accountId}::uuid, id, created_at FROM unnest(${pointIds}::uuid[]) AS id LEFT JOIN deleted USING (id)
      ON CONFLICT DO NOTHING
    )
    SELECT cell_id FROM deleted
  `.execute(transaction);
  const cellIds = rows.map(row => row.cell_id);
  await recomputeCells(transaction, cellIds);
}
