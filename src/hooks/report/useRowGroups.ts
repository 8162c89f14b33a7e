import { useDeferredValue, useMemo, useState } from 'react';

import { createReportRow, type ReportEntry, type ReportRow } from '@/domain/statistics/reportRows';
import { useCalendarSettings } from '@/hooks/useCalendarSettings';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import type { Profile } from '@/types/profile';

/** A whole month. Only a day with many imported measurements has more rows. */
const PAGE_SIZE = 31;
/** Fills the screen of a large phone. */
const GROUP_SIZE = 16;
const NO_ENTRIES: ReportEntry[] = [];

interface RowGroups {
  rowGroups: ReportRow[][];
  hasMoreRows: boolean;
  showMoreRows(): void;
}

/** Formats `entries` from `startIndex` to `endIndex` (exclusive), in groups of `GROUP_SIZE`. */
function useFormattedGroups(
  entries: ReportEntry[],
  profile: Profile,
  startIndex: number,
  endIndex: number,
): ReportRow[][] {
  const formatter = useUnitFormatter();
  const { uses24HourClock } = useCalendarSettings();

  return useMemo(() => {
    const rows = entries
      .slice(startIndex, endIndex)
      .map((entry) => createReportRow(entry, { profile, formatter, uses24HourClock }));
    return Array.from({ length: Math.ceil(rows.length / GROUP_SIZE) }, (_, index) =>
      rows.slice(index * GROUP_SIZE, (index + 1) * GROUP_SIZE),
    );
  }, [entries, startIndex, endIndex, profile, formatter, uses24HourClock]);
}

/** Bounds the number of rendered rows, and updates those below the screen in a later render. */
export function useRowGroups(entries: ReportEntry[], profile: Profile): RowGroups {
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const deferredEntries = useDeferredValue(entries, NO_ENTRIES);
  const firstGroups = useFormattedGroups(entries, profile, 0, GROUP_SIZE);
  const laterGroups = useFormattedGroups(deferredEntries, profile, GROUP_SIZE, rowLimit);

  return {
    rowGroups: entries.length > GROUP_SIZE ? [...firstGroups, ...laterGroups] : firstGroups,
    hasMoreRows: entries.length > rowLimit,
    showMoreRows: () => setRowLimit(rowLimit + PAGE_SIZE),
  };
}
