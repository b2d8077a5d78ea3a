import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {LightPalette, usePalette} from '../../Theme';
import type {SagaDependencies} from '../../Sagas/SagaContext';
import {retryLaunch} from '../../Stores/Runtime/Actions';
import {selectLaunchStatus} from '../../Stores/Runtime/Selectors';
import {selectSettings} from '../../Stores/Settings/Selectors';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {ErrorView, LoadingView} from '../../Components/StatusView';
import {StackNavigator} from '../../Navigators/StackNavigator';
import {AccountDialogs} from '../AccountDialogs/AccountDialogs';
import {OnboardingScreen} from '../OnboardingScreen/OnboardingScreen';
import {ToastHost} from './ToastHost';

export function AppShell({navigation}: Pick<SagaDependencies, 'navigation'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const palette = usePalette();
  const launchStatus = useAppSelector(selectLaunchStatus);
  const hasCompletedOnboarding = useAppSelector(state => selectSettings(state).hasCompletedOnboarding);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette !== LightPalette,
      colors: {
        primary: palette.link,
        background: palette.background,
        card: palette.background,
        text: palette.text,
        border: palette.separator,
        notification: palette.danger,
      },
    }),
    [palette],
  );

  if (launchStatus !== 'ready') {
    return (
      <ScreenLayout title={t('common.appName')}>
        {launchStatus === 'loading' ? (
          <LoadingView />
        ) : (
          <ErrorView message={t(`launch.${launchStatus}`)} onRetry={() => dispatch(retryLaunch())} />
        )}
      </ScreenLayout>
    );
  }
  return (
    <NavigationContainer ref={navigation} theme={theme} documentTitle={{enabled: false}}>
      {hasCompletedOnboarding ? <StackNavigator /> : <OnboardingScreen />}
      <AccountDialogs />
      <ToastHost />
    </NavigationContainer>
  );
}
