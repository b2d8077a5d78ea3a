import {StyleSheet} from 'react-native';

import {createThemedStyles, Spacing} from '../../Theme';

export const DAILY_CHART_HEIGHT = 190;
export const MIN_DAY_COLUMN_WIDTH = 34;
export const MAX_CELL_FONT_SCALE = 1.4;

export const useStyles = createThemedStyles(palette => ({
  tableRow: {
    paddingVertical: Spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.separator,
  },
  cells: {flexDirection: 'row'},
  levelCell: {width: '17%', textAlign: 'right', fontVariant: ['tabular-nums']},
  chart: {height: DAILY_CHART_HEIGHT},
  progress: {flexGrow: 1, justifyContent: 'center', gap: Spacing.md},
}));
