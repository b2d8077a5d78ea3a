import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactNode} from 'react';
import {BackHandler, Platform, ScrollView, View} from 'react-native';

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

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onDismiss();
        return true;
      });
      return () => subscription.remove();
    }, [onDismiss]),
  );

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
