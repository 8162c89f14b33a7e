import { addCalendarDays } from '@/domain/statistics/series';

export const TODAY = '2026-05-20';

/** Converts `[daysAgo, weightKg]` pairs, oldest first, to a series that ends by `TODAY`. */
export function buildDailyWeights(...samples: number[][]) {
  return samples.map(([daysAgo, value]) => ({ date: addCalendarDays(TODAY, -daysAgo), value }));
}
