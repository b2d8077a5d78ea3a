import {all} from 'typed-redux-saga';

export function* watchCommunityRequests() {
  yield* all([]);
}
