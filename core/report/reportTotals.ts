import {classifyBand} from '../acoustics/bands';
import {computeLeq, roundLevel, type LevelStatistics} from '../acoustics/statistics';
import type {ReportSession} from './reportTypes';

export interface ReportTotals extends LevelStatistics {
  sessionCount: number;
  recordingCount: number;
  /** The part of `durationSec` during which an earlier session was also running. */
  overlapSec: number;
}

/** `sessions` must be in order of `startedAt`, and not empty. */
export function computeTotals(sessions: readonly ReportSession[]): ReportTotals {
  const sumValues = (getValue: (session: ReportSession) => number) =>
    sessions.reduce((sum, session) => sum + getValue(session), 0);
  const avgLeqDb = roundLevel(
    computeLeq(
      sessions.map(session => session.avgLeqDb),
      sessions.map(session => session.durationSec),
    ),
  );
  let coveredUntil = -Infinity;
  let overlapMs = 0;
  for (const {startedAt, endedAt} of sessions) {
    overlapMs += Math.max(0, Math.min(coveredUntil, endedAt) - startedAt);
    coveredUntil = Math.max(coveredUntil, endedAt);
  }
  return {
    sessionCount: sessions.length,
    recordingCount: sessions.filter(session => session.recordingId).length,
    durationSec: sumValues(session => session.durationSec),
    overlapSec: Math.round(overlapMs / 1000),
    avgLeqDb,
    band: classifyBand(avgLeqDb),
    minDb: Math.min(...sessions.map(session => session.minDb)),
    maxDb: Math.max(...sessions.map(session => session.maxDb)),
    peakCount: sumValues(session => session.peakCount),
    clippedSecondCount: sumValues(session => session.clippedSecondCount),
  };
}
