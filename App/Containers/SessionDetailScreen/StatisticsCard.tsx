import {useTranslation} from 'react-i18next';

import {formatDuration, formatLevelWithUnit} from '../../Helpers/Formatting';
import {PEAK_THRESHOLD_DB} from '../../../core/acoustics/statistics';
import type {Session} from '../../Models/Session';
import {Banner} from '../../Components/Banner';
import {InfoCard} from '../../Components/InfoCard';
import {InfoRow} from '../../Components/InfoRow';
import {ExplainedRow} from './ExplainedRow';

export function StatisticsCard({session}: {session: Session}) {
  const {t} = useTranslation();
  return (
    <InfoCard title={t('sessionDetail.statistics')}>
      <InfoRow testID="session-min" label={t('sessionDetail.minimum')} value={formatLevelWithUnit(session.minDb)} />
      <InfoRow testID="session-avg" label={t('sessionDetail.average')} value={formatLevelWithUnit(session.avgLeqDb)} />
      <InfoRow testID="session-max" label={t('sessionDetail.maximum')} value={formatLevelWithUnit(session.maxDb)} />
      <InfoRow
        testID="session-duration"
        label={t('sessionDetail.duration')}
        value={formatDuration(session.durationSec)}
      />
      <ExplainedRow
        testID="session-peaks"
        label={t('sessionDetail.peaks')}
        value={String(session.peakCount)}
        explanation={t('sessionDetail.peaksExplanation', {thresholdDb: PEAK_THRESHOLD_DB})}
      />
      {session.clippedSecondCount > 0 && (
        <Banner
          severity="warning"
          message={t('indicators.clipping', {duration: formatDuration(session.clippedSecondCount)})}
        />
      )}
    </InfoCard>
  );
}
