import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** While `onBack` is defined and the screen is focused, Android's back button calls it instead of leaving the screen. */
export function useBackButton(onBack: (() => void) | undefined): void {
  // Undefined outside a navigator, as in onboarding.
  const navigation = useContext(NavigationContext);
  const isEnabled = onBack !== undefined;
  const handleBackPress = useEffectEvent(() => {
    if (navigation?.isFocused() === false) return false;
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
