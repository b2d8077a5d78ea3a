import {call, delay} from 'typed-redux-saga';

import {computeBackoffMs} from '../Helpers/Backoff';
import {isTransientError} from '../Services/Backend/BackendError';

/** Repeats `task` with backoff until it succeeds or fails with an error that is not transient. Never throws. */
export function* retryTransientErrors(task: () => unknown) {
  for (let retryCount = 0; ; retryCount++) {
    try {
      yield* call(task);
      return;
    } catch (error) {
      if (!isTransientError(error)) return;
      yield* delay(computeBackoffMs(retryCount, error));
    }
  }
}
