import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useMemo, type ReactNode} from 'react';
import {useUnreadableRecordsToast} from '../components/StorageNotices';
import {useTasks} from '../contexts/TasksContext';
import {useRepositoryState} from '../contexts/useTaskState';
import {ActiveRunScreen} from '../screens/ActiveRun/ActiveRunScreen';
import {BackupScreen} from '../screens/BackupScreen';
import {CreatePaceShadowScreen} from '../screens/CreateShadow/CreatePaceShadowScreen';
import {CreateShadowScreen} from '../screens/CreateShadow/CreateShadowScreen';
import {ImportScreen} from '../screens/ImportScreen';
import {OnboardingScreen} from '../screens/Onboarding/OnboardingScreen';
import {ResultScreen} from '../screens/Result/ResultScreen';
import {LicencesScreen} from '../screens/Settings/LicencesScreen';
import {PrivacyScreen} from '../screens/Settings/PrivacyScreen';
import {ShadowDetailScreen} from '../screens/ShadowDetail/ShadowDetailScreen';
import {ChangeCharacterSheet} from '../screens/sheets/ChangeCharacterSheet';
import {DayRunsSheet} from '../screens/sheets/DayRunsSheet';
import {HeadStartSheet} from '../screens/sheets/HeadStartSheet';
import {NewShadowSheet} from '../screens/sheets/NewShadowSheet';
import {
  RenameRunSheet,
  RenameShadowSheet,
} from '../screens/sheets/RenameSheets';
import {RunTargetSheet} from '../screens/sheets/RunTargetSheet';
import {ShadowPickerSheet} from '../screens/sheets/ShadowPickerSheet';
import {useTheme} from '../theme/useTheme';
import {syncRouteWithRecorder} from './syncRouteWithRecorder';
import {syncSignalPreview} from './syncSignalPreview';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const {isDark, colors} = useTheme();
  const {recorder, locationMonitor} = useTasks();
  const navigator = useNavigationContainerRef<RootStackParamList>();
  const hasCompletedOnboarding = useRepositoryState(
    state => state.settings.hasCompletedOnboarding,
  );

  const navigationTheme = useMemo(() => {
    const theme = isDark ? DarkTheme : DefaultTheme;
    return {...theme, colors: {...theme.colors, background: colors.sheet}};
  }, [isDark, colors]);

  useUnreadableRecordsToast();
  useEffect(
    () => syncRouteWithRecorder(navigator, recorder),
    [navigator, recorder],
  );
  useEffect(
    () => syncSignalPreview(navigator, locationMonitor),
    [navigator, locationMonitor],
  );

  return (
    <NavigationContainer ref={navigator} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="ActiveRun"
              component={ActiveRunScreen}
              options={{gestureEnabled: false, animation: 'fade'}}
            />
            <Stack.Screen name="Result" component={ResultScreen} />
            <Stack.Screen name="CreateShadow" component={CreateShadowScreen} />
            <Stack.Screen
              name="CreatePaceShadow"
              component={CreatePaceShadowScreen}
            />
            <Stack.Screen name="ShadowDetail" component={ShadowDetailScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
            <Stack.Group
              screenOptions={{
                presentation: 'formSheet',
                sheetAllowedDetents: 'fitToContents',
                sheetGrabberVisible: true,
              }}>
              <Stack.Screen name="ShadowPicker" component={ShadowPickerSheet} />
              <Stack.Screen name="HeadStart" component={HeadStartSheet} />
              <Stack.Screen name="RunTarget" component={RunTargetSheet} />
              <Stack.Screen name="NewShadow" component={NewShadowSheet} />
              <Stack.Screen name="DayRuns" component={DayRunsSheet} />
              <Stack.Screen name="RenameRun" component={RenameRunSheet} />
              <Stack.Screen name="RenameShadow" component={RenameShadowSheet} />
              <Stack.Screen
                name="ChangeCharacter"
                component={ChangeCharacterSheet}
              />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
