import {createThemedStyles, Spacing} from '../../Theme';

export const useStyles = createThemedStyles(() => ({
  list: {flexGrow: 1, paddingHorizontal: Spacing.md, paddingVertical: Spacing.sm},
}));
