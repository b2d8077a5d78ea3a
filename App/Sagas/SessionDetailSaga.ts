import {all} from 'typed-redux-saga';

export function* watchSessionDetailRequests() {
  yield* all([]);
}
