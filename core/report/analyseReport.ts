import {findMaxDb, getExcludedRanges} from '../acoustics/eventLabels';
import {createSessionEventFinder} from '../acoustics/eventTimeline';
import type {LevelSeries} from '../acoustics/levelSeries';
import {addLevelsToHistogram, createLevelHistogram, getPercentileLevel} from '../acoustics/percentiles';
import {createCalendarAggregator} from './calendarLevels';
import {planClip} from './clipCandidates';
import {createEventAggregator} from './eventAggregator';
import {createLimitAssessor} from './limits/limitAssessor';
import type {LimitProfile} from './limits/limitProfiles';
import {invertRanges} from './localTime';
import {createNightAggregator} from './nightStatistics';
import {computeTotals} from './reportTotals';
import type {Clip, DiaryRow, ReportDiaryEntry, ReportSession} from './reportTypes';

const MAX_CLIP_CANDIDATE_COUNT = 30;

export interface AnalysisRequest {
  /** In order of `startedAt`, and not empty. */
  sessions: ReportSession[];
  /** Entries of other sessions still label and exclude, but are not printed. */
  entries: readonly ReportDiaryEntry[];
  profiles: readonly LimitProfile[];
  thresholdDb: number;
  loadSeries(sessionId: string): Promise<LevelSeries>;
  /** Awaited after each short step, with the progress from 0 to 1, so that the caller can yield to the event loop. */
  onStep(progress: number): Promise<void>;
}

type Interval = Pick<DiaryRow, 'sessionId' | 'startedAt' | 'endedAt'>;

const getSecondRange = (session: ReportSession, {startedAt, endedAt}: Interval) => ({
  startSec: Math.max(0, Math.floor((startedAt - session.startedAt) / 1000)),
  endSec: Math.min(session.durationSec, Math.ceil((endedAt - session.startedAt) / 1000)),
});

const getIncludedRanges = ({startedAt, durationSec}: ReportSession, entries: readonly ReportDiaryEntry[]) =>
  invertRanges(getExcludedRanges(entries, startedAt, durationSec), durationSec);

/** In the order of `intervals`, without two clips of one peak. */
async function planClips({sessions, entries, loadSeries, onStep}: AnalysisRequest, intervals: Interval[]) {
  const recordedSessions = new Map(
    sessions.filter(session => session.recordingId).map(session => [session.id, session]),
  );
  const clipsById = new Map<string, Clip>();
  for (const interval of intervals) {
    const session = recordedSessions.get(interval.sessionId ?? '');
    if (!session || clipsById.size === MAX_CLIP_CANDIDATE_COUNT) continue;
    const {lafmax} = await loadSeries(session.id);
    const clip = planClip(session, lafmax, getIncludedRanges(session, entries), getSecondRange(session, interval));
    if (clip && !clipsById.has(clip.id)) clipsById.set(clip.id, clip);
    await onStep(1);
  }
  return [...clipsById.values()];
}

/** Derives everything that a report states from the stored samples, holding one session's samples at a time. */
export async function analyseReport(request: AnalysisRequest) {
  const {sessions, entries, thresholdDb} = request;
  const findSessionEvents = createSessionEventFinder(thresholdDb);
  const limitAssessor = createLimitAssessor(request.profiles);
  const calendar = createCalendarAggregator();
  const nightAggregator = createNightAggregator();
  const eventAggregator = createEventAggregator(nightAggregator.addEvent);
  const backgroundHistogram = createLevelHistogram();
  const writtenRows: DiaryRow[] = entries
    .filter(entry => entry.kind === 'unmeasured')
    .map(entry => ({...entry, maxDb: null}));
  const steadyIntervals: Interval[] = [];

  for (const [index, session] of sessions.entries()) {
    const completeStep = () => request.onStep(index / sessions.length);
    const series = await request.loadSeries(session.id);
    const excludedRanges = getExcludedRanges(entries, session.startedAt, session.durationSec);
    const includedRanges = invertRanges(excludedRanges, session.durationSec);
    const sessionEvents = findSessionEvents(session, series, entries);
    await completeStep();
    limitAssessor.addSession(session, series, excludedRanges);
    await completeStep();
    calendar.addSession(session, series, includedRanges);
    for (const {startSec, endSec} of invertRanges([...excludedRanges, ...sessionEvents], session.durationSec)) {
      addLevelsToHistogram(backgroundHistogram, series.laeq.subarray(startSec, endSec));
    }
    await completeStep();
    eventAggregator.addSession(session, sessionEvents);
    await completeStep();
    eventAggregator.commitEvents(sessions[index + 1]?.startedAt ?? Infinity);
    if (sessionEvents.length === 0 && session.band !== 'quiet')
      steadyIntervals.push({...session, sessionId: session.id});
    for (const entry of entries.filter(({sessionId, isExcluded}) => sessionId === session.id && !isExcluded)) {
      const {startSec, endSec} = getSecondRange(session, entry);
      const maximaDb = includedRanges.map(range =>
        findMaxDb(series.lafmax, Math.max(startSec, range.startSec), Math.min(endSec, range.endSec)),
      );
      const maxDb = Math.max(0, ...maximaDb);
      if (maxDb > 0) writtenRows.push({...entry, maxDb});
    }
    await completeStep();
  }

  const {dailyLoudestEvents, ...eventSummary} = eventAggregator.getSummary();
  const detectedRows = dailyLoudestEvents
    .filter(event => !event.entryId)
    .map(event => ({...event, note: '', createdAt: null}));
  const limitResults = limitAssessor.getResults();
  return {
    ...eventSummary,
    sessions,
    thresholdDb,
    limitResults,
    totals: computeTotals(sessions),
    includedLeqDb: calendar.getIncludedLeq(),
    dailyLevels: calendar.getDailyLevels(),
    hourlyLevels: calendar.hourlyLevels,
    nights: nightAggregator.finishNights(calendar.hourlyLevels, limitResults),
    backgroundDb: getPercentileLevel(backgroundHistogram, 90),
    diaryRows: writtenRows.concat(detectedRows).sort((first, second) => first.startedAt - second.startedAt),
    /** Most telling first. */
    clipCandidates: await planClips(request, [
      ...eventSummary.worstEvents,
      ...writtenRows,
      ...detectedRows,
      ...steadyIntervals,
    ]),
  };
}

export type ReportAnalysis = Awaited<ReturnType<typeof analyseReport>>;
