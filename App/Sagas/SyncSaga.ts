import {all} from 'typed-redux-saga';

export function* watchSyncRequests() {
  yield* all([]);
}
