import {createThemedStyles, Sizes, Spacing} from '../../Theme';

export const useStyles = createThemedStyles(palette => ({
  item: {paddingTop: Spacing.md},
  openLink: {marginLeft: 'auto'},
  reports: {
    gap: Spacing.xs,
    paddingTop: Spacing.sm,
    borderTopWidth: Sizes.borderWidth,
    borderTopColor: palette.separator,
  },
  action: {flexGrow: 1},
}));
