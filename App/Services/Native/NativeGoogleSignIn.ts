import type {GoogleSignin} from '@react-native-google-signin/google-signin';

import type {IdentityService} from '../IdentityService';
import type {PhonePlatform} from './NativeLibrary';

interface GoogleSettings {
  googleWebClientId: string;
  googleIosClientId: string;
}

export function createNativeGoogleSignIn(
  google: typeof GoogleSignin,
  {googleWebClientId: webClientId, googleIosClientId: iosClientId}: GoogleSettings,
  platform: PhonePlatform,
): Pick<IdentityService, 'signInWithGoogle' | 'signOut'> {
  // Without its client ID the iOS SDK raises an exception that ends the process.
  const isConfigured = webClientId !== '' && (platform === 'android' || iosClientId !== '');

  return {
    async signInWithGoogle() {
      if (!isConfigured) throw new Error('Google sign-in needs GOOGLE_WEB_CLIENT_ID and, on iOS, GOOGLE_IOS_CLIENT_ID');
      google.configure({webClientId, iosClientId});
      await google.hasPlayServices({showPlayServicesUpdateDialog: true});
      const response = await google.signIn();
      if (response.type === 'cancelled') return null;
      if (!response.data.idToken) throw new Error('Google returned no identity token');
      return {identityToken: response.data.idToken};
    },

    async signOut() {
      if (!isConfigured) return;
      // Android rejects signOut until configure has run in this process.
      google.configure({webClientId, iosClientId});
      await google.signOut();
    },
  };
}
