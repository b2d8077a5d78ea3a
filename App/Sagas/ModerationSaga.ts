import {all} from 'typed-redux-saga';

export function* watchModerationRequests() {
  yield* all([]);
}
