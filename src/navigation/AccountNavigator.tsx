import { useState, type ReactElement } from 'react';

import { GoalMonitor } from '@/components/goals/GoalMonitor';
import { HealthStoreSync } from '@/components/health/HealthStoreSync';
import { ErrorScreen } from '@/components/layout/ErrorScreen';
import { Screen } from '@/components/layout/Screen';
import { NotificationHandler } from '@/components/notifications/NotificationHandler';
import { WeighInListener } from '@/components/weighIn/WeighInListener';
import { useProfilesQuery, useSelectedProfileIdQuery } from '@/hooks/profiles/useProfiles';

import { MainStack } from './MainStack';
import { ProfileSetupNavigator } from './ProfileSetupNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export const AccountNavigator = (): ReactElement => {
  const profilesQuery = useProfilesQuery();
  const selectedProfileIdQuery = useSelectedProfileIdQuery();
  const [isNewAccount, setIsNewAccount] = useState(false);

  if (profilesQuery.isLoadingError)
    return <ErrorScreen onRetry={() => void profilesQuery.refetch()} />;
  if (profilesQuery.isPending || !selectedProfileIdQuery.isFetched) return <Screen />;
  if (profilesQuery.data.length === 0) {
    if (!isNewAccount) setIsNewAccount(true);
    return <ProfileSetupNavigator />;
  }

  return (
    <ThemedNavigationContainer>
      <MainStack initialRouteName={isNewAccount ? 'PairScale' : 'Tabs'} />
      <WeighInListener />
      <GoalMonitor />
      <HealthStoreSync />
      <NotificationHandler />
    </ThemedNavigationContainer>
  );
};
