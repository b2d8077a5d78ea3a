import {call, put, select} from 'typed-redux-saga';

import {MS_PER_DAY, MS_PER_MINUTE} from '../../../core/units';
import {formatIsoDate} from '../../Helpers/Formatting';
import {listReports} from '../../Services/Storage/ReportRepository';
import {listSessions, listSessionsByIds} from '../../Services/Storage/SessionQueries';
import {removeDeletedSessions, setCandidates, setReportRange, updateReportDetails} from '../../Stores/Reports/Actions';
import {selectReportDetails, selectReportRange, selectSelectedIds} from '../../Stores/Reports/Selectors';
import {getActiveStorage} from '../SagaContext';

const DEFAULT_RANGE_MS = 30 * MS_PER_DAY;

/** Returns the sessions that still exist, oldest first, and deselects the others. */
export function* loadSelectedSessions(sessionIds: string[]) {
  const {database} = yield* getActiveStorage();
  const sessions = yield* call(listSessionsByIds, database, sessionIds);
  const existingIds = new Set(sessions.map(session => session.id));
  if (sessions.length < sessionIds.length)
    yield* put(removeDeletedSessions(sessionIds.filter(id => !existingIds.has(id))));
  return sessions;
}

function* failCandidates(error: unknown) {
  console.warn('Cannot list the sessions for a report', error);
  yield* put(setCandidates('failed'));
}

function* copyPreviousDetails() {
  const [report] = yield* call(listReports, yield* getActiveStorage(), 1);
  if (!report) return;
  const {unitLabel, complainantName, contact, recipient, noiseSource} = report;
  yield* put(updateReportDetails({unitLabel, complainantName, contact, recipient, noiseSource}));
}

/** Proposes the dates of the selected sessions, and the names and addresses of the previous report. */
export function* initialiseBuilder() {
  try {
    if (!Object.values(yield* select(selectReportDetails)).some(Boolean)) yield* copyPreviousDetails();
    const sessions = yield* loadSelectedSessions(yield* select(selectSelectedIds));
    if (sessions.length === 0) {
      yield* put(
        setReportRange({fromDate: formatIsoDate(Date.now() - DEFAULT_RANGE_MS), toDate: formatIsoDate(Date.now())}),
      );
      return;
    }
    let [firstLocalMs, lastLocalMs] = [Infinity, -Infinity];
    for (const {startedAt, endedAt, utcOffsetMinutes} of sessions) {
      firstLocalMs = Math.min(firstLocalMs, startedAt + utcOffsetMinutes * MS_PER_MINUTE);
      lastLocalMs = Math.max(lastLocalMs, endedAt - 1 + utcOffsetMinutes * MS_PER_MINUTE);
    }
    yield* put(setReportRange({fromDate: formatIsoDate(firstLocalMs, 0), toDate: formatIsoDate(lastLocalMs, 0)}));
  } catch (error) {
    yield* failCandidates(error);
  }
}

export function* loadCandidates() {
  const range = yield* select(selectReportRange);
  if (!range) return;
  try {
    const {database} = yield* getActiveStorage();
    yield* put(setCandidates(range.fromDate > range.toDate ? [] : yield* call(listSessions, database, range)));
  } catch (error) {
    yield* failCandidates(error);
  }
}
