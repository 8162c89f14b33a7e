import type { ReactElement } from 'react';

import { BlockedAuthorsScreen } from '@/screens/community/BlockedAuthorsScreen';
import { ComposePostScreen } from '@/screens/community/ComposePostScreen';
import { PostDetailScreen } from '@/screens/community/PostDetailScreen';
import { GoalScreen } from '@/screens/home/GoalScreen';
import { MeasurementDetailScreen } from '@/screens/home/MeasurementDetailScreen';
import { WeightEntryScreen } from '@/screens/home/WeightEntryScreen';
import { AboutScreen } from '@/screens/me/AboutScreen';
import { AccountScreen } from '@/screens/me/AccountScreen';
import { AppearanceScreen } from '@/screens/me/AppearanceScreen';
import { FamilyScreen } from '@/screens/me/FamilyScreen';
import { ImportScreen } from '@/screens/me/ImportScreen';
import { ImportExportScreen } from '@/screens/me/ImportExportScreen';
import { LinkedAppsScreen } from '@/screens/me/LinkedAppsScreen';
import { MyScaleScreen } from '@/screens/me/MyScaleScreen';
import { NotificationsScreen } from '@/screens/me/NotificationsScreen';
import { ProfileEditScreen } from '@/screens/me/ProfileEditScreen';
import { ShopScreen } from '@/screens/me/ShopScreen';
import { UnitsScreen } from '@/screens/me/UnitsScreen';
import { PairScaleScreen } from '@/screens/onboarding/PairScaleScreen';

import { informationScreens } from './informationScreens';
import { Stack, STACK_SCREEN_OPTIONS } from './Stack';
import { TabNavigator } from './TabNavigator';

interface MainStackProps {
  initialRouteName: 'Tabs' | 'PairScale';
}

export const MainStack = ({ initialRouteName }: MainStackProps): ReactElement => (
  <Stack.Navigator initialRouteName={initialRouteName} screenOptions={STACK_SCREEN_OPTIONS}>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen
      name="PairScale"
      component={PairScaleScreen}
      initialParams={{ isOnboarding: true }}
    />
    <Stack.Screen name="MeasurementDetail" component={MeasurementDetailScreen} />
    <Stack.Screen name="WeightEntry" component={WeightEntryScreen} />
    <Stack.Screen name="Goal" component={GoalScreen} />
    <Stack.Screen name="ComposePost" component={ComposePostScreen} />
    <Stack.Screen name="PostDetail" component={PostDetailScreen} />
    <Stack.Screen name="BlockedAuthors" component={BlockedAuthorsScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="Family" component={FamilyScreen} />
    <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
    <Stack.Screen name="MyScale" component={MyScaleScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="LinkedApps" component={LinkedAppsScreen} />
    <Stack.Screen name="Units" component={UnitsScreen} />
    <Stack.Screen name="Appearance" component={AppearanceScreen} />
    <Stack.Screen name="ImportExport" component={ImportExportScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Shop" component={ShopScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    {informationScreens}
  </Stack.Navigator>
);
