import {createThemedStyles, Sizes, Spacing} from '../../Theme';

/** Of the window's height, so that the statistics below the graph stay in view on a short phone. */
export const LIVE_GRAPH_HEIGHT_RATIO = 0.19;
export const SPECTRUM_BAR_HEIGHT = 96;

export const useStyles = createThemedStyles(palette => ({
  statistics: {flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs},
  statistic: {flexGrow: 1, alignItems: 'center'},
  statisticValue: {fontVariant: ['tabular-nums']},
  spectrum: {flexDirection: 'row', alignItems: 'flex-end', gap: Spacing.xs, height: SPECTRUM_BAR_HEIGHT + Spacing.xl},
  spectrumColumn: {flex: 1, alignItems: 'center'},
  spectrumBar: {
    alignSelf: 'stretch',
    minHeight: Sizes.chartLineWidth,
    borderRadius: Sizes.chartLineWidth,
    backgroundColor: palette.link,
  },
}));
