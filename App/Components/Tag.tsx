import {View} from 'react-native';

import {createThemedStyles, getTintedFrame, Sizes, Spacing} from '../Theme';
import {AppText} from './AppText';

export function Tag({label, isWarning}: {label: string; isWarning?: boolean}) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, isWarning && styles.warningTag]}>
      <AppText variant="smallBold" colour={isWarning ? 'warning' : 'link'}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  tag: {
    paddingHorizontal: Spacing.sm,
    ...getTintedFrame(palette, Sizes.controlRadius),
  },
  warningTag: {borderColor: palette.warning, backgroundColor: palette.warningTint},
}));
