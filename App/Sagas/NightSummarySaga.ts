import {all} from 'typed-redux-saga';

export function* watchNightSummaryRequests() {
  yield* all([]);
}
