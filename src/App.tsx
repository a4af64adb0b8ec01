import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ToastHost} from './components/Toasts';
import {ServicesProvider} from './contexts/ServicesContext';
import {TasksProvider} from './contexts/TasksContext';
import {RootNavigator} from './navigation/RootNavigator';
import {LaunchGate} from './screens/LaunchGate';
import type {Services} from './services/types';

export function App({services}: {services: Services}): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesProvider value={services}>
          <TasksProvider>
            <LaunchGate>
              <RootNavigator />
            </LaunchGate>
          </TasksProvider>
        </ServicesProvider>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
