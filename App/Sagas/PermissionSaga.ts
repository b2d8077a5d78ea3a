import {all} from 'typed-redux-saga';

export function* watchPermissionRequests() {
  yield* all([]);
}
