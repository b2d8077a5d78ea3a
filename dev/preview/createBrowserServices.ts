import type {Services} from '../../App/Services';
import {version} from '../../package.json';
import {PreviewMapView} from '../map/PreviewMapView';
import {API_PATH_PREFIX} from '../previewRoutes';
import {createFakePush} from '../standIns/FakePush';
import {createTestLoginIdentity} from '../standIns/TestLoginIdentity';
import {BrowserDatePicker} from './components/BrowserDatePicker';
import {isSoundSimulated} from './deviceState';
import {browserAudioCapture} from './services/browserAudioCapture';
import {browserShare, createBrowserPdf} from './services/browserDocuments';
import {browserLocation} from './services/browserLocation';
import {createBrowserNetworkStatus} from './services/browserNetworkStatus';
import {browserPermissions} from './services/browserPermissions';
import {browserPlayback} from './services/browserPlayback';
import {webCrypto} from './services/webCrypto';
import {createBrowserStorage} from './storage/createBrowserStorage';

const PUSH_TOKEN_KEY = 'preview:pushToken';

async function getPushToken(): Promise<string> {
  const token = localStorage.getItem(PUSH_TOKEN_KEY) ?? crypto.randomUUID();
  localStorage.setItem(PUSH_TOKEN_KEY, token);
  return token;
}

export function createBrowserServices() {
  const apiBaseUrl = window.location.origin + API_PATH_PREFIX;
  const storage = createBrowserStorage();
  return {
    ...storage,
    config: {apiBaseUrl},
    audioCapture: browserAudioCapture,
    audioPlayback: browserPlayback,
    // A browser keeps capturing in a hidden tab without being asked.
    backgroundTask: {start: async () => undefined, stop: async () => undefined},
    permissions: browserPermissions,
    location: browserLocation,
    crypto: webCrypto,
    pdf: createBrowserPdf(storage.fileSystem),
    share: browserShare,
    identity: createTestLoginIdentity(apiBaseUrl),
    push: createFakePush({
      requestPermission: async () => (await browserPermissions.requestPermission('notifications')) === 'granted',
      register: getPushToken,
    }),
    networkStatus: createBrowserNetworkStatus(),
    deviceInfo: {
      getModel: () => (isSoundSimulated() ? 'Browser preview (simulated sound)' : 'Browser preview'),
      // The default area of this country has the sample readings and the offline basemap.
      getCountryCode: () => 'US',
      getAppVersion: () => version,
    },
    MapView: PreviewMapView,
    DatePicker: BrowserDatePicker,
  } satisfies Services;
}
