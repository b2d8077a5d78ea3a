import {call, put} from 'typed-redux-saga';

import {setAccountScope} from '../Stores/Runtime/Actions';
import {getDependencies} from './SagaContext';

/** Throws, and leaves the current scope active, when the storage of `accountScope` cannot be opened. */
export function* activateScope(accountScope: string) {
  const {scopeManager} = yield* getDependencies();
  yield* call(scopeManager.openScope, accountScope);
  yield* put(setAccountScope(accountScope));
}
