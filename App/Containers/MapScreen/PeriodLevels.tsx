import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles, usePalette} from '../../Theme';
import {useStyles} from './MapScreenStyle';
import {classifyBand} from '../../../core/acoustics/bands';
import type {MapCellDetail} from '../../../core/contracts/map';
import {PERIODS} from '../../../core/geo/periods';
import {formatLevelWithUnit} from '../../Helpers/Formatting';
import {AppText} from '../../Components/AppText';

export function PeriodLevels({periods}: Pick<MapCellDetail, 'periods'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.periods}>
      {PERIODS.map(period => {
        const levelDb = periods[period];
        return (
          <View key={period} accessible style={styles.period}>
            <AppText variant="caption" colour="secondaryText" style={CommonStyles.centredText}>
              {t(`map.periodsWithHours.${period}`)}
            </AppText>
            {levelDb === null ? (
              <AppText variant="small" colour="secondaryText" style={CommonStyles.centredText}>
                {t('map.noReadings')}
              </AppText>
            ) : (
              <AppText
                variant="smallBold"
                style={[CommonStyles.centredText, {color: palette.bands[classifyBand(levelDb)]}]}
              >
                {formatLevelWithUnit(levelDb)}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}
