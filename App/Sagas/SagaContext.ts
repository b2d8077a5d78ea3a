import type {NavigationContainerRefWithCurrent} from '@react-navigation/native';
import {call, getContext, put, select} from 'typed-redux-saga';

import type {StackRoutes} from '../Navigators/Routes';
import type {Services} from '../Services';
import type {BackendClient} from '../Services/Backend/BackendClient';
import type {ScopeManager} from '../Services/Storage/ScopeManager';
import {showToast} from '../Stores/Runtime/Actions';
import {selectAccountScope} from '../Stores/Runtime/Selectors';

export interface SagaDependencies extends Services {
  scopeManager: ScopeManager;
  backend: BackendClient;
  navigation: NavigationContainerRefWithCurrent<StackRoutes>;
}

export function* getDependencies() {
  return yield* getContext<SagaDependencies>('dependencies');
}

/** Call once per flow and keep the result, so that the whole flow stays in one scope. */
export function* getActiveStorage() {
  const {scopeManager} = yield* getDependencies();
  return yield* call(scopeManager.openScope, yield* select(selectAccountScope));
}

/** Tells the user `message` and logs the technical cause. */
export function* reportFailure(message: string, cause: unknown) {
  console.warn(message, cause);
  yield* put(showToast({severity: 'error', message}));
}

/** Does nothing when the user has already left the screen. */
export function* closeScreen(routeName: keyof StackRoutes) {
  const {navigation} = yield* getDependencies();
  if (navigation.getCurrentRoute()?.name === routeName) navigation.goBack();
}
