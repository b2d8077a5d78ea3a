import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {usePalette} from '../../Theme';
import {useStyles} from './SessionDetailScreenStyle';
import {formatDuration, formatLevel, formatLevelWithUnit} from '../../Helpers/Formatting';
import {formatDay, formatTimeRange, joinDetails} from '../../Helpers/SessionFormatting';
import type {Session} from '../../Models/Session';
import {AppText} from '../../Components/AppText';
import {Banner} from '../../Components/Banner';

export function SessionHeadline({session}: {session: Session}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const bandStyle = {color: usePalette().bands[session.band]};
  const {endReason} = session;
  return (
    <>
      <View>
        <AppText colour="secondaryText">
          {joinDetails([formatDay(session.startedAt, session.utcOffsetMinutes), formatTimeRange(session)])}
        </AppText>
        <View style={styles.headline}>
          <AppText testID="session-level" variant="figure" style={bandStyle}>
            {formatLevelWithUnit(session.avgLeqDb)}
          </AppText>
          <AppText testID="session-band" variant="heading" style={bandStyle}>
            {t(`bands.${session.band}`)}
          </AppText>
        </View>
        <AppText variant="small" colour="secondaryText">
          {t('sessionDetail.averageOver', {
            duration: formatDuration(session.durationSec),
            maxLevel: formatLevel(session.maxDb),
          })}
        </AppText>
      </View>
      {(endReason === 'interruption' || endReason === 'recovered' || endReason === 'max_duration') && (
        <Banner message={t(`sessionDetail.endReasons.${endReason}`)} />
      )}
    </>
  );
}
