import {StyleSheet} from 'react-native';

import {Sizes, Spacing} from './Spacing';

export const CommonStyles = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  centred: {alignItems: 'center', justifyContent: 'center'},
  centredText: {textAlign: 'center'},
  row: {flexDirection: 'row', alignItems: 'center', gap: Spacing.sm},
  wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: Spacing.sm},
  stack: {gap: Spacing.sm},
  padded: {padding: Spacing.md, gap: Spacing.md},
  pressed: {opacity: 0.6},
  touchTarget: {
    minWidth: Sizes.touchTarget,
    minHeight: Sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
