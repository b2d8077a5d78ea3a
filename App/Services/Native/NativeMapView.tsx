import {View} from 'react-native';

import type {MapViewProps} from '../MapViewProps';

export function NativeMapView({accessibilityLabel}: MapViewProps) {
  return <View aria-label={accessibilityLabel} />;
}
