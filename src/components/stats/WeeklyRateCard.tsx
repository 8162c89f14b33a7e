import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo, type ReactElement } from 'react';

import { formatForecastMonth, INSUFFICIENT_DATA_HINT } from '@/domain/goals/forecastText';
import { forecastGoal } from '@/domain/goals/goalForecast';
import { meetsTarget } from '@/domain/goals/goalProgress';
import { describeWeeklyRate } from '@/domain/statistics/chartText';
import type { WeightTrend } from '@/domain/statistics/weightTrend';
import { useToday } from '@/hooks/useClock';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import type { GoalStatus } from '@/services/goals/readGoalStatus';
import type { IconComponent } from '@/types/icon';

import { InsightCard } from './InsightCard';

const RATE_PERIOD_TEXT = 'Over the last 4 weeks.';

interface WeeklyRateCardProps {
  trend: WeightTrend;
  goalStatus: GoalStatus;
}

function getRateIcon(displayedRate: number): IconComponent {
  if (displayedRate === 0) return MoveRight;
  return displayedRate < 0 ? TrendingDown : TrendingUp;
}

/** Today's weekly rate and, with a goal, the month in which it is reached at that rate. */
export const WeeklyRateCard = memo(function WeeklyRateCard({
  trend,
  goalStatus: { goal, latestWeightKg },
}: WeeklyRateCardProps): ReactElement {
  const formatter = useUnitFormatter();
  const today = useToday();

  if (trend.weeklyRateKg === null) {
    return (
      <InsightCard icon={Hourglass} title="No weekly rate yet" subtitle={INSUFFICIENT_DATA_HINT} />
    );
  }

  function getSubtitle(): string {
    if (goal === null || meetsTarget(goal, latestWeightKg ?? goal.startKg)) return RATE_PERIOD_TEXT;
    const { date } = forecastGoal(goal, trend, today);
    if (date === null) return RATE_PERIOD_TEXT;
    const targetText = formatter.formatWeight(goal.targetKg);
    return `${RATE_PERIOD_TEXT} At this pace you reach ${targetText} in ${formatForecastMonth(date, today)}.`;
  }

  return (
    <InsightCard
      icon={getRateIcon(formatter.toDisplayValue('weightKg', trend.weeklyRateKg))}
      title={describeWeeklyRate(trend.weeklyRateKg, formatter)}
      subtitle={getSubtitle()}
    />
  );
});
