import { daysInWeek } from 'date-fns/constants';

import { addCalendarDays, calculateMean, toEpochDay, type SeriesPoint } from './series';
import { calculateTrend } from './trend';

const RATE_WINDOW_DAYS = 28;
const MIN_RATE_DAY_COUNT = 4;
const MIN_RATE_SPAN_DAYS = 14;

/** A field is null when there are too few recent measurements for it. */
export interface WeightTrend {
  trendKg: number | null;
  weeklyRateKg: number | null;
}

/** Returns the least-squares slope of the last `RATE_WINDOW_DAYS` days, in kilograms per week. */
function calculateWeeklyRate(dailyWeights: readonly SeriesPoint[], today: string): number | null {
  const windowStart = addCalendarDays(today, 1 - RATE_WINDOW_DAYS);
  const samples = dailyWeights
    .filter(({ date }) => date >= windowStart)
    .map(({ date, value }) => ({ epochDay: toEpochDay(date), weightKg: value }));
  const epochDays = samples.map(({ epochDay }) => epochDay);
  const spanDays = Math.max(...epochDays) - Math.min(...epochDays);
  if (samples.length < MIN_RATE_DAY_COUNT || spanDays < MIN_RATE_SPAN_DAYS) return null;

  const meanEpochDay = calculateMean(epochDays);
  const meanWeightKg = calculateMean(samples.map(({ weightKg }) => weightKg));
  const covariance = calculateMean(
    samples.map(({ epochDay, weightKg }) => (epochDay - meanEpochDay) * (weightKg - meanWeightKg)),
  );
  const variance = calculateMean(epochDays.map((epochDay) => (epochDay - meanEpochDay) ** 2));
  return (covariance / variance) * daysInWeek;
}

/** Returns the trend weight and weekly rate on `today`. `dailyWeights` is chronological. */
export function calculateWeightTrend(
  dailyWeights: readonly SeriesPoint[],
  today: string,
): WeightTrend {
  return {
    trendKg: calculateTrend(dailyWeights).at(-1)?.value ?? null,
    weeklyRateKg: calculateWeeklyRate(dailyWeights, today),
  };
}
