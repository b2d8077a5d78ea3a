import {StyleSheet} from 'react-native';

import {CommonStyles, createThemedStyles, Sizes, Spacing, Typography} from '../../Theme';

export const useCommunityStyles = createThemedStyles(palette => ({
  searchField: {
    ...CommonStyles.row,
    paddingLeft: Spacing.sm,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    borderRadius: Sizes.controlRadius,
  },
  searchInput: {
    flex: 1,
    minWidth: 0,
    minHeight: Sizes.controlHeight,
    fontFamily: Typography.body.fontFamily,
    fontSize: Typography.body.fontSize,
    color: palette.text,
  },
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
