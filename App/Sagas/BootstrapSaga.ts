import {call, put, take} from 'typed-redux-saga';

import {clearPlaintextCache} from '../Services/Storage/PlaintextCache';
import {ScopeKeyError} from '../Services/Storage/ScopeKey';
import {retryLaunch, setLaunchStatus} from '../Stores/Runtime/Actions';
import {restoreAccount} from './AccountSaga';
import {getDependencies} from './SagaContext';
import {activateScope} from './ScopeSaga';

export function* bootstrapApp() {
  const {fileSystem} = yield* getDependencies();
  for (;;) {
    try {
      yield* call(clearPlaintextCache, fileSystem);
      yield* call(activateScope, yield* call(restoreAccount));
      yield* put(setLaunchStatus('ready'));
      return;
    } catch (error) {
      console.warn('Launch failed', error);
      yield* put(setLaunchStatus(error instanceof ScopeKeyError ? 'key_unreadable' : 'storage_failed'));
    }
    yield* take(retryLaunch);
    yield* put(setLaunchStatus('loading'));
  }
}
