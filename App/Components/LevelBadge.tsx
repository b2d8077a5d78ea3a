import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Sizes, Spacing, usePalette} from '../Theme';
import {formatLevel} from '../Helpers/Formatting';
import {classifyBand} from '../../core/acoustics/bands';
import {AppText} from './AppText';

/** A level on its band's colour. */
export function LevelBadge({levelDb}: {levelDb: number}) {
  const {t} = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.badge, {backgroundColor: palette.bands[classifyBand(levelDb)]}]}>
      <AppText variant="bold" colour="onFill">
        {formatLevel(levelDb)}
      </AppText>
      <AppText variant="caption" colour="onFill">
        {t('common.levelUnit')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    minWidth: Sizes.levelBadgeWidth,
    padding: Spacing.xs,
    borderRadius: Sizes.controlRadius,
  },
});
