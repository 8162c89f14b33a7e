import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { DialCard } from '@/components/brand/DialCard';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { SyncBadge } from '@/components/common/SyncBadge';
import { SyncFailureNotice } from '@/components/measurements/SyncFailureNotice';
import { InsightCard } from '@/components/stats/InsightCard';
import { SummaryCard } from '@/components/stats/SummaryCard';
import {
  calculateGoalPercent,
  formatRemainingWeight,
  meetsTarget,
} from '@/domain/goals/goalProgress';
import { formatCalendarDate } from '@/domain/time/dateFormatting';
import { toCalendarDate } from '@/domain/time/localTime';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { retryFailedRow } from '@/services/database/outbox';
import { GOALS_TABLE } from '@/services/database/tableNames';
import type { Goal } from '@/types/goal';
import type { WithSyncState } from '@/types/sync';

import { GoalForecastCard } from './GoalForecastCard';

interface GoalOverviewProps {
  goal: WithSyncState<Goal>;
  currentKg: number;
}

function getReachedTitle({ reachedAt }: Goal): string {
  if (reachedAt === null) return 'You’re at your target';
  return `Reached on ${formatCalendarDate(toCalendarDate(new Date(reachedAt)))}`;
}

export const GoalOverview = ({ goal, currentKg }: GoalOverviewProps): ReactElement => {
  const formatter = useUnitFormatter();
  const percent = calculateGoalPercent(goal, currentKg);
  const syncRetry = useDatabaseMutation((transaction) =>
    retryFailedRow(transaction, GOALS_TABLE, goal.id),
  );

  return (
    <>
      {goal.syncState === 'failed' ? (
        <SyncFailureNotice syncError={goal.syncError} onRetry={() => syncRetry.mutate()} />
      ) : null}
      <DialCard position={percent / 100} chips={<SyncBadge syncState={goal.syncState} />}>
        <AppText variant="dial" color="onBrand">{`${percent}%`}</AppText>
        <Badge tone="onBrand" label={formatRemainingWeight(goal, currentKg, formatter)} />
      </DialCard>
      <SummaryCard
        items={[
          { label: 'Start', parts: formatter.getQuantityParts('weightKg', goal.startKg) },
          { label: 'Current', parts: formatter.getQuantityParts('weightKg', currentKg) },
          { label: 'Target', parts: formatter.getQuantityParts('weightKg', goal.targetKg) },
        ]}
      />
      {meetsTarget(goal, currentKg) ? (
        <InsightCard
          icon={Trophy}
          title={getReachedTitle(goal)}
          subtitle="Keep it, or enter a new target below."
        />
      ) : (
        <GoalForecastCard goal={goal} />
      )}
    </>
  );
};
