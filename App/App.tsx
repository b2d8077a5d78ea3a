import {createNavigationContainerRef} from '@react-navigation/native';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {MenuProvider} from 'react-native-popup-menu';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {CommonStyles, DarkPalette, LightPalette, PaletteContext} from './Theme';
import {ServicesContext} from './Helpers/ServicesContext';
import {i18n} from './Localization';
import type {StackRoutes} from './Navigators/Routes';
import type {Services} from './Services';
import {createAppStore} from './Stores/AppStore';
import {AppShell} from './Containers/AppShell/AppShell';

/** Returns the root component, with the store, saga dependencies and root task as properties. */
export function createApp(services: Services) {
  const navigation = createNavigationContainerRef<StackRoutes>();
  const appStore = createAppStore(services, navigation);

  function App() {
    const palette = useColorScheme() === 'dark' ? DarkPalette : LightPalette;
    return (
      <ServicesContext value={services}>
        <Provider store={appStore.store}>
          <I18nextProvider i18n={i18n}>
            <PaletteContext value={palette}>
              <GestureHandlerRootView style={CommonStyles.fill}>
                <SafeAreaProvider>
                  <KeyboardProvider>
                    <MenuProvider backHandler>
                      <StatusBar barStyle="dark-content" />
                      <AppShell navigation={navigation} />
                    </MenuProvider>
                  </KeyboardProvider>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </PaletteContext>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    );
  }

  return Object.assign(App, appStore);
}
