import {TIME_WITH_SECONDS_PATTERN, WEEKDAY_DATE_PATTERN} from '../../datePatterns';
import {findClipNumbers} from '../clipCandidates';
import type {DiaryRow} from '../reportTypes';
import {createColumn, NO_VALUE, type DocumentContext} from './documentContext';
import {addFindings} from './findingsSection';
import {html} from './markup';
import {TITLE_HEIGHT} from './stylesheet';
import {startTable} from './table';

const PARTY_FIELDS = ['recipient', 'complainantName', 'unitLabel', 'contact', 'noiseSource'] as const;

/** The worst events and the diary have the same columns. */
export function startIncidentTable({layout, text, clips}: DocumentContext) {
  const {t, formatInstant} = text;
  const addRow = startTable(layout, [
    createColumn(text, 'date', 112),
    createColumn(text, 'time', 58),
    createColumn(text, 'duration', 92),
    createColumn(text, 'max', 52, true),
    createColumn(text, 'type', 82),
    createColumn(text, 'room', 90),
    createColumn(text, 'effect'),
    ...(clips.length > 0 ? [createColumn(text, 'clip', 48, true)] : []),
  ]);
  return function addIncident(incident: Omit<DiaryRow, 'note' | 'createdAt'>, note?: string) {
    const {startedAt, endedAt, utcOffsetMinutes, maxDb, noiseType, room, effect} = incident;
    const cells = [
      formatInstant(startedAt, WEEKDAY_DATE_PATTERN, utcOffsetMinutes),
      formatInstant(startedAt, maxDb === null ? 'HH:mm' : TIME_WITH_SECONDS_PATTERN, utcOffsetMinutes),
      text.formatDuration((endedAt - startedAt) / 1000),
      maxDb === null ? NO_VALUE : text.formatLevel(maxDb),
      noiseType ? t(`noiseTypes.${noiseType}`) : NO_VALUE,
      room ? t(`rooms.${room}`) : NO_VALUE,
      effect ? t(`effects.${effect}`) : NO_VALUE,
    ];
    if (clips.length > 0) cells.push(findClipNumbers(clips, incident).join(', ') || NO_VALUE);
    addRow(cells, {note});
  };
}

function addTitle({layout, text: {t}, period, details}: DocumentContext) {
  layout.addBlock({
    markup: html`<header><h1>${t('report.document.title')}</h1>${period}</header>`,
    height: TITLE_HEIGHT,
  });
  const addRow = startTable(layout, [{width: 112}, {}]);
  for (const field of PARTY_FIELDS) if (details[field]) addRow([t(`report.document.parties.${field}`), details[field]]);
}

function addWorstEvents(context: DocumentContext) {
  const {layout, text, analysis} = context;
  layout.addHeading(text.t('report.worstEvents'));
  if (analysis.worstEvents.length === 0) {
    const key = analysis.excludedSec > 0 ? 'report.noOtherEvents' : 'report.noEvents';
    layout.addParagraph(text.t(key, {thresholdDb: analysis.thresholdDb}));
  }
  const addIncident = startIncidentTable(context);
  for (const event of analysis.worstEvents) addIncident(event);
}

function addLimitResults({layout, text, analysis: {limitResults}}: DocumentContext) {
  if (limitResults.length === 0) return;
  const {t} = text;
  layout.addHeading(t('report.document.limits'));
  const addRow = startTable(layout, [
    createColumn(text, 'metric'),
    createColumn(text, 'period', 122),
    createColumn(text, 'limit', 58, true),
    createColumn(text, 'highest', 74, true),
    createColumn(text, 'result', 190),
  ]);
  for (const [index, result] of limitResults.entries()) {
    const {profileId, metricName, period, limitDb, highestDb, status} = result;
    const isFirstOfProfile = limitResults[index - 1]?.profileId !== profileId;
    addRow(
      [
        t(`limits.metrics.${metricName}`),
        text.describeLimitPeriod(period),
        limitDb,
        highestDb === null ? NO_VALUE : text.formatLevel(highestDb),
        text.describeLimitStatus(result),
      ],
      {className: status, groupTitle: isFirstOfProfile ? t(`limits.profiles.${profileId}.name`) : undefined},
    );
  }
}

/** What an officer needs comes first, so that only a long description can run onto the second page. */
export function addSummary(context: DocumentContext) {
  const {layout, text, details} = context;
  addTitle(context);
  addFindings(context);
  addWorstEvents(context);
  addLimitResults(context);
  if (details.description) {
    layout.addHeading(text.t('report.document.description'));
    layout.addParagraph(details.description);
  }
  layout.endFirstPage();
}
