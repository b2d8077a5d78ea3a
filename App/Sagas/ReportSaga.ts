import {all} from 'typed-redux-saga';

export function* watchReportRequests() {
  yield* all([]);
}
