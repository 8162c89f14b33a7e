import type { WeightTrend } from '@/domain/statistics/weightTrend';
import { useToday } from '@/hooks/useClock';
import { useFocusedDatabaseQuery } from '@/hooks/useFocusedDatabaseQuery';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';
import { readWeightTrend } from '@/services/statistics/readWeightTrend';

/** Returns today's trend of `profileId`, or undefined until it is loaded. */
export function useWeightTrend(profileId: string): WeightTrend | undefined {
  const today = useToday();

  return useFocusedDatabaseQuery({
    queryKey: ['weightTrend', profileId, today],
    tableNames: [MEASUREMENTS_TABLE],
    read: (reader) => readWeightTrend(reader, profileId, today),
  }).data;
}
