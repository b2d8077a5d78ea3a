import {configureStore, Tuple} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import createSagaMiddleware, {type Task} from 'redux-saga';

import {createRootReducer} from '.';
import {i18n} from '../Localization';
import {runRootSaga} from '../Sagas';
import type {SagaDependencies} from '../Sagas/SagaContext';
import type {Services} from '../Services';
import {createBackendClient} from '../Services/Backend/BackendClient';
import {createScopeManager} from '../Services/Storage/ScopeManager';
import {showToast} from './Runtime/Actions';

export function createAppStore(services: Services, navigation: SagaDependencies['navigation']) {
  const dependencies: SagaDependencies = {
    ...services,
    navigation,
    scopeManager: createScopeManager(services, count => {
      store.dispatch(showToast({severity: 'info', message: i18n.t('measure.recovered', {count})}));
    }),
    backend: createBackendClient(services),
  };
  const sagaMiddleware = createSagaMiddleware({context: {dependencies}});
  const store = configureStore({
    reducer: createRootReducer(services.keyValueStorage),
    middleware: () => new Tuple(sagaMiddleware),
    devTools: false,
  });
  // Sagas read the persisted settings, so they start after rehydration.
  const rootTask = new Promise<Task>(resolve => {
    persistStore(store, null, () => resolve(sagaMiddleware.run(runRootSaga)));
  });
  return {store, dependencies, rootTask};
}
