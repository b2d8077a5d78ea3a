import type {UnknownAction} from '@reduxjs/toolkit';
import {AppState} from 'react-native';
import {buffers, eventChannel} from 'redux-saga';

import {setForeground, setNetworkStatus} from '../Stores/Runtime/Actions';
import {forwardActions} from './ActionForwarding';
import {getDependencies} from './SagaContext';

export function* watchDeviceState() {
  const {networkStatus} = yield* getDependencies();
  const actionChannel = eventChannel<UnknownAction>(emit => {
    // `inactive` (an iOS system prompt or the app switcher) is still visible.
    const subscription = AppState.addEventListener('change', state => emit(setForeground(state !== 'background')));
    const unsubscribe = networkStatus.subscribe(status => emit(setNetworkStatus(status)));
    return () => {
      subscription.remove();
      unsubscribe();
    };
  }, buffers.expanding());
  yield* forwardActions(actionChannel);
}
