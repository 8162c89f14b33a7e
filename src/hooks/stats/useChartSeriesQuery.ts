import type { UseQueryResult } from '@tanstack/react-query';

import type { ChartSeries } from '@/domain/statistics/chartGeometry';
import type { BucketSize } from '@/domain/statistics/series';
import type { Period } from '@/hooks/periods/usePeriod';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { useFocusedDatabaseQuery } from '@/hooks/useFocusedDatabaseQuery';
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

/** Reads the selected profile's chart. Keeps the previous chart until the new one is loaded. */
export function useChartSeriesQuery(
  metricKey: MetricKey,
  { unit, range }: Period,
): UseQueryResult<ChartSeries> {
  const profileId = useSelectedProfile().id;
  const selection = { metricKey, range, bucketSize: BUCKET_SIZES[unit] };

  return useFocusedDatabaseQuery({
    queryKey: ['chartSeries', profileId, selection],
    tableNames: [MEASUREMENTS_TABLE],
    read: (reader) => readChartSeries(reader, profileId, selection),
    keepsPreviousData: true,
  });
}
