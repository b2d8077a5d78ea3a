import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles, usePalette} from '../../Theme';
import {useMapTheme} from '../../Theme/MapTheme';
import {useStyles} from './MapScreenStyle';
import {BAND_RANGES} from '../../../core/acoustics/bands';
import {BANDS} from '../../../core/contracts/enums';
import {AppText} from '../../Components/AppText';

const RANGE_KEYS = {quiet: 'below', moderate: 'between', loud: 'between', very_loud: 'above'} as const;

export function MapLegend() {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const {shading} = useMapTheme();
  const textProps = {variant: 'caption', maxFontSizeMultiplier: 1.3, style: CommonStyles.centredText} as const;
  return (
    <View role="group" aria-label={t('map.legend.label')} style={styles.legend}>
      {BANDS.map(band => (
        <View key={band} accessible style={CommonStyles.fill}>
          <View style={[styles.legendSwatch, {backgroundColor: shading[band]}]}>
            <View style={[styles.legendDot, {backgroundColor: palette.bands[band]}]} />
          </View>
          <AppText {...textProps}>{t(`bands.${band}`)}</AppText>
          <AppText {...textProps} colour="secondaryText">
            {t(`map.legend.${RANGE_KEYS[band]}`, BAND_RANGES[band])}
          </AppText>
        </View>
      ))}
    </View>
  );
}
