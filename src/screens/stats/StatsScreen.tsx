import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { MetricChips } from '@/components/stats/MetricChips';
import { StatsContent } from '@/components/stats/StatsContent';
import { usePeriod } from '@/hooks/periods/usePeriod';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import type { MetricKey } from '@/types/measurement';

const PERIOD_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
] as const;

export const StatsScreen = (): ReactElement => {
  const profile = useSelectedProfile();
  const period = usePeriod();
  const [metricKey, setMetricKey] = useState<MetricKey>('weightKg');

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <TabHeader title="Stats">
            <ProfileSwitcher />
          </TabHeader>
          <SegmentedControl
            label="Period"
            options={PERIOD_OPTIONS}
            value={period.unit}
            onChange={period.selectUnit}
          />
          <MetricChips value={metricKey} onChange={setMetricKey} />
        </>
      }
    >
      <StatsContent key={profile.id} metricKey={metricKey} period={period} />
    </Screen>
  );
};
