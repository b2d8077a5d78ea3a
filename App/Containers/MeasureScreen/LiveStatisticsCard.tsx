import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAppSelector} from '../../Stores/Hooks';
import {useStyles} from './MeasureScreenStyle';
import {formatElapsedTime, formatLevel} from '../../Helpers/Formatting';
import {selectReading} from '../../Stores/Measurement/Selectors';
import {AppText} from '../../Components/AppText';
import {InfoCard} from '../../Components/InfoCard';

const STATISTIC_NAMES = ['minDb', 'avgLeqDb', 'maxDb', 'elapsedSec'] as const;

/** Subscribes to one value, so that it renders only when that value changes. */
function LiveStatistic({name}: {name: (typeof STATISTIC_NAMES)[number]}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const value = useAppSelector(state => selectReading(state)?.[name] ?? null);
  const levelText = value === null ? t('measure.noLevel') : formatLevel(value);
  return (
    <View accessible style={styles.statistic}>
      <AppText variant="small" colour="secondaryText">
        {t(`measure.statistics.${name}`)}
      </AppText>
      <AppText testID={`live-${name}`} variant="heading" style={styles.statisticValue}>
        {name === 'elapsedSec' ? formatElapsedTime(value ?? 0) : levelText}
      </AppText>
    </View>
  );
}

export function LiveStatisticsCard() {
  const styles = useStyles();
  return (
    <InfoCard>
      <View style={styles.statistics}>
        {STATISTIC_NAMES.map(name => (
          <LiveStatistic key={name} name={name} />
        ))}
      </View>
    </InfoCard>
  );
}
