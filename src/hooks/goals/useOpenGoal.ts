import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext } from 'react';

import { useSelectProfile } from '@/hooks/profiles/useProfiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Returns a function that selects a profile and opens its goal, unless that goal is on screen. */
export function useOpenGoal(): (profileId: string) => void {
  const navigation = useAppNavigation();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const selectProfile = useSelectProfile();

  function isGoalOnScreen(profileId: string): boolean {
    const { name, params = {} } = navigationContainer?.getCurrentRoute() ?? {};
    return name === 'Goal' && 'profileId' in params && params.profileId === profileId;
  }

  return (profileId) => {
    selectProfile(profileId);
    // `navigate` would reuse another profile's Goal screen and discard its unsaved input.
    if (!isGoalOnScreen(profileId)) navigation.dispatch(StackActions.push('Goal', { profileId }));
  };
}
