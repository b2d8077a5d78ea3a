import {call, put} from 'typed-redux-saga';

import {i18n} from '../Localization';
import type {ScopeStorage} from '../Services/Storage/ScopeStorage';
import {notifyDataChange} from '../Stores/Runtime/Actions';
import {getActiveStorage, reportFailure} from './SagaContext';

/** Announces a successful write. After a failure, shows `failureMessage` and returns null. */
export function* runLocalWrite<Result>(
  write: (storage: ScopeStorage) => Promise<Result>,
  failureMessage: string = i18n.t('common.saveFailed'),
) {
  try {
    const storage = yield* getActiveStorage();
    const outcome = yield* call(async () => ({result: await write(storage)}));
    yield* put(notifyDataChange({origin: 'local'}));
    return outcome;
  } catch (error) {
    yield* reportFailure(failureMessage, error);
    return null;
  }
}
