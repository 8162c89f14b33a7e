import type { DateRange } from '@/domain/statistics/periods';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { useFocusedDatabaseQuery } from '@/hooks/useFocusedDatabaseQuery';
import { listAverages } from '@/services/database/measurementAverages';
import { getHistoryRange } from '@/services/database/measurementDates';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';

/** Returns the dates of the profile's first and last measurement; undefined until loaded. */
export function useHistoryRange(profileId: string): DateRange | null | undefined {
  return useFocusedDatabaseQuery({
    queryKey: ['historyRange', profileId],
    tableNames: [MEASUREMENTS_TABLE],
    read: (reader) => getHistoryRange(reader, profileId),
  }).data;
}

/** Returns the dates in `range` on which the selected profile has a measurement. */
export function useMeasurementDates(range: DateRange): string[] {
  const profileId = useSelectedProfile().id;
  const { data: dailyWeights = [] } = useFocusedDatabaseQuery({
    queryKey: ['dailyWeights', profileId, range],
    tableNames: [MEASUREMENTS_TABLE],
    read: (reader) => listAverages(reader, profileId, 'weightKg', range, 'day'),
  });
  return dailyWeights.map(({ date }) => date);
}
