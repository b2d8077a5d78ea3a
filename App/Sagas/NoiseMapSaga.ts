import {all} from 'typed-redux-saga';

export function* watchMapRequests() {
  yield* all([]);
}
