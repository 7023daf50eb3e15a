import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HomeScreen } from '@/app/screens/home/HomeScreen';
import { InsightsScreen } from '@/app/screens/insights/InsightsScreen';
import type { TabRoutes } from '@/app/screens/routes';
import { SettingsScreen } from '@/app/screens/settings/SettingsScreen';
import { TimelineScreen } from '@/app/screens/timeline/TimelineScreen';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
