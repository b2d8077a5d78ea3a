import {call, put} from 'typed-redux-saga';

import {removeOrphanRecordings} from '../Services/Storage/RecordingRepository';
import {removeOrphanReports} from '../Services/Storage/ReportRepository';
import {setAccountScope} from '../Stores/Runtime/Actions';
import {getActiveStorage, getDependencies} from './SagaContext';

/** Throws, and leaves the current scope active, when the storage of `accountScope` cannot be opened. */
export function* activateScope(accountScope: string) {
  const {scopeManager} = yield* getDependencies();
  yield* call(scopeManager.openScope, accountScope);
  yield* put(setAccountScope(accountScope));
}

export function* removeOrphanFiles() {
  const storage = yield* getActiveStorage();
  try {
    yield* call(removeOrphanRecordings, storage);
    yield* call(removeOrphanReports, storage);
  } catch (error) {
    console.warn('Cannot remove orphan files', error);
  }
}
