import type {
  NavigationContainerRef,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Run: undefined;
  Shadows: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ActiveRun: undefined;
  Result: {runId: string; isJustFinished?: boolean};
  CreateShadow: {runId: string};
  CreatePaceShadow: undefined;
  ShadowDetail: {shadowId: string};
  Import: undefined;
  Backup: undefined;
  Privacy: undefined;
  Licences: undefined;
  ShadowPicker: undefined;
  HeadStart: undefined;
  RunTarget: undefined;
  NewShadow: undefined;
  DayRuns: {dayText: string; runIds: string[]};
  RenameRun: {runId: string};
  RenameShadow: {shadowId: string};
  ChangeCharacter: {shadowId: string};
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootNavigatorRef = NavigationContainerRef<RootStackParamList>;

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
