import {all} from 'typed-redux-saga';

export function* watchCalibrationRequests() {
  yield* all([]);
}
