import {StyleSheet} from 'react-native';

import {CommonStyles, createThemedStyles, getControlFrame, Sizes, Spacing, Typography} from '../../Theme';

export const useStyles = createThemedStyles(palette => ({
  searchInput: {
    minHeight: Sizes.controlHeight,
    paddingHorizontal: Sizes.touchTarget,
    ...getControlFrame(palette),
    fontFamily: Typography.body.fontFamily,
    fontSize: Typography.body.fontSize,
    color: palette.text,
  },
  searchField: {justifyContent: 'center'},
  searchIcon: {...CommonStyles.touchTarget, position: 'absolute', left: 0, pointerEvents: 'none'},
  clearButton: {position: 'absolute', right: 0},
  categoryStrip: {marginHorizontal: -Spacing.md},
  categoryStripContent: {paddingHorizontal: Spacing.md},
  postRow: {
    gap: Spacing.xs,
    paddingVertical: Spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.separator,
  },
  postFooter: {...CommonStyles.wrappingRow, marginTop: Spacing.xs},
  counters: {...CommonStyles.row, marginLeft: 'auto', gap: Spacing.md},
  counter: {...CommonStyles.row, gap: Spacing.xs},
}));
