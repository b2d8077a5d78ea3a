import {createThemedStyles, Sizes, Spacing} from '../../Theme';

export const useStyles = createThemedStyles(() => ({
  categoryField: {gap: Spacing.xs},
  bodyInput: {minHeight: 4 * Sizes.controlHeight},
}));
