import { getTrendInputRange } from '@/domain/statistics/trend';
import { calculateWeightTrend, type WeightTrend } from '@/domain/statistics/weightTrend';
import type { SqlReader } from '@/services/database/Database';
import { listAverages } from '@/services/database/measurementAverages';

export async function readWeightTrend(
  reader: SqlReader,
  profileId: string,
  today: string,
): Promise<WeightTrend> {
  const range = getTrendInputRange({ firstDate: today, lastDate: today });
  const dailyWeights = await listAverages(reader, profileId, 'weightKg', range, 'day');
  return calculateWeightTrend(dailyWeights, today);
}
