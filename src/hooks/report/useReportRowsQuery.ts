import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { createReportRow, type ReportRow } from '@/domain/statistics/reportRows';
import type { Period, PeriodSelection } from '@/hooks/periods/usePeriod';
import { useCalendarSettings } from '@/hooks/useCalendarSettings';
import type { DatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePrefetchingQuery } from '@/hooks/usePrefetchingQuery';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';
import { readReportEntries } from '@/services/statistics/readReportEntries';
import type { Profile } from '@/types/profile';

/** The query formats the rows, so that a prefetched period is ready to render. */
export function useReportRowsQuery(profile: Profile, period: Period): UseQueryResult<ReportRow[]> {
  const formatter = useUnitFormatter();
  const { uses24HourClock } = useCalendarSettings();

  const createQuery = useCallback(
    ({ range }: PeriodSelection): DatabaseQuery<ReportRow[]> => {
      const formatKey = [profile.sex, profile.birthDate, formatter.weightUnit, uses24HourClock];
      return {
        queryKey: ['reportRows', profile.id, range, formatKey],
        tableNames: [MEASUREMENTS_TABLE],
        async read(reader) {
          const entries = await readReportEntries(reader, profile.id, range);
          return entries.map((entry) =>
            createReportRow(entry, { profile, formatter, uses24HourClock }),
          );
        },
      };
    },
    [profile, formatter, uses24HourClock],
  );
  const listNextQueries = useCallback(
    () => period.listNextSelections().map(createQuery),
    [period, createQuery],
  );
  return usePrefetchingQuery(createQuery(period), listNextQueries);
}
