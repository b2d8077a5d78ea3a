import {DATE_TIME_PATTERN} from '../../datePatterns';
import {NO_VALUE, type DocumentContext} from './documentContext';
import {html} from './markup';
import {FIGURES_HEIGHT} from './stylesheet';

function getFigures({text, analysis}: DocumentContext) {
  const {nights, dailyLevels, events, worstEvents, backgroundDb, includedLeqDb} = analysis;
  const formatLevel = (levelDb: number | null = null) => (levelDb === null ? NO_VALUE : text.formatLevel(levelDb));
  return {
    // In a daytime report, "0 nights disturbed" would read as a finding.
    ...(nights.length > 0
      ? {nightCount: nights.length, disturbedNightCount: nights.filter(night => night.isDisturbed).length}
      : {dayCount: dailyLevels.length, averageDb: formatLevel(includedLeqDb)}),
    eventCount: events.length,
    loudestEventDb: formatLevel(worstEvents[0]?.maxDb),
    backgroundDb: formatLevel(backgroundDb),
  };
}

function describeMeasurement({text: {t, formatDuration, formatLevel}, analysis}: DocumentContext) {
  const {sessions, totals, excludedSec, includedLeqDb} = analysis;
  const uncalibratedCount = sessions.filter(session => session.calibrationMethod === 'none').length;
  const calibration = uncalibratedCount === 0 ? 'all' : uncalibratedCount === sessions.length ? 'none' : 'some';
  const duration = formatDuration(totals.durationSec - totals.overlapSec);
  return [
    t(`report.document.findings.measured.${calibration}`, {duration, uncalibratedCount, sessionCount: sessions.length}),
    excludedSec > 0 && t('report.document.findings.excluded', {duration: formatDuration(excludedSec)}),
    includedLeqDb !== null && t('report.document.findings.average', {level: formatLevel(includedLeqDb)}),
  ];
}

function describeEvents({text: {t}, analysis: {events, worstEvents, backgroundDb, thresholdDb}}: DocumentContext) {
  if (events.length === 0) return null;
  // The report's background spans all sessions, so it can be higher than the one that an event exceeded.
  const excessDb = Math.round(worstEvents[0].maxDb - (backgroundDb ?? Infinity));
  const key = excessDb >= thresholdDb ? 'eventsAboveBackground' : 'events';
  return t(`report.document.findings.${key}`, {count: events.length, excessDb});
}

function describeSteadyNoise({text, analysis: {steadySessions}}: DocumentContext) {
  if (steadySessions.length === 0) return null;
  const [{avgLeqDb, durationSec, startedAt, utcOffsetMinutes}] = steadySessions;
  return text.t('report.document.findings.steady', {
    count: steadySessions.length,
    level: text.formatLevel(avgLeqDb),
    duration: text.formatDuration(durationSec),
    start: text.formatInstant(startedAt, DATE_TIME_PATTERN, utcOffsetMinutes),
  });
}

export function addFindings(context: DocumentContext) {
  const {layout, text, analysis} = context;
  const boxes = Object.entries(getFigures(context)).map(
    ([name, value]) => html`<div><b>${value}</b>${text.t(`report.figures.${name}`)}</div>`,
  );
  layout.addBlock({markup: html`<div class="figures">${boxes}</div>`, height: FIGURES_HEIGHT});

  const exceededCount = analysis.limitResults.filter(result => result.status === 'exceeded').length;
  const sentences = [
    ...describeMeasurement(context),
    describeEvents(context),
    describeSteadyNoise(context),
    exceededCount > 0 && text.t('report.document.findings.limits', {count: exceededCount}),
  ];
  layout.addParagraph(sentences.filter(Boolean).join(' '));
}
