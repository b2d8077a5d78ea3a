import {call, put, select} from 'typed-redux-saga';

import {getBackendErrorMessage} from '../Helpers/BackendErrorMessage';
import {i18n} from '../Localization';
import {deleteServerAccount} from '../Services/Backend/AccountApi';
import {hasErrorKind} from '../Services/Backend/BackendError';
import {readDeletionStates, writeDeletionState} from '../Services/Storage/DeletionJournal';
import {selectAccount, selectAccountState} from '../Stores/Account/Selectors';
import {invalidateMapCache} from '../Stores/MapCache/Actions';
import {showToast} from '../Stores/Runtime/Actions';
import {selectAccountScope, selectIsOnline} from '../Stores/Runtime/Selectors';
import {updateSettings} from '../Stores/Settings/Actions';
import {selectSettings} from '../Stores/Settings/Selectors';
import {showAccountError} from './AccountError';
import {finishActiveMeasurement} from './MeasurementSaga';
import {getDependencies, reportFailure} from './SagaContext';
import {leaveAccountScope, probeRequestedDeletion} from './SignOutSaga';
import {retryTransientErrors} from './TransientRetry';

/** Returns false after a failure, which leaves the journal entry for the next launch. */
function* wipeAccountScope(accountScope: string) {
  const {backend, keyValueStorage, scopeManager} = yield* getDependencies();
  const {unseenNight} = yield* select(selectSettings);
  if (unseenNight?.accountScope === accountScope) yield* put(updateSettings({unseenNight: null}));
  try {
    yield* call(scopeManager.wipeScope, accountScope);
    // The tokens are removed after the data: if the journal could not be written, their rejection repeats the wipe.
    yield* call(backend.removeDeletedAccountTokens, accountScope);
    yield* call(writeDeletionState, keyValueStorage, accountScope, null);
    return true;
  } catch (error) {
    yield* reportFailure(i18n.t('account.deletion.wipeFailed'), error);
    return false;
  }
}

/** Finishes the wipes that a previous process left, and returns their scopes. */
export function* resumeConfirmedDeletions() {
  const states = yield* call(readDeletionStates, (yield* getDependencies()).keyValueStorage);
  const deletedScopes = Object.keys(states).filter(accountScope => states[accountScope] === 'confirmed');
  for (const accountScope of deletedScopes) yield* call(wipeAccountScope, accountScope);
  return deletedScopes;
}

/** Call only after the server has confirmed the deletion. Idempotent. */
export function* completeDeletion(accountScope: string) {
  yield* call(writeDeletionState, (yield* getDependencies()).keyValueStorage, accountScope, 'confirmed' as const);
  const isActiveScope = accountScope === (yield* select(selectAccountScope));
  if (isActiveScope) yield* call(leaveAccountScope);
  yield* put(invalidateMapCache());
  yield* call(finishActiveMeasurement, accountScope);
  const isWiped = yield* call(wipeAccountScope, accountScope);
  if (isActiveScope && isWiped) yield* put(showToast({severity: 'success', message: i18n.t('account.deletion.done')}));
}

function getDeletionErrorMessage(error: unknown): string {
  if (hasErrorKind(error, 'unreachable')) return i18n.t('account.deletion.offline');
  // Gigabytes of audio take longer than the timeout; resolveRequestedDeletion then waits for the outcome.
  return hasErrorKind(error, 'timeout') ? i18n.t('account.deletion.unconfirmed') : getBackendErrorMessage(error);
}

export function* deleteAccount() {
  const account = yield* select(selectAccount);
  if (!account) return;
  if (!(yield* select(selectIsOnline))) return yield* showAccountError(i18n.t('account.deletion.offline'));
  const {backend, keyValueStorage} = yield* getDependencies();
  yield* call(writeDeletionState, keyValueStorage, account.hashedUserId, 'requested' as const);
  try {
    yield* call(deleteServerAccount, backend.bindScope(account.hashedUserId));
  } catch (error) {
    // A rejected refresh has queued an account event, which wipes the scope or signs the user out.
    if (hasErrorKind(error, 'unauthorised')) return;
    return yield* showAccountError(getDeletionErrorMessage(error), error);
  }
  yield* call(completeDeletion, account.hashedUserId);
}

/** Retries until the server says whether a deletion without a response took effect. */
export function* resolveRequestedDeletion() {
  const account = yield* select(selectAccount);
  const {runningOperation} = yield* select(selectAccountState);
  if (!account || runningOperation || !(yield* select(selectIsOnline))) return;
  yield* retryTransientErrors(() => probeRequestedDeletion(account.hashedUserId));
}
