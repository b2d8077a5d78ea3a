import type Geolocation from '@react-native-community/geolocation';

import type {LocationService} from '../LocationService';

export function createNativeLocation(geolocation: typeof Geolocation): LocationService {
  geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The Play Services provider ignores `timeout`.
    locationProvider: 'android',
  });
  return {
    getPosition: ({isHighAccuracy, timeoutMs, maximumAgeMs}) =>
      new Promise((resolve, reject) => {
        geolocation.getCurrentPosition(
          ({coords}) => resolve({lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy}),
          ({code, message}) => reject(new Error(`getCurrentPosition failed with code ${code}: ${message}`)),
          {enableHighAccuracy: isHighAccuracy, timeout: timeoutMs, maximumAge: maximumAgeMs},
        );
      }),
  };
}
