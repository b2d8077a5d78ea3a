import {createNavigationContainerRef} from '@react-navigation/native';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {ServicesContext} from './Helpers/ServicesContext';
import {CommonStyles} from './Theme';
import {i18n} from './Localization';
import type {StackRoutes} from './Navigators/Routes';
import type {Services} from './Services';
import {createAppStore} from './Stores/AppStore';
import {PopupMenuProvider} from './Components/PopupMenuProvider';
import {AppShell} from './Containers/AppShell/AppShell';
import {PaletteProvider} from './Containers/AppShell/PaletteProvider';

/** Returns the root component, with the store, saga dependencies and root task as properties. */
export function createApp(services: Services) {
  const navigation = createNavigationContainerRef<StackRoutes>();
  const appStore = createAppStore(services, navigation);

  function App() {
    return (
      <ServicesContext value={services}>
        <Provider store={appStore.store}>
          <I18nextProvider i18n={i18n}>
            <PaletteProvider>
              <GestureHandlerRootView style={CommonStyles.fill}>
                <SafeAreaProvider>
                  <KeyboardProvider>
                    <PopupMenuProvider>
                      <AppShell navigation={navigation} />
                    </PopupMenuProvider>
                  </KeyboardProvider>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </PaletteProvider>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    );
  }

  return Object.assign(App, appStore);
}
