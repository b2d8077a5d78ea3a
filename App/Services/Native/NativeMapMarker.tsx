import {Platform, View} from 'react-native';
import {Marker} from 'react-native-maps';

import type {MapMarker} from '../MapViewProps';
import {getMarkerImageName} from '../MarkerImages';
import {convertToLatLng} from './NativeMapCamera';
import {MarkerIcon} from '../../Components/MarkerIcon';

const CENTRE_ANCHOR = {x: 0.5, y: 0.5};

interface NativeMapMarkerProps {
  marker: MapMarker;
  isScreenReaderEnabled: boolean;
  onPress(): void;
}

/**
 * Android clips markers that have child views, so it gets bundled images. iOS cannot use those: the library loads
 * `image` through [RCTBridge currentBridge], which is nil in React Native 0.86.
 */
export function NativeMapMarker({marker, isScreenReaderEnabled, onPress}: NativeMapMarkerProps) {
  const {appearance, accessibilityLabel, zIndex} = marker;
  const commonProps = {
    coordinate: convertToLatLng(marker),
    zIndex,
    tracksViewChanges: false,
    stopPropagation: true,
    onPress,
  };
  if (Platform.OS === 'android') {
    // TalkBack reads only `title`, which also opens a callout on each tap.
    const title = isScreenReaderEnabled ? accessibilityLabel : undefined;
    return (
      <Marker {...commonProps} anchor={CENTRE_ANCHOR} image={{uri: getMarkerImageName(appearance)}} title={title} />
    );
  }
  return (
    <Marker {...commonProps}>
      <View accessible role="button" aria-label={accessibilityLabel} collapsable={false}>
        <MarkerIcon appearance={appearance} />
      </View>
    </Marker>
  );
}
