import type {Action} from '@reduxjs/toolkit';
import {buffers, eventChannel, type Saga} from 'redux-saga';
import {call, put, race, select, take, takeLatest} from 'typed-redux-saga';

import type {AccountEvent} from '../Services/Backend/BackendClient';
import {GUEST_SCOPE} from '../Services/Storage/ScopeStorage';
import {
  requestAccountDeletion,
  requestGuestMove,
  requestSignIn,
  requestSignOut,
  requestTokenRevocation,
  setAccount,
  setRunningOperation,
} from '../Stores/Account/Actions';
import type {AccountOperation} from '../Stores/Account/InitialState';
import {
  notifyDataChange,
  setAccountScope,
  setForeground,
  setLaunchStatus,
  setNetworkStatus,
} from '../Stores/Runtime/Actions';
import {selectAccountScope} from '../Stores/Runtime/Selectors';
import {
  completeDeletion,
  deleteAccount,
  resolveRequestedDeletion,
  resumeConfirmedDeletions,
} from './AccountDeletionSaga';
import {moveGuestDataToAccount, refreshGuestDataCounts} from './GuestMoveSaga';
import {getDependencies} from './SagaContext';
import {signIn} from './SignInSaga';
import {expireAccount, revokeDiscardedTokens, signOut} from './SignOutSaga';

/** Returns the account scope to open at launch. Sends no request. */
export function* restoreAccount() {
  const {backend} = yield* getDependencies();
  const account = (yield* call(backend.credentialStore.loadCredentials))?.account;
  const deletedScopes = yield* call(resumeConfirmedDeletions);
  if (!account || deletedScopes.includes(account.hashedUserId)) return GUEST_SCOPE;
  yield* put(setAccount(account));
  return account.hashedUserId;
}

function* handleAccountEvent({type, account}: AccountEvent) {
  if (type === 'deleted') return yield* call(completeDeletion, account.hashedUserId);
  if (account.hashedUserId !== (yield* select(selectAccountScope))) return;
  if (type === 'refreshed') yield* put(setAccount(account));
  else yield* call(expireAccount, account.hashedUserId);
}

function* runOperation(operation: AccountOperation, saga: Saga) {
  yield* put(setRunningOperation(operation));
  try {
    yield* call(saga);
  } finally {
    yield* put(setRunningOperation(null));
  }
}

function* handleAccountRequest(request: Action) {
  if (requestSignIn.match(request)) yield* runOperation('signIn', () => signIn(request.payload));
  if (requestGuestMove.match(request)) yield* runOperation('guestMove', moveGuestDataToAccount);
  if (requestSignOut.match(request)) yield* runOperation('signOut', signOut);
  if (requestAccountDeletion.match(request)) yield* runOperation('deletion', deleteAccount);
}

/** Runs one account change at a time. Meanwhile the server's events are queued and repeated taps are dropped. */
export function* watchAccountRequests() {
  const {backend} = yield* getDependencies();
  const events = eventChannel<AccountEvent>(backend.subscribe, buffers.expanding());
  yield* takeLatest([setAccountScope, setNetworkStatus, setRunningOperation], resolveRequestedDeletion);
  yield* takeLatest([requestTokenRevocation, setLaunchStatus, setNetworkStatus, setForeground], revokeDiscardedTokens);
  // A measurement that started before sign-in is saved to the guest scope afterwards.
  yield* takeLatest([setAccountScope, notifyDataChange], refreshGuestDataCounts);
  try {
    for (;;) {
      const {event, request} = yield* race({
        event: take(events),
        request: take([requestSignIn, requestGuestMove, requestSignOut, requestAccountDeletion]),
      });
      if (event) yield* call(handleAccountEvent, event);
      if (request) yield* call(handleAccountRequest, request);
    }
  } finally {
    events.close();
  }
}
