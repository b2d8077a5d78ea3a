import type {LocationService} from '../../../App/Services/LocationService';
import {simulation} from '../deviceState';

const SIMULATED_ACCURACY_M = 12;

export const browserLocation: LocationService = {
  getPosition: ({isHighAccuracy, timeoutMs, maximumAgeMs}) =>
    new Promise((resolve, reject) => {
      const {position} = simulation.getValue();
      if (position === 'browser') {
        navigator.geolocation.getCurrentPosition(
          ({coords}) => resolve({lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy}),
          ({message}) => reject(new Error(message)),
          {enableHighAccuracy: isHighAccuracy, timeout: timeoutMs, maximumAge: maximumAgeMs},
        );
      } else if (position !== 'timeout') {
        resolve({...position, accuracyM: SIMULATED_ACCURACY_M});
      }
    }),
};
