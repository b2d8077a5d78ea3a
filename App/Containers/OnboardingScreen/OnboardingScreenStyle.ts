import {CommonStyles, createThemedStyles, Sizes, Spacing} from '../../Theme';

const BADGE_DIAMETER = Sizes.largeIcon + 2 * Spacing.md;

export const useStyles = createThemedStyles(palette => ({
  // Takes only the height that the text leaves free.
  illustration: {...CommonStyles.row, flexGrow: 1, justifyContent: 'center', maxHeight: 2.25 * BADGE_DIAMETER},
  badge: {
    ...CommonStyles.centred,
    width: BADGE_DIAMETER,
    height: BADGE_DIAMETER,
    borderRadius: BADGE_DIAMETER / 2,
    backgroundColor: palette.brand,
  },
  waveform: {flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly'},
  bar: {width: Spacing.xs, borderRadius: Spacing.xs / 2, backgroundColor: palette.brand},
}));
