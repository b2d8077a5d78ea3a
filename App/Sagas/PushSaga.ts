import {all} from 'typed-redux-saga';

export function* watchPushRequests() {
  yield* all([]);
}
