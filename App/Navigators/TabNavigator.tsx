import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Sizes, Typography, usePalette} from '../Theme';
import type {TabRoutes} from './Routes';
import {Icon, type IconName} from '../Components/Icon';
import {CommunityScreen} from '../Containers/CommunityScreen/CommunityScreen';
import {HistoryScreen} from '../Containers/HistoryScreen/HistoryScreen';
import {MapScreen} from '../Containers/MapScreen/MapScreen';
import {MeasureScreen} from '../Containers/MeasureScreen/MeasureScreen';
import {SettingsScreen} from '../Containers/SettingsScreen/SettingsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Measure: 'gauge',
  History: 'history',
  Map: 'map-outline',
  Community: 'forum-outline',
  Settings: 'cog-outline',
};

export function TabNavigator() {
  const {t} = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({route}) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarIcon: ({focused}) => <Icon name={TAB_ICONS[route.name]} colour={focused ? 'link' : 'secondaryText'} />,
        tabBarActiveTintColor: palette.link,
        tabBarActiveBackgroundColor: palette.brandTint,
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: Typography.tabLabel,
        tabBarStyle: {height: Sizes.appBarHeight + insets.bottom},
      })}
    >
      <Tab.Screen name="Measure" component={MeasureScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
