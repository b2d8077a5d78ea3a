import {all} from 'typed-redux-saga';

export function* watchDataExportRequests() {
  yield* all([]);
}
