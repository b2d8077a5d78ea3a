import type {NetworkStatus, NetworkStatusService} from '../../../App/Services/NetworkStatusService';
import {OFFLINE_COOKIE_NAME} from '../../previewRoutes';
import {createObservableValue} from '../../standIns/ObservableValue';
import {simulation} from '../deviceState';

function readStatus(): NetworkStatus {
  const network = navigator.onLine ? simulation.getValue().network : 'offline';
  return {isOnline: network !== 'offline', isUnmetered: network === 'wifi'};
}

export function createBrowserNetworkStatus(): NetworkStatusService {
  const status = createObservableValue(readStatus());

  function updateStatus() {
    const nextStatus = readStatus();
    document.cookie = `${OFFLINE_COOKIE_NAME}=${!nextStatus.isOnline}; path=/; SameSite=Strict`;
    if (JSON.stringify(nextStatus) !== JSON.stringify(status.getValue())) status.setValue(nextStatus);
  }

  updateStatus();
  simulation.subscribe(updateStatus);
  window.addEventListener('online', updateStatus);
  window.addEventListener('offline', updateStatus);
  return {
    subscribe(listener) {
      listener(status.getValue());
      return status.subscribe(listener);
    },
  };
}
