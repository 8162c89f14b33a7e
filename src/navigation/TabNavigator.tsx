import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CommunityScreen } from '@/screens/community/CommunityScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MeScreen } from '@/screens/me/MeScreen';
import { ReportScreen } from '@/screens/report/ReportScreen';
import { StatsScreen } from '@/screens/stats/StatsScreen';
import type { TabParamList } from '@/types/navigation';

import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export const TabNavigator = (): ReactElement => (
  <Tab.Navigator
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <FloatingTabBar {...props} />}
  >
    <Tab.Screen name="Home" component={HomeScreen} />
    <Tab.Screen name="Report" component={ReportScreen} />
    <Tab.Screen name="Stats" component={StatsScreen} />
    <Tab.Screen name="Community" component={CommunityScreen} />
    <Tab.Screen name="Me" component={MeScreen} />
  </Tab.Navigator>
);
