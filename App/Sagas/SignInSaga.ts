import {call, put, select} from 'typed-redux-saga';

import type {IdentityProvider} from '../../core/contracts/enums';
import {getBackendErrorMessage} from '../Helpers/BackendErrorMessage';
import {i18n} from '../Localization';
import {exchangeIdentityToken, fetchNonce} from '../Services/Backend/AccountApi';
import {BackendError, hasErrorKind} from '../Services/Backend/BackendError';
import {ScopeKeyError} from '../Services/Storage/ScopeKey';
import {GUEST_SCOPE} from '../Services/Storage/ScopeStorage';
import {closeAccountDialog, openAccountDialog, setAccount} from '../Stores/Account/Actions';
import {selectIsSignedIn} from '../Stores/Account/Selectors';
import {selectIsOnline} from '../Stores/Runtime/Selectors';
import {showAccountError} from './AccountError';
import {refreshGuestDataCounts} from './GuestMoveSaga';
import {getDependencies, type SagaDependencies} from './SagaContext';
import {activateScope} from './ScopeSaga';

/** Resolves to null when the user cancels. */
async function fetchCredentials({backend, identity}: SagaDependencies, provider: IdentityProvider) {
  const guestBackend = backend.bindScope(GUEST_SCOPE);
  const nonce = provider === 'apple' ? (await fetchNonce(guestBackend)).nonce : undefined;
  const identityCredential = await (nonce === undefined
    ? identity.signInWithGoogle()
    : identity.signInWithApple(nonce));
  return identityCredential && exchangeIdentityToken(guestBackend, provider, {...identityCredential, nonce});
}

function getSignInErrorMessage(error: unknown): string {
  if (error instanceof ScopeKeyError) return i18n.t('launch.key_unreadable');
  const hasSpecificCause = error instanceof BackendError && !hasErrorKind(error, 'invalid', 'unauthorised');
  return hasSpecificCause ? getBackendErrorMessage(error) : i18n.t('account.signIn.failed');
}

export function* signIn(provider: IdentityProvider) {
  if (yield* select(selectIsSignedIn)) return;
  if (!(yield* select(selectIsOnline))) return yield* showAccountError(i18n.t('account.signIn.offline'));
  const dependencies = yield* getDependencies();
  try {
    const credentials = yield* call(fetchCredentials, dependencies, provider);
    if (!credentials) return;
    // Saved tokens for a scope that cannot be opened would block the next launch.
    yield* call(dependencies.scopeManager.openScope, credentials.account.hashedUserId);
    yield* call(dependencies.backend.credentialStore.saveCredentials, credentials);
    yield* put(setAccount(credentials.account));
    yield* call(activateScope, credentials.account.hashedUserId);
  } catch (error) {
    return yield* showAccountError(getSignInErrorMessage(error), error);
  }
  const hasGuestData = yield* call(refreshGuestDataCounts);
  yield* put(hasGuestData ? openAccountDialog('guestMove') : closeAccountDialog());
}
