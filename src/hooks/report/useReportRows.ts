import { useMemo } from 'react';

import type { DateRange } from '@/domain/statistics/periods';
import { createReportRow, type ReportRow } from '@/domain/statistics/reportRows';
import { useSelectedProfile } from '@/hooks/profiles/useProfiles';
import { useCalendarSettings } from '@/hooks/useCalendarSettings';
import { useFocusedDatabaseQuery } from '@/hooks/useFocusedDatabaseQuery';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';
import { readReportEntries } from '@/services/statistics/readReportEntries';

interface ReportRowsResult {
  /** Undefined until the first period is loaded. */
  rows: ReportRow[] | undefined;
  isError: boolean;
  retryQuery(): void;
}

/** Returns the selected profile's table rows for `range`, in the user's units. */
export function useReportRows(range: DateRange): ReportRowsResult {
  const profile = useSelectedProfile();
  const formatter = useUnitFormatter();
  const { uses24HourClock } = useCalendarSettings();
  const {
    data: entries,
    isError,
    refetch,
  } = useFocusedDatabaseQuery({
    queryKey: ['reportEntries', profile.id, range],
    tableNames: [MEASUREMENTS_TABLE],
    read: (reader) => readReportEntries(reader, profile.id, range),
    keepsPreviousData: true,
  });

  const rows = useMemo(
    () => entries?.map((entry) => createReportRow(entry, { profile, formatter, uses24HourClock })),
    [entries, profile, formatter, uses24HourClock],
  );
  return { rows, isError, retryQuery: () => void refetch() };
}
