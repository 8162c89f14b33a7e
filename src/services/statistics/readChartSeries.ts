import type { ChartSeries } from '@/domain/statistics/chartGeometry';
import type { SeriesPoint } from '@/domain/statistics/series';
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
  const readPoints = (): Promise<SeriesPoint[]> =>
    listAverages(reader, profileId, metricKey, range, bucketSize);
  if (metricKey !== 'weightKg')
    return { ...selection, points: await readPoints(), trendPoints: [] };

  const trendRange = getTrendInputRange(range);
  const dailyWeights = await listAverages(reader, profileId, metricKey, trendRange, 'day');
  const points =
    bucketSize === 'day'
      ? dailyWeights.filter(({ date }) => date >= range.firstDate)
      : await readPoints();
  return { ...selection, points, trendPoints: calculateTrendLine(dailyWeights, range, bucketSize) };
}
