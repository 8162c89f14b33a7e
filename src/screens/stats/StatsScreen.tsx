import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { PeriodSelector } from '@/components/periods/PeriodSelector';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { MetricChips } from '@/components/stats/MetricChips';
import { StatsContent } from '@/components/stats/StatsContent';
import { usePeriod } from '@/hooks/periods/usePeriod';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import type { MetricKey } from '@/types/measurement';

const PERIOD_UNITS = ['day', 'week', 'month', 'year', 'all'] as const;

export const StatsScreen = (): ReactElement => {
  const profile = useSelectedProfile();
  const period = usePeriod(profile.id, PERIOD_UNITS);
  const [metricKey, setMetricKey] = useState<MetricKey>('weightKg');

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <TabHeader title="Stats">
            <ProfileSwitcher />
          </TabHeader>
          <PeriodSelector period={period} />
          <MetricChips value={metricKey} onChange={setMetricKey} />
        </>
      }
    >
      <StatsContent key={profile.id} profileId={profile.id} metricKey={metricKey} period={period} />
    </Screen>
  );
};
