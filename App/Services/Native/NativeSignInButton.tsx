import {AppleButton} from '@invertase/react-native-apple-authentication';
import {GoogleSigninButton} from '@react-native-google-signin/google-signin';
import {Platform, Pressable, StyleSheet, View} from 'react-native';

import {CommonStyles, LightPalette, Sizes, Spacing, Typography, usePalette} from '../../Theme';
import type {SignInButtonProps} from '../IdentityService';
import {Icon} from '../../Components/Icon';

/** The providers' buttons only draw. The wrapper gives both the same label, disabled state and pressed feedback. */
export function NativeSignInButton({provider, label, isDisabled, onPress}: SignInButtonProps) {
  const isDark = usePalette() !== LightPalette;
  // On Android the library draws Apple's button itself, without the logo.
  const androidAppleProps = {leftView: <Icon name="apple" colour="onFill" />, textStyle: styles.appleLabel};
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({pressed}) => (pressed || isDisabled) && CommonStyles.pressed}
    >
      <View aria-hidden pointerEvents="none">
        {provider === 'google' ? (
          <GoogleSigninButton
            size={GoogleSigninButton.Size.Wide}
            color={isDark ? 'dark' : 'light'}
            style={styles.button}
          />
        ) : (
          <AppleButton
            buttonType={AppleButton.Type.SIGN_IN}
            buttonStyle={isDark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
            cornerRadius={Sizes.controlRadius}
            style={styles.button}
            onPress={() => undefined}
            {...(Platform.OS === 'android' && androidAppleProps)}
          />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {width: '100%', height: Sizes.controlHeight},
  appleLabel: {...Typography.bold, marginLeft: Spacing.sm, alignSelf: 'center'},
});
