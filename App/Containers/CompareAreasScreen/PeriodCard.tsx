import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles, usePalette} from '../../Theme';
import {useStyles} from './CompareAreasScreenStyle';
import {classifyBand, MIN_LEVEL_DB} from '../../../core/acoustics/bands';
import {roundLevel} from '../../../core/acoustics/statistics';
import type {AreaLevel} from '../../../core/geo/areaLevel';
import {formatLevel, formatLevelWithUnit} from '../../Helpers/Formatting';
import {i18n} from '../../Localization';
import {AREA_NAMES, type AreaName} from '../../Stores/MapCache/InitialState';
import type {PeriodComparison} from '../../Stores/NoiseMap/InitialState';
import {AppText} from '../../Components/AppText';
import {InfoCard} from '../../Components/InfoCard';

const MIN_AUDIBLE_DIFFERENCE_DB = 3;
const FULL_BAR_DB = 90;

function describeDifference({A, B}: PeriodComparison): string {
  if (!A || !B) return i18n.t('compareAreas.notComparable');
  const differenceDb = roundLevel(Math.abs(A.avgDb - B.avgDb));
  if (differenceDb < MIN_AUDIBLE_DIFFERENCE_DB) return i18n.t('compareAreas.similar');
  return i18n.t('compareAreas.quieter', {
    areaName: A.avgDb < B.avgDb ? 'A' : 'B',
    difference: formatLevel(differenceDb),
  });
}

function AreaColumn({areaName, level}: {areaName: AreaName; level: AreaLevel | null}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const band = level && classifyBand(level.avgDb);
  const colour = band ? palette.bands[band] : palette.secondaryText;
  const value = level ? formatLevelWithUnit(level.avgDb) : t('map.noReadings');
  const caption = level && band ? t('compareAreas.caption', {band: t(`bands.${band}`), count: level.cellCount}) : '';
  const barFraction = level ? Math.min(1, (level.avgDb - MIN_LEVEL_DB) / (FULL_BAR_DB - MIN_LEVEL_DB)) : 0;
  const label = [t('compareAreas.area', {areaName}), value, caption].filter(Boolean).join(', ');
  return (
    <View accessible role="group" aria-label={label} style={CommonStyles.fill}>
      <AppText variant={level ? 'bold' : 'body'} style={{color: colour}}>
        {value}
      </AppText>
      {level && (
        <>
          <View style={styles.track}>
            <View style={[styles.bar, {width: `${barFraction * 100}%`, backgroundColor: colour}]} />
          </View>
          <AppText variant="caption" colour="secondaryText">
            {caption}
          </AppText>
        </>
      )}
    </View>
  );
}

export function PeriodCard({comparison}: {comparison: PeriodComparison}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <InfoCard title={t(`map.periodsWithHours.${comparison.period}`)}>
      <View style={styles.columns}>
        {AREA_NAMES.map(areaName => (
          <AreaColumn key={areaName} areaName={areaName} level={comparison[areaName]} />
        ))}
      </View>
      <AppText variant="small">{describeDifference(comparison)}</AppText>
    </InfoCard>
  );
}
