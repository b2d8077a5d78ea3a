import {createAppStore} from '../../App/Stores/AppStore';
import type {RootState} from '../../App/Stores';
import {selectAccountScope, selectLaunchStatus} from '../../App/Stores/Runtime/Selectors';
import type {SettingsState} from '../../App/Stores/Settings/InitialState';
import {createTestServices, type TestServices} from './createTestServices';
import {mergePersistedSettings, PERSISTED_SETTINGS_KEY} from './persistedSettings';
import {waitUntil} from './waitUntil';

export interface TestAppOptions {
  services?: TestServices;
  /** Stored before launch. Onboarding is complete unless this says otherwise. */
  settings?: Partial<SettingsState>;
}

const runningServices = new Set<TestServices>();

afterEach(() => {
  runningServices.forEach(services => services.faults.killProcess());
  runningServices.clear();
});

export function prepareServices({services = createTestServices(), settings}: TestAppOptions) {
  const {items} = services.keyValueStorage;
  items.set(PERSISTED_SETTINGS_KEY, mergePersistedSettings(settings, items.get(PERSISTED_SETTINGS_KEY)));
  runningServices.add(services);
  return services;
}

export function createAppHandle(services: TestServices, appStore: ReturnType<typeof createAppStore>) {
  const {store, dependencies, rootTask} = appStore;
  services.faults.onKill(() => void rootTask.then(task => task.cancel()));

  const toastMessages: string[] = [];
  let lastToastId: string | undefined;
  store.subscribe(() => {
    const {toast} = store.getState().runtime;
    if (toast && toast.id !== lastToastId) toastMessages.push(toast.message);
    lastToastId = toast?.id;
  });

  return {
    services,
    store,
    dependencies,
    toastMessages,
    dispatch: store.dispatch,
    getState: store.getState,
    getStorage: () => dependencies.scopeManager.openScope(selectAccountScope(store.getState())),
    waitForState: <Result>(select: (state: RootState) => Result) => waitUntil(() => select(store.getState())),
  };
}

/** Launches the store and sagas without screens. Navigation calls are recorded. The app is killed after the test. */
export async function startTestApp(options: TestAppOptions = {}) {
  const services = prepareServices(options);
  const navigation = {
    isReady: () => true,
    canGoBack: () => true,
    getCurrentRoute: jest.fn(),
    navigate: jest.fn(),
    goBack: jest.fn(),
    dispatch: jest.fn(),
  };
  const app = createAppHandle(services, createAppStore(services, navigation as never));
  await app.waitForState(state => selectLaunchStatus(state) !== 'loading');
  return {...app, navigation};
}
