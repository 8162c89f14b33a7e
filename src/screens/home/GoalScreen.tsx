import type { ReactElement } from 'react';

import { GoalLoader } from '@/components/goals/GoalLoader';
import { useOwnerProfile, useProfiles } from '@/hooks/profiles/useProfiles';
import type { StackScreenProps } from '@/types/navigation';

/** Takes the profile from the route, because a weigh-in can change the selected one at any time. */
export const GoalScreen = ({ route }: StackScreenProps<'Goal'>): ReactElement => {
  const owner = useOwnerProfile();
  const profile = useProfiles().find(({ id }) => id === route.params.profileId) ?? owner;

  return <GoalLoader key={profile.id} profile={profile} />;
};
