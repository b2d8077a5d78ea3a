import {buffers, eventChannel} from 'redux-saga';
import {actionChannel, call, fork, put, select, take, takeEvery, takeLatest} from 'typed-redux-saga';

import {i18n} from '../Localization';
import {BackendError} from '../Services/Backend/BackendError';
import {deletePushToken, savePushToken} from '../Services/Backend/PushApi';
import type {PushMessage} from '../Services/PushService';
import {selectIsSignedIn} from '../Stores/Account/Selectors';
import {openSystemSettings} from '../Stores/Permissions/Actions';
import {openNotifiedPost, toggleNotifications} from '../Stores/Push/Actions';
import {setAccountScope, setForeground, setNetworkStatus, showToast} from '../Stores/Runtime/Actions';
import {selectIsForeground, selectIsOnline} from '../Stores/Runtime/Selectors';
import {isSettingUpdate, updateSettings} from '../Stores/Settings/Actions';
import {selectSettings} from '../Stores/Settings/Selectors';
import {getActiveBackend} from './BackendAccess';
import {getDependencies, reportFailure} from './SagaContext';

/** The token that the server may hold. It is kept until the server confirms its removal. */
const UPLOADED_TOKEN_NAME = 'pushToken';

function* replaceServerToken(nextToken: string | null) {
  const {keystore} = yield* getDependencies();
  const backend = yield* getActiveBackend();
  const uploadedToken = yield* call(() => keystore.getSecret(UPLOADED_TOKEN_NAME));
  if (uploadedToken && uploadedToken !== nextToken) {
    yield* call(deletePushToken, backend, uploadedToken);
    yield* call(() => keystore.removeSecret(UPLOADED_TOKEN_NAME));
  }
  if (!nextToken) return;
  if (nextToken !== uploadedToken) yield* call(() => keystore.setSecret(UPLOADED_TOKEN_NAME, nextToken));
  yield* call(savePushToken, backend, nextToken);
}

function* updateRegistration(isEnabled: boolean) {
  const {push} = yield* getDependencies();
  if (!(yield* select(selectIsSignedIn)) || !(yield* select(selectIsOnline))) return;
  try {
    yield* replaceServerToken(isEnabled ? yield* call(() => push.register()) : null);
  } catch (error) {
    // A failed request is repeated at the next launch, reconnection or return to the foreground.
    if (!(error instanceof BackendError)) console.warn('Push registration failed', error);
  }
}

/** A sign-out needs no request here: the server removes the token when the refresh token is revoked. */
function* watchRegistrationChanges() {
  const triggerChannel = yield* actionChannel(
    (action: {type: string}) =>
      [setAccountScope, setNetworkStatus, setForeground].some(({type}) => type === action.type) ||
      isSettingUpdate(action, 'areNotificationsEnabled'),
    buffers.sliding(1),
  );
  for (;;) {
    yield* take(triggerChannel);
    const {areNotificationsEnabled} = yield* select(selectSettings);
    if (yield* select(selectIsForeground)) yield* updateRegistration(areNotificationsEnabled);
  }
}

function* applyNotificationToggle({payload: isEnabled}: ReturnType<typeof toggleNotifications>) {
  const {push} = yield* getDependencies();
  try {
    if (!isEnabled || (yield* call(() => push.requestPermission()))) {
      yield* put(updateSettings({areNotificationsEnabled: isEnabled}));
    } else {
      yield* put(showToast({severity: 'error', message: i18n.t('push.refused'), pressAction: openSystemSettings()}));
    }
  } catch (error) {
    yield* reportFailure(i18n.t('push.failed'), error);
  }
}

function* showMessage({title, body, postId}: PushMessage) {
  if (!(yield* select(selectSettings)).areNotificationsEnabled) return;
  const message = `${title}\n${body}`.trim();
  yield* put(showToast({severity: 'info', message, pressAction: postId ? openNotifiedPost(postId) : undefined}));
}

export function* watchPushRequests() {
  const {push, navigation} = yield* getDependencies();
  yield* fork(watchRegistrationChanges);
  yield* takeLatest(toggleNotifications, applyNotificationToggle);
  yield* takeEvery(
    eventChannel<PushMessage>(emit => push.onMessage(emit), buffers.expanding()),
    showMessage,
  );
  yield* takeEvery(openNotifiedPost, ({payload: postId}) => navigation.navigate('PostDetail', {postId}));
}
