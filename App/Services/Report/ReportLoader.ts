import {analyseReport, type AnalysisRequest} from '../../../core/report/analyseReport';
import {SECONDS_PER_DAY} from '../../../core/report/localTime';
import {formatIsoDate} from '../../Helpers/Formatting';
import type {DateRange} from '../../Models/Report';
import {listDiaryEntriesInRange} from '../Storage/DiaryRepository';
import type {ScopeStorage} from '../Storage/ScopeStorage';
import {getLevelSeries} from '../Storage/SessionRepository';

/** Covers every UTC offset, and a session that runs past the last midnight. */
const QUERY_MARGIN_MS = 2 * SECONDS_PER_DAY * 1000;

export async function loadRequiredSeries({database}: ScopeStorage, sessionId: string) {
  const series = await getLevelSeries(database, sessionId);
  if (!series) throw new Error(`Session ${sessionId} has no samples`);
  return series;
}

/** Entries without a measurement are included when they start within `range`. */
export async function loadAnalysis(
  storage: ScopeStorage,
  {fromDate, toDate}: DateRange,
  request: Omit<AnalysisRequest, 'entries' | 'loadSeries'>,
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
  return analyseReport({...request, entries, loadSeries: sessionId => loadRequiredSeries(storage, sessionId)});
}
