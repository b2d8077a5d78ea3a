import {put, select} from 'typed-redux-saga';

import {setAccountError} from '../Stores/Account/Actions';
import {selectAccountState} from '../Stores/Account/Selectors';
import {showToast} from '../Stores/Runtime/Actions';

/** An open dialog covers toasts, so it shows `message` itself. */
export function* showAccountError(message: string, cause?: unknown) {
  if (cause !== undefined) console.warn(message, cause);
  const {dialog} = yield* select(selectAccountState);
  yield* put(dialog ? setAccountError(message) : showToast({severity: 'error', message}));
}
