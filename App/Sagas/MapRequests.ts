import {call, delay, select} from 'typed-redux-saga';

import type {ScopedBackend} from '../Services/Backend/BackendClient';
import {BackendError, isTransientError} from '../Services/Backend/BackendError';
import {GUEST_SCOPE} from '../Services/Storage/ScopeStorage';
import {selectCacheBypassUntil} from '../Stores/MapCache/Selectors';
import {selectIsOnline} from '../Stores/Runtime/Selectors';
import {getDependencies} from './SagaContext';

const RETRY_DELAYS_MS = [250, 500, 1000];

/** Retries three times. Reads carry no token, so the server cannot tell which account views which area. */
export function* readMapData<Body>(fetchData: (backend: ScopedBackend, cacheKey?: string) => Promise<Body>) {
  const {backend, crypto} = yield* getDependencies();
  for (let retryCount = 0; ; retryCount++) {
    if (!(yield* select(selectIsOnline))) throw new BackendError('unreachable', 'The device is offline');
    const cacheKey = Date.now() < (yield* select(selectCacheBypassUntil)) ? crypto.createUuid() : undefined;
    try {
      // typed-redux-saga cannot resolve a generic promise's type.
      return (yield* call(fetchData, backend.bindScope(GUEST_SCOPE), cacheKey)) as Body;
    } catch (error) {
      if (!isTransientError(error) || retryCount === RETRY_DELAYS_MS.length) throw error;
      yield* delay(RETRY_DELAYS_MS[retryCount]);
    }
  }
}
