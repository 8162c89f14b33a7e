import type { ReactElement } from 'react';

import { DIAL_CARD_HEIGHT } from '@/components/brand/DialCard';
import { ErrorCard } from '@/components/common/ErrorCard';
import { Skeleton } from '@/components/common/Skeleton';
import { GoalEditor } from '@/components/goals/GoalEditor';
import { RemoveGoalButton } from '@/components/goals/RemoveGoalButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useGoalStatusQuery } from '@/hooks/goals/useGoalStatusQuery';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { RADIUS } from '@/theme';

export const GoalScreen = (): ReactElement => {
  const profile = useSelectedProfile();
  const { data: status, isError, refetch } = useGoalStatusQuery();
  const header = (
    <ScreenHeader title={profile.isOwner ? 'Goal' : `${profile.name}’s goal`}>
      {status?.goal ? <RemoveGoalButton key={status.goal.id} goalId={status.goal.id} /> : null}
    </ScreenHeader>
  );

  if (status) return <GoalEditor key={profile.id} header={header} status={status} />;
  return (
    <Screen header={header}>
      {isError ? (
        <ErrorCard onRetry={() => void refetch()} />
      ) : (
        <Skeleton height={DIAL_CARD_HEIGHT} borderRadius={RADIUS.sheet} />
      )}
    </Screen>
  );
};
