import { daysInWeek } from 'date-fns/constants';

import { addCalendarDays } from '@/domain/statistics/series';
import type { WeightTrend } from '@/domain/statistics/weightTrend';
import { roundHalfUp } from '@/domain/units/rounding';

import { isLossGoal, type GoalWeights } from './goalProgress';

const MAX_FORECAST_DAYS = 730;

export type NoForecastReason = 'insufficientData' | 'steady' | 'movingAway' | 'tooSlow';

export type GoalForecast = { date: string } | { date: null; reason: NoForecastReason };

/** Extrapolates from `trendKg` on `today` at `weeklyRateKg`. The earliest result is tomorrow. */
export function forecastGoal(
  goal: GoalWeights,
  { trendKg, weeklyRateKg }: WeightTrend,
  today: string,
): GoalForecast {
  if (trendKg === null || weeklyRateKg === null) return { date: null, reason: 'insufficientData' };
  const approachesTarget = isLossGoal(goal) ? weeklyRateKg < 0 : weeklyRateKg > 0;
  if (!approachesTarget) {
    return { date: null, reason: roundHalfUp(weeklyRateKg, 1) === 0 ? 'steady' : 'movingAway' };
  }

  const remainingDays = Math.round(((goal.targetKg - trendKg) / weeklyRateKg) * daysInWeek);
  if (remainingDays > MAX_FORECAST_DAYS) return { date: null, reason: 'tooSlow' };
  return { date: addCalendarDays(today, Math.max(remainingDays, 1)) };
}
