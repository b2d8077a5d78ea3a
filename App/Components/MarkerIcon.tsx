import {View} from 'react-native';

import {CommonStyles, createThemedStyles, Sizes, Spacing, usePalette} from '../Theme';
import {MapSizes} from '../Theme/MapTheme';
import {classifyBand} from '../../core/acoustics/bands';
import type {MarkerAppearance} from '../Services/MapViewProps';
import {AppText} from './AppText';

/** A cell is square and a cluster round. scripts/drawMapMarkers.ts draws the same icons for Android. */
export function MarkerIcon({appearance}: {appearance: MarkerAppearance}) {
  const styles = useStyles();
  const palette = usePalette();
  if (appearance.kind === 'user') {
    return (
      <View style={CommonStyles.touchTarget}>
        <View style={[styles.halo, styles.pin]} />
        <View style={[styles.body, styles.pin, styles.userDot]} />
      </View>
    );
  }
  const fill =
    appearance.kind === 'pin'
      ? styles.pin
      : {backgroundColor: appearance.isStale ? palette.secondaryText : palette.bands[classifyBand(appearance.levelDb)]};
  return (
    <View style={CommonStyles.touchTarget}>
      {appearance.kind === 'cluster' && <View style={[styles.halo, fill]} />}
      <View style={[styles.body, appearance.kind === 'cell' && styles.cell, fill]}>
        <AppText variant="smallBold" colour="onFill" allowFontScaling={false}>
          {appearance.kind === 'pin' ? appearance.areaName : appearance.levelDb}
        </AppText>
      </View>
    </View>
  );
}

const HALO_SIZE = MapSizes.marker + Spacing.sm;

const useStyles = createThemedStyles(palette => ({
  halo: {position: 'absolute', width: HALO_SIZE, height: HALO_SIZE, borderRadius: HALO_SIZE / 2, opacity: 0.3},
  body: {
    ...CommonStyles.centred,
    width: MapSizes.marker,
    height: MapSizes.marker,
    borderWidth: MapSizes.markerBorder,
    borderColor: palette.onFill,
    borderRadius: MapSizes.marker / 2,
  },
  cell: {borderRadius: Sizes.controlRadius},
  pin: {backgroundColor: palette.link},
  userDot: {width: MapSizes.userDot, height: MapSizes.userDot},
}));
