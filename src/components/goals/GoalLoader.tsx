import { useState, type ReactElement } from 'react';

import { ErrorCard } from '@/components/common/ErrorCard';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useGoalStatusQuery } from '@/hooks/goals/useGoalStatusQuery';
import type { Profile } from '@/types/profile';

import { GoalEditor } from './GoalEditor';
import { GoalSkeleton } from './GoalSkeleton';
import { RemoveGoalButton } from './RemoveGoalButton';

interface GoalLoaderProps {
  profile: Profile;
}

export const GoalLoader = ({ profile }: GoalLoaderProps): ReactElement => {
  const { data: status, isStale, isError, refetch } = useGoalStatusQuery(profile.id);
  // Home and Stats keep the query cached, so the initial `status` can predate the latest commit.
  // The flag stays true during later refetches, because unmounting the form would discard its input.
  const [hasLoaded, setHasLoaded] = useState(!isStale);
  if (!isStale && !hasLoaded) setHasLoaded(true);

  const header = (
    <ScreenHeader title={profile.isOwner ? 'Goal' : `${profile.name}’s goal`}>
      {status?.goal ? <RemoveGoalButton key={status.goal.id} goalId={status.goal.id} /> : null}
    </ScreenHeader>
  );

  if (hasLoaded && status) return <GoalEditor header={header} profile={profile} status={status} />;
  return (
    <Screen header={header}>
      {isError ? <ErrorCard onRetry={() => void refetch()} /> : <GoalSkeleton />}
    </Screen>
  );
};
