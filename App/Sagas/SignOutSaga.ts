import {call, put, select} from 'typed-redux-saga';

import {i18n} from '../Localization';
import {hasErrorKind, isTransientError} from '../Services/Backend/BackendError';
import {readDeletionStates, writeDeletionState} from '../Services/Storage/DeletionJournal';
import {clearPlaintextCache} from '../Services/Storage/PlaintextCache';
import {GUEST_SCOPE} from '../Services/Storage/ScopeStorage';
import {requeueAllRecords} from '../Services/Sync/SyncRepository';
import {closeAccountDialog, requestTokenRevocation, setAccount} from '../Stores/Account/Actions';
import {selectAccount} from '../Stores/Account/Selectors';
import {setAccountScope, showToast} from '../Stores/Runtime/Actions';
import {selectIsOnline} from '../Stores/Runtime/Selectors';
import {updateSettings} from '../Stores/Settings/Actions';
import {showAccountError} from './AccountError';
import {getDependencies, reportFailure} from './SagaContext';
import {activateScope} from './ScopeSaga';
import {retryTransientErrors} from './TransientRetry';

function* discardTokens(accountScope: string) {
  yield* call((yield* getDependencies()).backend.discardCredentials, accountScope);
  yield* put(requestTokenRevocation());
}

export function* revokeDiscardedTokens() {
  const {backend} = yield* getDependencies();
  if (yield* select(selectIsOnline)) yield* retryTransientErrors(backend.sendPendingLogouts);
}

/** Never throws: an account whose tokens are gone must not stay on screen. */
export function* leaveAccountScope() {
  const {fileSystem, identity} = yield* getDependencies();
  try {
    yield* call(activateScope, GUEST_SCOPE);
  } catch (error) {
    yield* put(setAccountScope(GUEST_SCOPE));
    yield* reportFailure(i18n.t('launch.storage_failed'), error);
  }
  yield* put(setAccount(null));
  // The next member on this phone has not seen what a share sends.
  yield* put(updateSettings({hasSeenShareNotice: false}));
  yield* put(closeAccountDialog());
  yield* call(() => Promise.allSettled([clearPlaintextCache(fileSystem), identity.signOut()]));
}

/** Follows the server's definite rejection of the tokens. The scope's data stays on the phone. */
export function* expireAccount(accountScope: string) {
  const {scopeManager} = yield* getDependencies();
  yield* call(leaveAccountScope);
  yield* put(showToast({severity: 'info', message: i18n.t('account.signOut.expired')}));
  try {
    // A server restored from a backup rejects newer tokens, and has lost newer records too.
    yield* call(requeueAllRecords, (yield* call(scopeManager.openScope, accountScope)).database);
    yield* discardTokens(accountScope);
  } catch (error) {
    console.warn('Cannot finish the sign-out; the next launch repeats it', error);
  }
}

/** Asks the server about a deletion whose response was lost. If it took effect, the client emits `deleted`. */
export function* probeRequestedDeletion(accountScope: string) {
  const {backend, keyValueStorage} = yield* getDependencies();
  if ((yield* call(readDeletionStates, keyValueStorage))[accountScope] !== 'requested') return;
  yield* call(backend.refreshTokens, accountScope);
  yield* call(writeDeletionState, keyValueStorage, accountScope, null);
}

export function* signOut() {
  const account = yield* select(selectAccount);
  if (!account) return;
  try {
    // Without its refresh token, the phone could never learn that it has to wipe the scope.
    yield* call(probeRequestedDeletion, account.hashedUserId);
    yield* discardTokens(account.hashedUserId);
  } catch (error) {
    // A rejected refresh has queued an account event, which signs the user out.
    if (hasErrorKind(error, 'unauthorised')) return;
    const message = i18n.t(isTransientError(error) ? 'account.signOut.deletionUnconfirmed' : 'account.signOut.failed');
    return yield* showAccountError(message, error);
  }
  yield* call(leaveAccountScope);
  yield* put(showToast({severity: 'info', message: i18n.t('account.signOut.done')}));
}
