import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {SPECTRUM_BAR_HEIGHT, useStyles} from './MeasureScreenStyle';
import {MIN_LEVEL_DB} from '../../../core/acoustics/bands';
import {OCTAVE_BAND_CENTRES_HZ} from '../../../core/acoustics/spectrum';
import {createLevelAxis} from '../../../core/report/chartGeometry';
import {setSpectrumVisible} from '../../Stores/Measurement/Actions';
import {selectSpectrumDb} from '../../Stores/Measurement/Selectors';
import {AppText} from '../../Components/AppText';
import {InfoCard} from '../../Components/InfoCard';

/** The filter bank runs only while this is mounted on the focused tab. */
export function LiveSpectrum() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const spectrumDb = useAppSelector(selectSpectrumDb);

  useFocusEffect(
    useCallback(() => {
      dispatch(setSpectrumVisible(true));
      return () => void dispatch(setSpectrumVisible(false));
    }, [dispatch]),
  );

  const highestDb = Math.max(MIN_LEVEL_DB, ...(spectrumDb ?? []));
  const axis = createLevelAxis(highestDb, SPECTRUM_BAR_HEIGHT);
  const label = spectrumDb
    ? t('measure.spectrum.label', {frequencyHz: OCTAVE_BAND_CENTRES_HZ[spectrumDb.indexOf(highestDb)]})
    : t('measure.spectrum.emptyLabel');
  return (
    <InfoCard>
      <View accessible role="img" aria-label={label} style={styles.spectrum}>
        {OCTAVE_BAND_CENTRES_HZ.map((frequencyHz, index) => (
          <View key={frequencyHz} style={styles.spectrumColumn}>
            {spectrumDb && (
              <AppText variant="caption" allowFontScaling={false}>
                {Math.round(spectrumDb[index])}
              </AppText>
            )}
            <View
              style={[
                styles.spectrumBar,
                {height: SPECTRUM_BAR_HEIGHT - axis.computeY(spectrumDb?.[index] ?? MIN_LEVEL_DB)},
              ]}
            />
            <AppText variant="caption" colour="secondaryText" allowFontScaling={false}>
              {frequencyHz < 1000 ? frequencyHz : t('measure.spectrum.kilohertz', {value: frequencyHz / 1000})}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="small" colour="secondaryText">
        {t('measure.spectrum.explanation')}
      </AppText>
    </InfoCard>
  );
}
