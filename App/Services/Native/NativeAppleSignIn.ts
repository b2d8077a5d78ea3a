import type * as AppleAuthentication from '@invertase/react-native-apple-authentication';

import type {IdentityCredential, IdentityService} from '../IdentityService';
import {hasErrorCode, type PhonePlatform} from './NativeLibrary';

interface AppleSettings {
  appleServicesId: string;
  appleRedirectUri: string;
}

function createCredential(identityToken?: string | null, authorizationCode?: string | null): IdentityCredential {
  if (!identityToken) throw new Error('Apple returned no identity token');
  return {identityToken, authorizationCode: authorizationCode || undefined};
}

/** The library hashes the nonce on both platforms. */
export function createNativeAppleSignIn(
  {appleAuth, appleAuthAndroid}: Pick<typeof AppleAuthentication, 'appleAuth' | 'appleAuthAndroid'>,
  {appleServicesId, appleRedirectUri}: AppleSettings,
  platform: PhonePlatform,
): Pick<IdentityService, 'signInWithApple'> {
  async function signInOnIos(nonce: string) {
    try {
      const response = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [],
        nonce,
      });
      return createCredential(response.identityToken, response.authorizationCode);
    } catch (error) {
      if (hasErrorCode(error, appleAuth.Error.CANCELED)) return null;
      throw error;
    }
  }

  async function signInOnAndroid(nonce: string) {
    if (!appleServicesId || !appleRedirectUri) {
      throw new Error('Apple sign-in on Android needs APPLE_SERVICES_ID and APPLE_REDIRECT_URI');
    }
    appleAuthAndroid.configure({
      clientId: appleServicesId,
      redirectUri: appleRedirectUri,
      // The library cannot request an empty scope. Unlike the email address, the name stays out of the identity token.
      scope: appleAuthAndroid.Scope.NAME,
      nonce,
    });
    try {
      const response = await appleAuthAndroid.signIn();
      return createCredential(response.id_token, response.code);
    } catch (error) {
      // The library puts this code in the message.
      if (error instanceof Error && error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED) return null;
      throw error;
    }
  }

  return {signInWithApple: platform === 'ios' ? signInOnIos : signInOnAndroid};
}
