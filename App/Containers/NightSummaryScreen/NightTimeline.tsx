import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDuration} from '../../Helpers/Formatting';
import {formatTimeRange} from '../../Helpers/SessionFormatting';
import type {MeasuredPeriod} from '../../../core/acoustics/nightSummary';
import {Banner} from '../../Components/Banner';
import {LevelTimeline} from '../../Components/LevelTimeline';

function GapBanner({previous, next}: {previous: MeasuredPeriod; next: MeasuredPeriod}) {
  const {t} = useTranslation();
  const durationSec = Math.ceil((next.startedAt - previous.endedAt) / 1000);
  if (durationSec <= 0) return null;
  const timeRange = formatTimeRange({...previous, startedAt: previous.endedAt}, {...next, endedAt: next.startedAt});
  return (
    <Banner icon="microphone-off" message={t('nightSummary.gap', {timeRange, duration: formatDuration(durationSec)})} />
  );
}

/** One graph per measured period, so that a gap is never drawn as quiet. */
export function NightTimeline({periods}: {periods: MeasuredPeriod[]}) {
  return periods.map((period, index) => (
    <Fragment key={period.startedAt}>
      {index > 0 && <GapBanner previous={periods[index - 1]} next={period} />}
      <LevelTimeline {...period} />
    </Fragment>
  ));
}
