import {act, configure, render, waitFor} from '@testing-library/react-native';

import {createApp} from '../../App/App';
import type {RootState} from '../../App/Stores';
import {selectLaunchStatus} from '../../App/Stores/Runtime/Selectors';
import {createAppHandle, prepareServices, type TestAppOptions} from './startTestApp';

configure({asyncUtilTimeout: 15_000});

// Sagas update the store on their own schedule, outside any act() scope; tests wait with `findBy` and `waitFor`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Renders the whole app. Query it with `screen` from Testing Library. */
export async function renderTestApp(options: TestAppOptions = {}) {
  const services = prepareServices(options);
  const App = createApp(services);
  const app = createAppHandle(services, App);
  const {navigation} = App.dependencies;
  const waitForState = <Result,>(select: (state: RootState) => Result) =>
    waitFor(() => {
      const result = select(app.getState());
      expect(result).toBeTruthy();
      return result;
    });

  render(<App />);
  await waitForState(state => selectLaunchStatus(state) !== 'loading');
  await act(async () => undefined);
  return {
    ...app,
    navigation,
    waitForState,
    dispatch: action => act(() => void app.dispatch(action)),
    openScreen: (name: string, parameters?: object) =>
      act(async () => navigation.navigate(...([name, parameters] as never))),
  };
}
