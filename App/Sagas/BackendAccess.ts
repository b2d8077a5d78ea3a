import {delay, put, select, take} from 'typed-redux-saga';

import {closeAccountDialog, openAccountDialog} from '../Stores/Account/Actions';
import {selectIsSignedIn} from '../Stores/Account/Selectors';
import {selectAccountScope} from '../Stores/Runtime/Selectors';
import {getDependencies} from './SagaContext';

/** iOS cannot present the caller's modal in the frame in which another one closes. */
const DIALOG_DISMISSAL_MS = 150;

/** Call once per flow and keep the result, so that the whole flow acts for one account. */
export function* getActiveBackend() {
  const {backend} = yield* getDependencies();
  return backend.bindScope(yield* select(selectAccountScope));
}

/**
 * Asks a guest to sign in, and returns whether a member is signed in once the dialogs have closed. Signing in changes
 * the scope, which cancels scope-bound sagas: only a global watcher continues afterwards.
 */
export function* requireSignIn() {
  if (yield* select(selectIsSignedIn)) return true;
  yield* put(openAccountDialog('signIn'));
  yield* take(closeAccountDialog);
  if (yield* select(selectIsSignedIn)) yield* delay(DIALOG_DISMISSAL_MS);
  return yield* select(selectIsSignedIn);
}
