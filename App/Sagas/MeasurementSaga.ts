import {all} from 'typed-redux-saga';

export function* watchMeasurementRequests() {
  yield* all([]);
}
