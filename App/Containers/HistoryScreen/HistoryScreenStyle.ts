import {CommonStyles, createThemedStyles, getTintedFrame, Sizes, Spacing} from '../../Theme';

export const useStyles = createThemedStyles(palette => ({
  list: {flexGrow: 1, paddingHorizontal: Spacing.md, paddingBottom: Spacing.md},
  listHeader: {gap: Spacing.sm, paddingTop: Spacing.md},
  groupHeader: {paddingTop: Spacing.md},
  nightRow: {paddingLeft: Spacing.sm, borderLeftWidth: Spacing.xs, borderLeftColor: palette.brand},
  toolbarButton: {
    ...CommonStyles.touchTarget,
    flexDirection: 'row',
    flexGrow: 1,
    gap: Spacing.xs,
    paddingHorizontal: Spacing.xs,
    ...getTintedFrame(palette, Sizes.controlRadius),
  },
  activeToolbarButton: {backgroundColor: palette.brand},
}));
