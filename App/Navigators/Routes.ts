import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {DiaryEntry} from '../Models/DiaryEntry';

export type TabRoutes = {
  Measure: undefined;
  History: undefined;
  Map: {cellId: string} | undefined;
  Community: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Calibration: undefined;
  OvernightSetup: undefined;
  NightSummary: {nightId: string};
  SessionDetail: {sessionId: string};
  Diary: undefined;
  /** With an `id`, edits that entry; otherwise creates one from the given fields. */
  DiaryEntry: {entry: Partial<DiaryEntry>};
  LimitProfiles: undefined;
  ReportBuilder: {sessionIds: string[]};
  ReportPreview: undefined;
  SavedReports: undefined;
  CompareAreas: undefined;
  PostDetail: {postId: string};
  Compose: {postId: string} | undefined;
  CommunityRules: undefined;
  BlockedAuthors: undefined;
  Moderation: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

export type StackNavigation = NativeStackScreenProps<StackRoutes>['navigation'];
