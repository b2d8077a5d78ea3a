import {MS_PER_DAY} from '../../../core/units';
import type {Session} from '../../Models/Session';
import type {SqlValue} from '../DatabaseDriver';
import type {SqlExecutor} from './Database';
import {sessionTable} from './SessionTable';
import type {PageCursor, PageRequest} from './SyncedTable';

const LOCAL_START_SQL = 'started_at + utc_offset_minutes * 60000';

/** Dates are inclusive, as YYYY-MM-DD, and match the day on which a session started at its own UTC offset. */
export interface SessionFilter {
  fromDate?: string | null;
  toDate?: string | null;
  isTaggedOnly?: boolean;
  nightId?: string;
}

function buildCondition({fromDate, toDate, isTaggedOnly, nightId}: SessionFilter, cursor?: PageCursor | null) {
  const [firstDate, lastDate] = fromDate && toDate && fromDate > toDate ? [toDate, fromDate] : [fromDate, toDate];
  const terms = ['deleted_at IS NULL'];
  const parameters: SqlValue[] = [];
  if (isTaggedOnly) terms.push('report_tag = 1');
  if (nightId) {
    terms.push('night_id = ?');
    parameters.push(nightId);
  }
  if (cursor) {
    terms.push('(started_at, id) < (?, ?)');
    parameters.push(cursor.startedAt, cursor.id);
  }
  // The bound on started_at, one day wider than any UTC offset needs, lets SQLite use the index.
  if (firstDate) {
    const localStart = Date.parse(firstDate);
    terms.push(`started_at >= ? AND ${LOCAL_START_SQL} >= ?`);
    parameters.push(localStart - MS_PER_DAY, localStart);
  }
  if (lastDate) {
    const localEnd = Date.parse(lastDate) + MS_PER_DAY;
    terms.push(`started_at < ? AND ${LOCAL_START_SQL} < ?`);
    parameters.push(localEnd + MS_PER_DAY, localEnd);
  }
  return {condition: terms.join(' AND '), parameters};
}

/** Newest first. Without `limit`, returns every match. */
export function listSessions(
  executor: SqlExecutor,
  filter: SessionFilter = {},
  {cursor, limit = -1}: PageRequest = {},
): Promise<Session[]> {
  const {condition, parameters} = buildCondition(filter, cursor);
  return sessionTable.readRecords(executor, `WHERE ${condition} ORDER BY started_at DESC, id DESC LIMIT ?`, [
    ...parameters,
    limit,
  ]);
}

export async function listSessionIds(executor: SqlExecutor, filter: SessionFilter = {}): Promise<string[]> {
  const {condition, parameters} = buildCondition(filter);
  const rows = await executor.query<{id: string}>(
    `SELECT id FROM sessions WHERE ${condition} ORDER BY started_at DESC, id DESC`,
    parameters,
  );
  return rows.map(row => row.id);
}

/** Oldest first. Absent and deleted sessions are omitted. */
export const listSessionsByIds = (executor: SqlExecutor, ids: readonly string[]): Promise<Session[]> =>
  sessionTable.readRecords(
    executor,
    'WHERE id IN (SELECT value FROM json_each(?)) AND deleted_at IS NULL ORDER BY started_at, id',
    [JSON.stringify(ids)],
  );

/** Oldest first. */
export const listNightSessions = (executor: SqlExecutor, nightId: string): Promise<Session[]> =>
  sessionTable.readRecords(executor, 'WHERE night_id = ? ORDER BY started_at', [nightId]);
