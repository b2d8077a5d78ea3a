import Config from 'react-native-config';

/** The values of `.env.native`, compiled into the app. An unset value is the empty string. */
export const BUILD_SETTINGS = {
  apiBaseUrl: (Config.API_BASE_URL ?? '').replace(/\/+$/, ''),
  googleWebClientId: Config.GOOGLE_WEB_CLIENT_ID ?? '',
  googleIosClientId: Config.GOOGLE_IOS_CLIENT_ID ?? '',
  appleServicesId: Config.APPLE_SERVICES_ID ?? '',
  appleRedirectUri: Config.APPLE_REDIRECT_URI ?? '',
};
