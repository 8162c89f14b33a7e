import type { ChartSeries } from '@/domain/statistics/chartGeometry';
import { calculateTrendLine, getTrendInputRange } from '@/domain/statistics/trend';
import type { SqlReader } from '@/services/database/Database';
import { listAverages } from '@/services/database/measurementAverages';

type ChartSelection = Pick<ChartSeries, 'metricKey' | 'range' | 'bucketSize'>;

/** Reads the points of one chart. Only weight has a trend line. */
export async function readChartSeries(
  reader: SqlReader,
  profileId: string,
  selection: ChartSelection,
): Promise<ChartSeries> {
  const { metricKey, range, bucketSize } = selection;
  const points = await listAverages(reader, profileId, metricKey, range, bucketSize);
  if (metricKey !== 'weightKg' || points.length === 0) {
    return { ...selection, points, trendPoints: [] };
  }
  const trendRange = getTrendInputRange(range);
  const dailyWeights = await listAverages(reader, profileId, metricKey, trendRange, 'day');
  return { ...selection, points, trendPoints: calculateTrendLine(dailyWeights, range, bucketSize) };
}
