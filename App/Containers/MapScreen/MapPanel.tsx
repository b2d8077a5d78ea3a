import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {useBackButton} from '../../Helpers/useBackButton';
import {useMapTheme} from '../../Theme/MapTheme';
import {useStyles} from './MapScreenStyle';

interface MapPanelProps {
  label: string;
  children: ReactNode;
  onDismiss(): void;
  onHeightChange?(height: number): void;
}

/** A bottom sheet that leaves the map usable. */
export function MapPanel({label, children, onDismiss, onHeightChange}: MapPanelProps) {
  const styles = useStyles();
  const theme = useMapTheme();

  useBackButton(onDismiss);

  return (
    <View
      role="region"
      aria-label={label}
      aria-live="polite"
      style={[styles.panel, {boxShadow: theme.shadow}]}
      onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}
    >
      <ScrollView contentContainerStyle={styles.panelContent}>{children}</ScrollView>
    </View>
  );
}
