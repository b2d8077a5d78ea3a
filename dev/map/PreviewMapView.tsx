import {View} from 'react-native';

import type {MapViewProps} from '../../App/Services/MapViewProps';

export function PreviewMapView({accessibilityLabel}: MapViewProps) {
  return <View role="region" aria-label={accessibilityLabel} />;
}
