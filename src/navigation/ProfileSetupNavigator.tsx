import type { ReactElement } from 'react';

import { ProfileSetupScreen } from '@/screens/onboarding/ProfileSetupScreen';

import { informationScreens } from './informationScreens';
import { Stack, STACK_SCREEN_OPTIONS } from './Stack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export const ProfileSetupNavigator = (): ReactElement => (
  <ThemedNavigationContainer>
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      {informationScreens}
    </Stack.Navigator>
  </ThemedNavigationContainer>
);
