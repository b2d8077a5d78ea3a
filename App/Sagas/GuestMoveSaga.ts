import {call, put, select} from 'typed-redux-saga';

import {i18n} from '../Localization';
import {countGuestData, moveGuestData} from '../Services/Storage/GuestTransfer';
import {GUEST_SCOPE} from '../Services/Storage/ScopeStorage';
import {closeAccountDialog, setGuestDataCounts, setGuestMoveProgress} from '../Stores/Account/Actions';
import {selectIsSignedIn} from '../Stores/Account/Selectors';
import {notifyDataChange, showToast} from '../Stores/Runtime/Actions';
import {showAccountError} from './AccountError';
import {runAsyncTask} from './AsyncTask';
import {getActiveStorage, getDependencies} from './SagaContext';

/** Returns whether the guest scope holds anything that a signed-in member can move. Never throws. */
export function* refreshGuestDataCounts() {
  if (!(yield* select(selectIsSignedIn))) return false;
  const {scopeManager} = yield* getDependencies();
  try {
    const counts = yield* call(countGuestData, yield* call(scopeManager.openScope, GUEST_SCOPE));
    const hasGuestData = Object.values(counts).some(count => count > 0);
    yield* put(setGuestDataCounts(hasGuestData ? counts : null));
    return hasGuestData;
  } catch (error) {
    console.warn('Cannot read the guest scope', error);
    return false;
  }
}

export function* moveGuestDataToAccount() {
  if (!(yield* select(selectIsSignedIn))) return;
  const {scopeManager} = yield* getDependencies();
  try {
    const accountStorage = yield* getActiveStorage();
    const guestStorage = yield* call(scopeManager.openScope, GUEST_SCOPE);
    yield* runAsyncTask(({dispatch}) =>
      moveGuestData(guestStorage, accountStorage, fraction => dispatch(setGuestMoveProgress(fraction))),
    );
    yield* put(closeAccountDialog());
    yield* put(showToast({severity: 'success', message: i18n.t('account.guestMove.done')}));
  } catch (error) {
    yield* showAccountError(i18n.t('account.guestMove.failed'), error);
  }
  // Also after a failure, since some batches may have moved.
  yield* put(notifyDataChange({origin: 'local'}));
}
