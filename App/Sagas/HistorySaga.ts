import {all} from 'typed-redux-saga';

export function* watchHistoryRequests() {
  yield* all([]);
}
