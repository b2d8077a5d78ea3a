import {all} from 'typed-redux-saga';

export function* watchPlaybackRequests() {
  yield* all([]);
}
