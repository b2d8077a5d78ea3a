import {analyseReport} from '../../../core/report/analyseReport';
import type {AnalysisRequest} from '../../../core/report/reportTypes';
import {MS_PER_DAY} from '../../../core/units';
import {formatIsoDate} from '../../Helpers/Formatting';
import type {DateRange} from '../../Models/Report';
import type {Session} from '../../Models/Session';
import {listDiaryEntriesInRange} from '../Storage/DiaryRepository';
import type {ScopeStorage} from '../Storage/ScopeStorage';
import {listNightSessions} from '../Storage/SessionQueries';
import {getLevelSeries} from '../Storage/SessionRepository';

/** Covers every UTC offset, and a session that runs past the last midnight. */
const QUERY_MARGIN_MS = 2 * MS_PER_DAY;

export class DeletedSessionError extends Error {
  override name = 'DeletedSessionError';
}

export async function loadRequiredSeries({database}: ScopeStorage, sessionId: string) {
  const series = await getLevelSeries(database, sessionId);
  if (!series) throw new DeletedSessionError(`Session ${sessionId} has no samples`);
  return series;
}

/** `sessions` must be in order of `startedAt`. */
async function listPrecedingSessions({database}: ScopeStorage, sessions: Session[]) {
  const selectedIds = new Set(sessions.map(session => session.id));
  const lastStartByNightId = new Map(sessions.map(session => [session.nightId, session.startedAt]));
  const precedingSessions: Session[] = [];
  for (const [nightId, lastStartedAt] of lastStartByNightId) {
    const nightSessions = nightId ? await listNightSessions(database, nightId) : [];
    precedingSessions.push(
      ...nightSessions.filter(({id, startedAt}) => startedAt < lastStartedAt && !selectedIds.has(id)),
    );
  }
  return precedingSessions.sort((first, second) => first.startedAt - second.startedAt);
}

/** Entries without a measurement are included when they start within `range`. */
export async function loadAnalysis(
  storage: ScopeStorage,
  {fromDate, toDate}: DateRange,
  request: Pick<AnalysisRequest, 'profiles' | 'thresholdDb' | 'onStep'> & {sessions: Session[]},
) {
  const nearbyEntries = await listDiaryEntriesInRange(
    storage.database,
    Date.parse(fromDate) - QUERY_MARGIN_MS,
    Date.parse(toDate) + QUERY_MARGIN_MS,
  );
  const entries = nearbyEntries.filter(({kind, startedAt, utcOffsetMinutes}) => {
    if (kind !== 'unmeasured') return true;
    const date = formatIsoDate(startedAt, utcOffsetMinutes);
    return date >= fromDate && date <= toDate;
  });
  return analyseReport({
    ...request,
    entries,
    precedingSessions: await listPrecedingSessions(storage, request.sessions),
    loadSeries: sessionId => loadRequiredSeries(storage, sessionId),
  });
}
