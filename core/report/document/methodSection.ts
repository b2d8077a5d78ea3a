import {formatIsoTime} from '../../export/isoTime';
import type {ReportSession} from '../reportTypes';
import type {DocumentContext, DocumentText} from './documentContext';
import {html} from './markup';

const SIGNATURE_HEIGHT = 66;

/** One line for each combination of phone and calibration. */
export function describeCalibrations(sessions: readonly ReportSession[], {t, formatOffset}: DocumentText): string[] {
  const sessionsByCalibration = new Map(
    sessions.map(session => [`${session.deviceModel}:${session.calibrationMethod}:${session.offsetDb}`, session]),
  );
  return Array.from(sessionsByCalibration.values(), ({deviceModel, calibrationMethod, offsetDb}) =>
    t('report.calibration', {
      deviceModel,
      method: t(`calibrationMethods.${calibrationMethod}`),
      offset: formatOffset(offsetDb),
    }),
  );
}

export function addMethod({layout, text, analysis}: DocumentContext) {
  const {t} = text;
  const {sessions, totals, thresholdDb, excludedEventCount, excludedSec, limitResults} = analysis;
  const utcOffsets = Array.from(
    new Set(sessions.map(session => session.utcOffsetMinutes)),
    minutes => `UTC${formatIsoTime(0, minutes).slice(-6)}`,
  );
  layout.addHeading(t('report.document.method.title'));
  layout.addParagraph([t('report.document.method.instrument'), ...describeCalibrations(sessions, text)].join('\n'));
  layout.addParagraph(t('report.document.method.levels', {utcOffsets: utcOffsets.join(', ')}));
  if (totals.clippedSecondCount > 0) {
    layout.addParagraph(
      t('report.document.method.clipping', {duration: text.formatDuration(totals.clippedSecondCount)}),
    );
  }
  const exclusions = t(`report.document.method.${excludedSec > 0 ? 'exclusions' : 'noExclusions'}`, {
    count: excludedEventCount,
    duration: text.formatDuration(excludedSec),
  });
  layout.addParagraph(`${t('report.document.method.events', {thresholdDb})} ${exclusions}`);
  if (limitResults.length === 0) return;
  const sources = Array.from(new Set(limitResults.map(result => result.profileId)), id => {
    const [name, source, scope] = ['name', 'source', 'scope'].map(field => t(`limits.profiles.${id}.${field}`));
    return t('report.document.method.profile', {name, source, scope});
  });
  layout.addParagraph([t('report.document.method.limits'), ...sources].join('\n'));
}

export function addDeclaration({layout, text: {t}}: DocumentContext) {
  layout.addHeading(t('report.document.declaration.title'), t('report.document.declaration.statement'));
  const fields = ['name', 'signature', 'date'].map(
    field => html`<div>${t(`report.document.declaration.${field}`)}</div>`,
  );
  layout.addBlock({markup: html`<div class="signature">${fields}</div>`, height: SIGNATURE_HEIGHT});
}
