import {createThemedStyles, Sizes, Spacing} from '../../Theme';

export const useStyles = createThemedStyles(palette => ({
  columns: {flexDirection: 'row', gap: Spacing.md},
  pinButton: {
    flex: 1,
    alignItems: 'center',
    padding: Spacing.sm,
    borderWidth: Sizes.borderWidth,
    borderColor: palette.link,
    borderRadius: Sizes.cardRadius,
  },
  emptyPinButton: {borderStyle: 'dashed'},
  track: {height: Spacing.sm, marginVertical: Spacing.xs, borderRadius: Spacing.xs, backgroundColor: palette.separator},
  bar: {height: '100%', minWidth: Spacing.sm, borderRadius: Spacing.xs},
}));
