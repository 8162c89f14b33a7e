import type { UseQueryResult } from '@tanstack/react-query';

import type { DateRange } from '@/domain/statistics/periods';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getHistoryExtent, type HistoryExtent } from '@/services/database/historyQueries';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';

export function useHistoryExtent(
  profileIds: string[],
  range: DateRange | null,
): UseQueryResult<HistoryExtent | null> {
  return useDatabaseQuery({
    queryKey: ['historyExtent', profileIds, range],
    tableNames: [MEASUREMENTS_TABLE],
    read: (reader) => getHistoryExtent(reader, profileIds, range),
    keepsPreviousData: true,
  });
}
