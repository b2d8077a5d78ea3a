import {createThemedStyles, Sizes, Spacing} from '../../Theme';

export const useComposeStyles = createThemedStyles(() => ({
  categoryField: {gap: Spacing.xs},
  bodyInput: {minHeight: 4 * Sizes.controlHeight},
}));
