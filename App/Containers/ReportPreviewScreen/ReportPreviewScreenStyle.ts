import {StyleSheet} from 'react-native';

import {createThemedStyles, Spacing} from '../../Theme';

export const DAILY_CHART_HEIGHT = 190;
export const MIN_DAY_COLUMN_WIDTH = 34;

export const usePreviewStyles = createThemedStyles(palette => ({
  tableRow: {
    paddingVertical: Spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.separator,
  },
  levelCell: {minWidth: 38, textAlign: 'right', fontVariant: ['tabular-nums']},
  chart: {height: DAILY_CHART_HEIGHT},
  progress: {flexGrow: 1, justifyContent: 'center', gap: Spacing.md},
}));
