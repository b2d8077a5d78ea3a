import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatDuration, formatLevelWithUnit, formatTime} from '../../Helpers/Formatting';
import {formatNightTitle, formatTimeRange, joinDetails} from '../../Helpers/SessionFormatting';
import type {Night} from '../../Stores/NightSummary/InitialState';
import {AppText} from '../../Components/AppText';
import {Banner} from '../../Components/Banner';
import {InfoCard} from '../../Components/InfoCard';
import {InfoRow} from '../../Components/InfoRow';

function EventTotals({night: {events, peak}}: {night: Night}) {
  const {t} = useTranslation();
  if (!peak) return null;
  const durationSec = events.reduce((total, event) => total + event.endSec - event.startSec, 0);
  return (
    <>
      <InfoRow
        label={t('nightSummary.loudest')}
        value={t('nightSummary.levelAtTime', {
          level: formatLevelWithUnit(peak.levelDb),
          time: formatTime(peak.instant, peak.utcOffsetMinutes),
        })}
      />
      <InfoRow label={t('nightSummary.eventDuration')} value={formatDuration(durationSec)} />
    </>
  );
}

export function NightOverview({night}: {night: Night}) {
  const {t} = useTranslation();
  const {sessions, events, excludedEvents, leqDb, backgroundDb} = night;
  const [firstSession, lastSession] = [sessions[0], sessions[sessions.length - 1]];
  const {endReason, endedAt, utcOffsetMinutes} = lastSession;
  const exceededCount = night.limitResults.filter(result => result.status === 'exceeded').length;
  return (
    <>
      <View>
        <AppText variant="small" colour="secondaryText">
          {joinDetails([formatNightTitle(firstSession, lastSession), formatTimeRange(firstSession, lastSession)])}
        </AppText>
        <AppText role="heading" variant="heading">
          {t('nightSummary.headline', {count: events.length})}
        </AppText>
        {exceededCount > 0 && (
          <AppText variant="smallBold" colour="danger">
            {t('nightSummary.exceeded', {count: exceededCount})}
          </AppText>
        )}
      </View>
      {(endReason === 'interruption' || endReason === 'recovered') && (
        <Banner
          icon="microphone-off"
          message={t(`nightSummary.endReasons.${endReason}`, {time: formatTime(endedAt, utcOffsetMinutes)})}
        />
      )}
      <InfoCard>
        <EventTotals night={night} />
        {leqDb !== null && (
          <InfoRow testID="night-avg" label={t('sessionDetail.average')} value={formatLevelWithUnit(leqDb)} />
        )}
        {backgroundDb !== null && <InfoRow label={t('indicators.la90Db')} value={formatLevelWithUnit(backgroundDb)} />}
        <InfoRow
          testID="night-duration"
          label={t('nightSummary.measured')}
          value={formatDuration(night.measuredDurationSec)}
        />
        {excludedEvents.length > 0 && (
          <AppText variant="small" colour="secondaryText">
            {t('nightSummary.excluded', {count: excludedEvents.length})}
          </AppText>
        )}
      </InfoCard>
    </>
  );
}
