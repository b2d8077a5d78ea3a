import type Share from 'react-native-share';

import type {ShareService} from '../ShareService';
import type {PhonePlatform} from './NativeLibrary';

const IOS_DISMISSAL_DURATION_MS = 700;

const toFileUrl = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export function createNativeShare(share: typeof Share, platform: PhonePlatform): ShareService {
  return {
    async shareFile({path, mimeType, title}) {
      try {
        await share.open({url: toFileUrl(path), type: mimeType, title, subject: title, failOnCancel: false});
      } finally {
        // The library settles when the sheet starts to close. Until that ends, UIKit ignores the dismissal of a modal
        // beneath it, which would then cover the app permanently.
        if (platform === 'ios') await new Promise<void>(resolve => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
      }
    },
  };
}
