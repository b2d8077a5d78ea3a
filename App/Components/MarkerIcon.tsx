import {View} from 'react-native';

import {CommonStyles, createThemedStyles, usePalette} from '../Theme';
import {describeMarker, MarkerSizes} from '../Theme/MarkerDesign';
import type {MarkerAppearance} from '../Services/MapViewProps';
import {AppText} from './AppText';

export function MarkerIcon({appearance}: {appearance: MarkerAppearance}) {
  const styles = useStyles();
  const {size, radius, hasHalo, colour, text, fontSize} = describeMarker(appearance, usePalette());
  return (
    <View style={CommonStyles.touchTarget}>
      {hasHalo && <View style={[styles.halo, {backgroundColor: colour}]} />}
      <View style={[styles.body, {width: size, height: size, borderRadius: radius, backgroundColor: colour}]}>
        <AppText variant="smallBold" colour="onFill" allowFontScaling={false} style={{fontSize}}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  halo: {
    position: 'absolute',
    width: MarkerSizes.halo,
    height: MarkerSizes.halo,
    borderRadius: MarkerSizes.halo / 2,
    opacity: MarkerSizes.haloOpacity,
  },
  body: {...CommonStyles.centred, borderWidth: MarkerSizes.border, borderColor: palette.onFill},
}));
