import type Share from 'react-native-share';

import type {ShareService} from '../ShareService';

const toFileUrl = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export function createNativeShare(share: typeof Share): ShareService {
  return {
    async shareFile({path, mimeType, title}) {
      await share.open({url: toFileUrl(path), type: mimeType, title, subject: title, failOnCancel: false});
    },
  };
}
