import type { ReactElement } from 'react';

import { SignInScreen } from '@/screens/onboarding/SignInScreen';
import { VerifyCodeScreen } from '@/screens/onboarding/VerifyCodeScreen';

import { informationScreens } from './informationScreens';
import { Stack, STACK_SCREEN_OPTIONS } from './Stack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export const SignInNavigator = (): ReactElement => (
  <ThemedNavigationContainer>
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      {informationScreens}
    </Stack.Navigator>
  </ThemedNavigationContainer>
);
