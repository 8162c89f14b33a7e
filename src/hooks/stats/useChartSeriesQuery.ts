import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { METRIC_KEYS } from '@/constants/metrics';
import type { ChartSeries } from '@/domain/statistics/chartGeometry';
import type { BucketSize } from '@/domain/statistics/series';
import type { Period, PeriodSelection } from '@/hooks/periods/usePeriod';
import type { DatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePrefetchingQuery } from '@/hooks/usePrefetchingQuery';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';
import { readChartSeries } from '@/services/statistics/readChartSeries';
import type { MetricKey } from '@/types/measurement';

const BUCKET_SIZES: Record<Period['unit'], BucketSize> = {
  day: 'hour',
  week: 'day',
  month: 'day',
  year: 'month',
  all: 'month',
};

function createQuery(
  profileId: string,
  metricKey: MetricKey,
  { unit, range }: PeriodSelection,
): DatabaseQuery<ChartSeries> {
  const selection = { metricKey, range, bucketSize: BUCKET_SIZES[unit] };
  return {
    queryKey: ['chartSeries', profileId, selection],
    tableNames: [MEASUREMENTS_TABLE],
    read: (reader) => readChartSeries(reader, profileId, selection),
  };
}

export function useChartSeriesQuery(
  profileId: string,
  metricKey: MetricKey,
  period: Period,
): UseQueryResult<ChartSeries> {
  const listNextQueries = useCallback(
    () => [
      ...period
        .listNextSelections()
        .map((selection) => createQuery(profileId, metricKey, selection)),
      ...METRIC_KEYS.map((key) => createQuery(profileId, key, period)),
    ],
    [profileId, metricKey, period],
  );
  return usePrefetchingQuery(createQuery(profileId, metricKey, period), listNextQueries);
}
