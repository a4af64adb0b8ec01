import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {HistoryScreen} from '../screens/History/HistoryScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {ShadowsScreen} from '../screens/Shadows/ShadowsScreen';
import {FloatingTabBar} from './FloatingTabBar';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Run" component={HomeScreen} />
      <Tab.Screen name="Shadows" component={ShadowsScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
