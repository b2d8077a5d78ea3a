import {useTranslation} from 'react-i18next';

import {formatDateRange, formatDuration, formatLevelWithUnit} from '../../Helpers/Formatting';
import type {ReportAnalysis} from '../../../core/report/analyseReport';
import {describeCalibrations} from '../../../core/report/document/methodSection';
import {REPORT_DETAIL_NAMES, type ReportDetails} from '../../../core/report/reportDetails';
import type {DateRange} from '../../Models/Report';
import {documentText} from '../../Services/Report/DocumentText';
import {AppText} from '../../Components/AppText';
import {InfoCard} from '../../Components/InfoCard';
import {InfoRow} from '../../Components/InfoRow';
import {LimitResultsCard} from '../../Components/LimitResultsCard';
import {DailyChart} from './DailyChart';
import {SessionTable} from './SessionTable';

interface ReportOverviewProps {
  analysis: ReportAnalysis;
  range: DateRange;
  details: ReportDetails;
}

export function ReportOverview({analysis, range, details}: ReportOverviewProps) {
  const {t} = useTranslation();
  const {totals, nights, events, worstEvents, backgroundDb, sessions} = analysis;
  const filledDetailNames = REPORT_DETAIL_NAMES.filter(name => details[name].trim());
  return (
    <>
      <InfoCard title={formatDateRange(range)}>
        {nights.length > 0 && (
          <>
            <InfoRow label={t('report.figures.nightCount')} value={String(nights.length)} />
            <InfoRow
              label={t('report.figures.disturbedNightCount')}
              value={String(nights.filter(night => night.isDisturbed).length)}
            />
          </>
        )}
        <InfoRow testID="report-event-count" label={t('report.figures.eventCount')} value={String(events.length)} />
        {worstEvents.length > 0 && (
          <InfoRow label={t('report.preview.loudestEvent')} value={formatLevelWithUnit(worstEvents[0].maxDb)} />
        )}
        {backgroundDb !== null && (
          <InfoRow label={t('report.preview.background')} value={formatLevelWithUnit(backgroundDb)} />
        )}
      </InfoCard>
      <DailyChart dailyLevels={analysis.dailyLevels} />
      <LimitResultsCard results={analysis.limitResults} />
      <SessionTable sessions={sessions} />
      <InfoCard title={t('report.totals.title')}>
        <InfoRow label={t('report.measurements')} value={String(totals.sessionCount)} />
        <InfoRow
          testID="report-duration"
          label={t('report.totals.durationSec')}
          value={formatDuration(totals.durationSec)}
        />
        {(['avgLeqDb', 'maxDb', 'minDb'] as const).map(name => (
          <InfoRow
            key={name}
            testID={`report-${name}`}
            label={t(`report.totals.${name}`)}
            value={formatLevelWithUnit(totals[name])}
          />
        ))}
        <InfoRow label={t('report.columns.peaks')} value={String(totals.peakCount)} />
        {totals.overlapSec > 0 && (
          <AppText variant="small" colour="secondaryText">
            {t('report.overlap', {duration: formatDuration(totals.overlapSec)})}
          </AppText>
        )}
      </InfoCard>
      <InfoCard title={t('report.preview.calibration')}>
        <AppText variant="small">{describeCalibrations(sessions, documentText).join('\n')}</AppText>
      </InfoCard>
      {filledDetailNames.length > 0 && (
        <InfoCard title={t('report.preview.details')}>
          {filledDetailNames.map(name => (
            <AppText key={name}>
              <AppText variant="small" colour="secondaryText">
                {t(`report.fields.${name}.label`)}
              </AppText>
              {`\n${details[name].trim()}`}
            </AppText>
          ))}
        </InfoCard>
      )}
    </>
  );
}
