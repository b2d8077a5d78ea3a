import {useEffect, useRef} from 'react';
import {AccessibilityInfo, Pressable, StyleSheet} from 'react-native';
import DropdownAlert, {type DropdownAlertData} from 'react-native-dropdownalert';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CommonStyles, Sizes, Spacing, usePalette} from '../Theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

const SEVERITIES = {
  info: {icon: 'information-outline', colour: 'link'},
  success: {icon: 'check-circle-outline', colour: 'success'},
  error: {icon: 'alert-circle-outline', colour: 'danger'},
} as const;
const BASE_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 45;

export type ToastSeverity = keyof typeof SEVERITIES;

interface ToastProps {
  severity: ToastSeverity;
  message: string;
  onPress(): void;
  onDismiss(): void;
}

/** Drops from the top when mounted. */
export function Toast({severity, message, onPress, onDismiss}: ToastProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const showAlert = useRef<(data: DropdownAlertData) => unknown>(null);
  const {icon, colour} = SEVERITIES[severity];

  useEffect(() => {
    showAlert.current?.({interval: BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS});
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <DropdownAlert
      alert={show => (showAlert.current = show)}
      updateStatusBar={false}
      onDismissAutomatic={onDismiss}
      onDismissPanResponder={onDismiss}
    >
      <Pressable
        testID="toast"
        role="alert"
        onPress={onPress}
        style={[styles.toast, {paddingTop: insets.top + Spacing.md, backgroundColor: palette[colour]}]}
      >
        <Icon name={icon} colour="onFill" />
        <AppText variant="smallBold" colour="onFill" style={CommonStyles.fill}>
          {message}
        </AppText>
      </Pressable>
    </DropdownAlert>
  );
}

const styles = StyleSheet.create({
  toast: {...CommonStyles.row, minHeight: Sizes.appBarHeight, padding: Spacing.md},
});
