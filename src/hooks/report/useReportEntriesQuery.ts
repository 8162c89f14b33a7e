import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ReportEntry } from '@/domain/statistics/reportRows';
import type { Period, PeriodSelection } from '@/hooks/periods/usePeriod';
import type { DatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePrefetchingQuery } from '@/hooks/usePrefetchingQuery';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';
import { readReportEntries } from '@/services/statistics/readReportEntries';

function createQuery(profileId: string, { range }: PeriodSelection): DatabaseQuery<ReportEntry[]> {
  return {
    queryKey: ['reportEntries', profileId, range],
    tableNames: [MEASUREMENTS_TABLE],
    read: (reader) => readReportEntries(reader, profileId, range),
  };
}

export function useReportEntriesQuery(
  profileId: string,
  period: Period,
): UseQueryResult<ReportEntry[]> {
  const listNextQueries = useCallback(
    () => period.listNextSelections().map((selection) => createQuery(profileId, selection)),
    [profileId, period],
  );
  return usePrefetchingQuery(createQuery(profileId, period), listNextQueries);
}
