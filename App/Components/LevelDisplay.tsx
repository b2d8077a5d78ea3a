import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Spacing, usePalette} from '../Theme';
import {formatLevel} from '../Helpers/Formatting';
import {classifyBand} from '../../core/acoustics/bands';
import {AppText} from './AppText';

interface LevelDisplayProps {
  levelDb: number | null;
  /** Replaces the band label while `levelDb` is null. */
  placeholder: string;
}

/** Not a live region: a screen reader reads the level when focused, not ten times a second. */
export function LevelDisplay({levelDb, placeholder}: LevelDisplayProps) {
  const {t} = useTranslation();
  const palette = usePalette();
  const band = levelDb === null ? null : classifyBand(levelDb);
  const colourStyle = {color: band ? palette.bands[band] : palette.secondaryText};
  return (
    <View accessible style={styles.display}>
      <View style={styles.levelRow}>
        <AppText testID="live-level" variant="level" allowFontScaling={false} style={colourStyle}>
          {levelDb === null ? t('measure.noLevel') : formatLevel(levelDb)}
        </AppText>
        <AppText variant="heading" colour="secondaryText" allowFontScaling={false}>
          {t('common.levelUnit')}
        </AppText>
      </View>
      <AppText testID="live-band" variant={band ? 'heading' : 'body'} style={[styles.label, colourStyle]}>
        {band ? t(`bands.${band}`) : placeholder}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  display: {alignItems: 'center'},
  levelRow: {flexDirection: 'row', alignItems: 'baseline', gap: Spacing.sm},
  label: {minHeight: Spacing.lg + Spacing.xs, textAlign: 'center'},
});
