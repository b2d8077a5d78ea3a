import {all} from 'typed-redux-saga';

export function* watchDiaryRequests() {
  yield* all([]);
}
