import {createThemedStyles, Spacing} from '../../Theme';

export const useStyles = createThemedStyles(() => ({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: Spacing.md,
  },
}));
