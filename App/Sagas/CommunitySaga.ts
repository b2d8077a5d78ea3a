import {all, call} from 'typed-redux-saga';

import {watchComposeRequests} from './ComposeSaga';
import {watchContentDialogRequests} from './ContentDialogSaga';
import {watchDraftChanges} from './DraftStorageSaga';
import {watchFeedRequests} from './FeedSaga';
import {watchPostDetailRequests} from './PostDetailSaga';

export function* watchCommunityRequests() {
  yield* all([
    call(watchFeedRequests),
    call(watchPostDetailRequests),
    call(watchContentDialogRequests),
    call(watchComposeRequests),
    call(watchDraftChanges),
  ]);
}
