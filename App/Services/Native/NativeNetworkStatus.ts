import type NetInfo from '@react-native-community/netinfo';

import type {NetworkStatusService} from '../NetworkStatusService';

export function createNativeNetworkStatus(netInfo: typeof NetInfo): NetworkStatusService {
  // By default the library requests a Google address every minute to test reachability.
  netInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      netInfo.addEventListener(({isConnected, type, details}) =>
        listener({
          // Null means unknown, in which case a request is worth trying.
          isOnline: isConnected !== false,
          isUnmetered: (type === 'wifi' || type === 'ethernet') && !details?.isConnectionExpensive,
        }),
      ),
  };
}
