import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {useAppSelector} from '../Stores/Hooks';
import {selectAccountScope} from '../Stores/Runtime/Selectors';
import type {StackRoutes} from './Routes';
import {BlockedAuthorsScreen} from '../Containers/BlockedAuthorsScreen/BlockedAuthorsScreen';
import {CalibrationScreen} from '../Containers/CalibrationScreen/CalibrationScreen';
import {CommunityRulesScreen} from '../Containers/CommunityRulesScreen/CommunityRulesScreen';
import {CompareAreasScreen} from '../Containers/CompareAreasScreen/CompareAreasScreen';
import {ComposeScreen} from '../Containers/ComposeScreen/ComposeScreen';
import {DiaryScreen} from '../Containers/DiaryScreen/DiaryScreen';
import {DiaryEntryScreen} from '../Containers/DiaryEntryScreen/DiaryEntryScreen';
import {LimitProfilesScreen} from '../Containers/LimitProfilesScreen/LimitProfilesScreen';
import {ModerationScreen} from '../Containers/ModerationScreen/ModerationScreen';
import {NightSummaryScreen} from '../Containers/NightSummaryScreen/NightSummaryScreen';
import {OvernightSetupScreen} from '../Containers/OvernightSetupScreen/OvernightSetupScreen';
import {PostDetailScreen} from '../Containers/PostDetailScreen/PostDetailScreen';
import {ReportBuilderScreen} from '../Containers/ReportBuilderScreen/ReportBuilderScreen';
import {ReportPreviewScreen} from '../Containers/ReportPreviewScreen/ReportPreviewScreen';
import {SavedReportsScreen} from '../Containers/SavedReportsScreen/SavedReportsScreen';
import {SessionDetailScreen} from '../Containers/SessionDetailScreen/SessionDetailScreen';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();
// From iOS 26 a swipe anywhere goes back by default, also one that drags along a chart or slider.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

export function StackNavigator() {
  const accountScope = useAppSelector(selectAccountScope);
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Calibration" component={CalibrationScreen} />
      <Stack.Screen name="OvernightSetup" component={OvernightSetupScreen} />
      <Stack.Screen name="LimitProfiles" component={LimitProfilesScreen} />
      <Stack.Screen name="CompareAreas" component={CompareAreasScreen} />
      <Stack.Screen name="PostDetail" component={PostDetailScreen} />
      <Stack.Screen name="Compose" component={ComposeScreen} />
      <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
      {/* A changed key closes the screens that show the previous scope's data. */}
      <Stack.Group navigationKey={accountScope}>
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="ReportBuilder" component={ReportBuilderScreen} />
        <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
        <Stack.Screen name="SavedReports" component={SavedReportsScreen} />
        <Stack.Screen name="Diary" component={DiaryScreen} />
        <Stack.Screen name="DiaryEntry" component={DiaryEntryScreen} />
        <Stack.Screen name="NightSummary" component={NightSummaryScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Screen name="BlockedAuthors" component={BlockedAuthorsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
