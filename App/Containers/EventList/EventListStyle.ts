import {StyleSheet} from 'react-native';

import {CommonStyles, createThemedStyles, Spacing} from '../../Theme';

export const useStyles = createThemedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.separator,
  },
  summary: {...CommonStyles.row, flex: 1, paddingVertical: Spacing.sm},
  excludedTitle: {color: palette.secondaryText, textDecorationLine: 'line-through'},
}));
