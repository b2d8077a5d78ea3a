import {StyleSheet} from 'react-native';

import {CommonStyles, createThemedStyles, getTintedFrame, Sizes, Spacing} from '../../Theme';
import {MapSizes} from '../../Theme/MapTheme';

const ABSOLUTE_FILL = {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0} as const;

export const useStyles = createThemedStyles(palette => ({
  map: {flex: 1, overflow: 'hidden'},
  overlay: {...ABSOLUTE_FILL, pointerEvents: 'box-none'},
  filters: {flexDirection: 'row', padding: Spacing.sm, paddingRight: Spacing.xs},
  notice: {margin: Spacing.sm},
  middle: {flex: 1, flexDirection: 'row', alignItems: 'flex-end', pointerEvents: 'box-none'},

  controls: {gap: Spacing.sm, margin: Spacing.sm},
  controlGroup: {borderRadius: Sizes.controlRadius, backgroundColor: palette.surface},
  spinner: {position: 'absolute', top: Spacing.sm, right: Spacing.sm, ...CommonStyles.touchTarget},

  attribution: {flex: 1, alignItems: 'flex-start', padding: Spacing.xs, pointerEvents: 'box-none'},
  attributionLinks: {flexDirection: 'row', flexWrap: 'wrap'},
  attributionLink: {minHeight: Sizes.touchTarget, justifyContent: 'flex-end'},
  attributionText: {paddingHorizontal: Spacing.xs / 2, backgroundColor: palette.surface},
  // Overlaps the empty upper part of the links' touch targets.
  logo: {marginBottom: -Spacing.lg, pointerEvents: 'none'},

  panel: {
    maxHeight: '70%',
    borderTopLeftRadius: Sizes.cardRadius,
    borderTopRightRadius: Sizes.cardRadius,
    backgroundColor: palette.surface,
  },
  panelContent: {gap: Spacing.sm, padding: Spacing.md, paddingBottom: Spacing.sm},
  periods: {
    flexDirection: 'row',
    paddingVertical: Spacing.sm,
    ...getTintedFrame(palette, Sizes.cardRadius),
  },
  period: {flex: 1, alignItems: 'center'},

  legend: {
    flexDirection: 'row',
    gap: Spacing.xs / 2,
    paddingHorizontal: Spacing.sm,
    paddingTop: Spacing.sm,
    paddingBottom: Spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.separator,
    backgroundColor: palette.background,
  },
  legendSwatch: {...CommonStyles.centred, height: Spacing.sm, marginBottom: Spacing.xs, borderRadius: Spacing.xs},
  legendDot: {width: MapSizes.legendDot, height: MapSizes.legendDot, borderRadius: MapSizes.legendDot / 2},

  pickerTarget: {...ABSOLUTE_FILL, ...CommonStyles.centred, pointerEvents: 'none'},
  pickerCircle: {position: 'absolute', borderWidth: MapSizes.shapeStroke, borderColor: palette.link},

  plainMap: ABSOLUTE_FILL,
  plainDrawing: {...ABSOLUTE_FILL, pointerEvents: 'none'},
  plainMarker: {position: 'absolute', margin: -Sizes.touchTarget / 2},
}));
