import {EMPTY_DESCRIPTION} from '../../App/Models/DiaryEntry';
import type {LevelSeries} from '../../core/acoustics/levelSeries';
import {createLevelAccumulator} from '../../core/acoustics/statistics';
import {analyseReport} from '../../core/report/analyseReport';
import {KOREA_PROFILE, WHO_PROFILE} from '../../core/report/limits/limitProfiles';
import type {AnalysisRequest, ReportDiaryEntry, ReportSession} from '../../core/report/reportTypes';

export type SampledSession = ReportSession & {series: LevelSeries};

/** `startTime` is ISO 8601 with a numeric offset, which becomes the session's. */
export function createSampledSession(
  startTime: string,
  series: LevelSeries,
  fields: Partial<ReportSession> = {},
): SampledSession {
  const accumulator = createLevelAccumulator();
  series.laeq.forEach((laeqTenths, index) => {
    const levels = {laeqDb: laeqTenths / 10, lafmaxDb: series.lafmax[index] / 10, lafminDb: null, lceqDb: 0};
    accumulator.addSecond({...levels, isClipped: false, isAllZero: false});
  });
  const startedAt = Date.parse(startTime);
  return {
    ...accumulator.getStatistics(),
    id: `session-${startedAt}-${fields.deviceModel ?? ''}`,
    startedAt,
    endedAt: startedAt + series.laeq.length * 1000,
    utcOffsetMinutes: (Date.parse(`${startTime.slice(0, 19)}Z`) - startedAt) / 60_000,
    offsetDb: 0,
    fullScaleDb: 112.35,
    calibrationMethod: 'none',
    deviceModel: 'Phone',
    note: '',
    recordingId: null,
    series,
    ...fields,
  };
}

export const createRangeEntry = (
  session: ReportSession,
  startSec: number,
  endSec: number,
  fields: Partial<ReportDiaryEntry>,
): ReportDiaryEntry => ({
  id: `entry-${session.id}-${startSec}`,
  kind: 'event',
  sessionId: session.id,
  startedAt: session.startedAt + startSec * 1000,
  endedAt: session.startedAt + endSec * 1000,
  utcOffsetMinutes: session.utcOffsetMinutes,
  ...EMPTY_DESCRIPTION,
  createdAt: session.endedAt,
  ...fields,
});

export function analyseSessions(sessions: SampledSession[], request: Partial<AnalysisRequest> = {}) {
  const seriesById = new Map(sessions.map(session => [session.id, session.series]));
  return analyseReport({
    sessions,
    precedingSessions: [],
    entries: [],
    profiles: [WHO_PROFILE, KOREA_PROFILE],
    thresholdDb: 10,
    loadSeries: async sessionId => seriesById.get(sessionId)!,
    onStep: async () => undefined,
    ...request,
  });
}
