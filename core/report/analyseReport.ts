import {getExcludedRanges} from '../acoustics/eventLabels';
import {addBackgroundLevels, createSessionEventFinder} from '../acoustics/eventTimeline';
import {createLevelHistogram, getPercentileLevel} from '../acoustics/percentiles';
import {invertRanges} from '../acoustics/secondRanges';
import {createCalendarAggregator} from './calendarLevels';
import {planClips} from './clipCandidates';
import {createDiaryAggregator} from './diaryRows';
import {createEventAggregator} from './eventAggregator';
import {createLimitAssessor} from './limits/limitAssessor';
import {createNightAggregator} from './nightStatistics';
import {computeTotals} from './reportTotals';
import type {AnalysisRequest, ReportSession} from './reportTypes';

/** Derives everything that a report states from the stored samples, holding one session's samples at a time. */
export async function analyseReport(request: AnalysisRequest) {
  const {sessions, entries, thresholdDb} = request;
  const precedingSessions = [...request.precedingSessions];
  const findSessionEvents = createSessionEventFinder(thresholdDb);
  const limitAssessor = createLimitAssessor(request.profiles);
  const calendar = createCalendarAggregator();
  const nightAggregator = createNightAggregator();
  const eventAggregator = createEventAggregator(nightAggregator.addEvent);
  const diary = createDiaryAggregator(sessions, entries);
  const backgroundHistogram = createLevelHistogram();
  const steadySessions: ReportSession[] = [];

  for (const [index, session] of sessions.entries()) {
    const completeStep = () => request.onStep(index / sessions.length);
    for (; precedingSessions[0]?.startedAt < session.startedAt; precedingSessions.shift()) {
      findSessionEvents(precedingSessions[0], await request.loadSeries(precedingSessions[0].id), []);
      await completeStep();
    }
    const series = await request.loadSeries(session.id);
    const excludedRanges = getExcludedRanges(entries, session.startedAt, session.durationSec);
    const includedRanges = invertRanges(excludedRanges, session.durationSec);
    const sessionEvents = findSessionEvents(session, series, entries);
    await completeStep();
    limitAssessor.addSession(session, series, excludedRanges);
    await completeStep();
    calendar.addSession(session, series, includedRanges);
    addBackgroundLevels(backgroundHistogram, series, sessionEvents, excludedRanges);
    await completeStep();
    eventAggregator.addSession(session, sessionEvents);
    await completeStep();
    eventAggregator.commitEvents(sessions[index + 1]?.startedAt ?? Infinity);
    diary.addSession(session, series.lafmax, includedRanges);
    if (sessionEvents.length === 0 && excludedRanges.length === 0 && session.band !== 'quiet') {
      steadySessions.push(session);
    }
    await completeStep();
  }

  const {dailyLoudestEvents, ...eventSummary} = eventAggregator.getSummary();
  const diaryRows = diary.getRows(dailyLoudestEvents);
  const limitResults = limitAssessor.getResults();
  const totals = computeTotals(sessions);
  steadySessions.sort((first, second) => second.avgLeqDb - first.avgLeqDb);
  return {
    ...eventSummary,
    sessions,
    thresholdDb,
    limitResults,
    totals,
    /** Loudest first. Noise that lasts from Start to Stop has no background to exceed, so it is no event. */
    steadySessions,
    excludedSec: totals.durationSec - totals.overlapSec - calendar.getIncludedDuration(),
    includedLeqDb: calendar.getIncludedLeq(),
    dailyLevels: calendar.getDailyLevels(),
    hourlyLevels: calendar.hourlyLevels,
    nights: nightAggregator.finishNights(calendar.hourlyLevels, limitResults),
    backgroundDb: getPercentileLevel(backgroundHistogram, 90),
    diaryRows: [...diaryRows].sort((first, second) => first.startedAt - second.startedAt),
    /** Highest priority first. */
    clipCandidates: await planClips(request, [
      ...eventSummary.worstEvents,
      ...diaryRows.filter(row => row.maxDb !== null),
      ...steadySessions,
    ]),
  };
}

export type ReportAnalysis = Awaited<ReturnType<typeof analyseReport>>;
