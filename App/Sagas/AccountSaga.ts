import {all} from 'typed-redux-saga';

export function* watchAccountRequests() {
  yield* all([]);
}

/** Returns the account scope to open at launch. */
export function* restoreAccount() {
  yield* all([]);
  return 'guest';
}
