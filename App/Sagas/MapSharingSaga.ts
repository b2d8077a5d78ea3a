import {all} from 'typed-redux-saga';

export function* watchMapSharingRequests() {
  yield* all([]);
}
