import type { ChartSeries } from '@/domain/statistics/chartGeometry';
import { calculateMean } from '@/domain/statistics/series';
import { averageByMonth } from '@/domain/statistics/trend';
import { getLocalDate } from '@/domain/time/localTime';

import { chooseBucketSize } from './dateRanges';
import type { DuplicateRow } from './DuplicateIndex';
import type { ImportPlan, ProfileRows } from './planImport';
import { chainSteps, forEachInSteps, type Steps } from './steps';

export interface ProfilePreview {
  profileName: string;
  weightSeries: ChartSeries;
}

export interface PlanSummary {
  newCount: number;
  /** The new rows that have no time of day. */
  dateOnlyCount: number;
  duplicateRows: DuplicateRow[];
  profilePreviews: ProfilePreview[];
}

function* createProfilePreview({ target, rows }: ProfileRows): Steps<ProfilePreview> {
  const weightsByDate = new Map<string, number[]>();
  yield* forEachInSteps(rows, (timedRow) => {
    const date = getLocalDate(timedRow);
    const weights = weightsByDate.get(date) ?? [];
    weights.push(timedRow.row.weightKg);
    weightsByDate.set(date, weights);
  });

  const dates = [...weightsByDate.keys()].sort();
  const range = { firstDate: dates[0] ?? '', lastDate: dates.at(-1) ?? '' };
  const dailyPoints = dates.map((date) => ({
    date,
    value: calculateMean(weightsByDate.get(date) ?? []),
  }));
  const isMonthly = chooseBucketSize(range) === 'month';
  return {
    profileName: target.profile.name,
    weightSeries: {
      metricKey: 'weightKg',
      range,
      bucketSize: isMonthly ? 'month' : 'day',
      points: isMonthly ? averageByMonth(dailyPoints) : dailyPoints,
      trendPoints: [],
    },
  };
}

export function* summarizePlan({
  groups,
  newCount,
  duplicateRows,
}: ImportPlan): Steps<PlanSummary> {
  const profilePreviews: ProfilePreview[] = [];
  let dateOnlyCount = 0;
  yield* chainSteps(groups, function* (group) {
    profilePreviews.push(yield* createProfilePreview(group));
    dateOnlyCount += group.rows.filter(({ row }) => 'localDate' in row).length;
  });
  return { newCount, dateOnlyCount, duplicateRows, profilePreviews };
}
