import type { WeightTrend } from '@/domain/statistics/weightTrend';
import { useToday } from '@/hooks/useClock';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { useFocusedDatabaseQuery } from '@/hooks/useFocusedDatabaseQuery';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';
import { readWeightTrend } from '@/services/statistics/readWeightTrend';

/** Returns today's trend of the selected profile, or undefined until it is loaded. */
export function useWeightTrend(): WeightTrend | undefined {
  const profileId = useSelectedProfile().id;
  const today = useToday();

  return useFocusedDatabaseQuery({
    queryKey: ['weightTrend', profileId, today],
    tableNames: [MEASUREMENTS_TABLE],
    read: (reader) => readWeightTrend(reader, profileId, today),
  }).data;
}
