import type {LevelStatistics} from '../../acoustics/statistics';
import {DATE_TIME_PATTERN, TIME_WITH_SECONDS_PATTERN, WEEKDAY_DATE_PATTERN} from '../../datePatterns';
import {getClipFileName} from '../clipCandidates';
import {renderDailyChart, splitIntoCharts} from '../dailyChart';
import {DISTURBANCE_LEVEL_DB} from '../nightStatistics';
import {createColumn, NO_VALUE, type DocumentContext} from './documentContext';
import {html} from './markup';
import {CONTENT_WIDTH, FONT_FAMILY} from './stylesheet';
import {startIncidentTable} from './summarySections';
import {startTable} from './table';

const DAILY_CHART_HEIGHT = 190;
const MAX_DAYS_PER_CHART = 24;

export async function addNightTable({layout, text, analysis: {nights}, onStep}: DocumentContext) {
  if (nights.length === 0) return;
  const {t, formatDuration} = text;
  layout.addHeading(
    t('report.document.nights.title'),
    t('report.document.nights.introduction', {levelDb: DISTURBANCE_LEVEL_DB}),
  );
  const addRow = startTable(layout, [
    createColumn(text, 'night', 124),
    createColumn(text, 'measured', 104),
    createColumn(text, 'events', 56, true),
    createColumn(text, 'eventDuration', 120, true),
    createColumn(text, 'max', 72, true),
    createColumn(text, 'exceededLimits', 116, true),
    createColumn(text, 'disturbed', undefined, true),
  ]);
  for (const night of nights) {
    addRow([
      text.formatDay(night.dayNumber, WEEKDAY_DATE_PATTERN),
      formatDuration(night.measuredSec),
      night.eventCount,
      night.eventCount > 0 ? formatDuration(night.eventDurationSec) : NO_VALUE,
      text.formatLevel(night.maxDb),
      night.exceededLimitCount || NO_VALUE,
      t(night.isDisturbed ? 'report.yes' : 'report.no'),
    ]);
    await onStep();
  }
}

export async function addDiary(context: DocumentContext) {
  const {layout, text, analysis} = context;
  if (analysis.diaryRows.length === 0) return;
  layout.addHeading(text.t('report.document.diary.title'), text.t('report.document.diary.introduction'));
  const addIncident = startIncidentTable(context);
  for (const row of analysis.diaryRows) {
    const isUnmeasured = row.maxDb === null;
    const writtenAt = isUnmeasured
      ? text.formatInstant(row.createdAt ?? 0, DATE_TIME_PATTERN, row.utcOffsetMinutes)
      : '';
    addIncident(
      row,
      isUnmeasured ? `${text.t('report.document.diary.unmeasured', {writtenAt})} ${row.note}` : row.note,
    );
    await context.onStep();
  }
}

export async function addSessionTable({layout, text, analysis: {sessions, totals}, onStep}: DocumentContext) {
  const {t, formatInstant, formatLevel} = text;
  const formatStatistics = ({durationSec, avgLeqDb, maxDb, minDb, band}: LevelStatistics) => [
    text.formatDuration(durationSec),
    ...[avgLeqDb, maxDb, minDb].map(formatLevel),
    t(`bands.${band}`),
  ];
  layout.addHeading(t('report.measurements'), t('report.document.sessions.introduction'));
  const addRow = startTable(layout, [
    createColumn(text, 'date', 112),
    createColumn(text, 'time', 58),
    createColumn(text, 'duration', 106),
    createColumn(text, 'average', 56, true),
    createColumn(text, 'max', 56, true),
    createColumn(text, 'min', 56, true),
    createColumn(text, 'band'),
    createColumn(text, 'peaks', 48, true),
    createColumn(text, 'offset', 64, true),
    createColumn(text, 'audio', 46, true),
  ]);
  for (const session of sessions) {
    const {startedAt, utcOffsetMinutes, peakCount, offsetDb, recordingId, note} = session;
    const start = [WEEKDAY_DATE_PATTERN, TIME_WITH_SECONDS_PATTERN].map(pattern =>
      formatInstant(startedAt, pattern, utcOffsetMinutes),
    );
    addRow(
      [
        ...start,
        ...formatStatistics(session),
        peakCount,
        text.formatOffset(offsetDb),
        t(recordingId ? 'report.yes' : 'report.no'),
      ],
      {note},
    );
    await onStep();
  }
  const totalLabel = t('report.document.sessions.total', {sessionCount: totals.sessionCount});
  addRow([totalLabel, '', ...formatStatistics(totals), totals.peakCount, '', totals.recordingCount], {
    className: 'total',
    note: totals.overlapSec > 0 ? t('report.overlap', {duration: text.formatDuration(totals.overlapSec)}) : undefined,
  });
}

export function addDailyCharts({layout, text: {t, formatDay}, analysis, colours}: DocumentContext) {
  const style = {
    width: CONTENT_WIDTH,
    height: DAILY_CHART_HEIGHT,
    fontFamily: FONT_FAMILY,
    fontSize: 10,
    colours,
    formatDay,
  };
  layout.addHeading(t('report.dailyChart.title'), t('report.dailyChart.explanation'));
  for (const days of splitIntoCharts(analysis.dailyLevels, MAX_DAYS_PER_CHART)) {
    const markup = html`<div style="height:${DAILY_CHART_HEIGHT}px">${renderDailyChart(days, style)}</div>`;
    layout.addBlock({markup, height: DAILY_CHART_HEIGHT});
  }
}

export function addClipTable({layout, text, clips}: DocumentContext) {
  if (clips.length === 0) return;
  layout.addHeading(text.t('report.document.clips.title'), text.t('report.document.clips.introduction'));
  const addRow = startTable(layout, [
    createColumn(text, 'clip', 44),
    createColumn(text, 'file'),
    createColumn(text, 'date', 120),
    createColumn(text, 'time', 70),
    createColumn(text, 'duration', 80),
    createColumn(text, 'max', 60, true),
    createColumn(text, 'gain', 100, true),
  ]);
  for (const [index, {startedAt, utcOffsetMinutes, startSec, endSec, maxDb, gainDb}] of clips.entries()) {
    const start = [WEEKDAY_DATE_PATTERN, TIME_WITH_SECONDS_PATTERN].map(pattern =>
      text.formatInstant(startedAt, pattern, utcOffsetMinutes),
    );
    addRow([
      index + 1,
      getClipFileName(index),
      ...start,
      text.formatDuration(endSec - startSec),
      text.formatLevel(maxDb),
      text.formatOffset(gainDb),
    ]);
  }
}
