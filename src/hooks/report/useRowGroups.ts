import { useDeferredValue, useMemo, useState } from 'react';

import type { ReportRow } from '@/domain/statistics/reportRows';

/** A whole month. Only a day with many imported measurements has more rows. */
const PAGE_SIZE = 31;
/** Fills the screen of a large phone. */
const GROUP_SIZE = 15;
const NO_GROUPS: ReportRow[][] = [];

interface RowGroups {
  rowGroups: ReportRow[][];
  hasMoreRows: boolean;
  showMoreRows(): void;
}

function splitIntoGroups(rows: ReportRow[]): ReportRow[][] {
  return Array.from({ length: Math.ceil(rows.length / GROUP_SIZE) }, (_, index) =>
    rows.slice(index * GROUP_SIZE, (index + 1) * GROUP_SIZE),
  );
}

/** Bounds the number of rendered rows, and updates those below the screen in a later render. */
export function useRowGroups(rows: ReportRow[]): RowGroups {
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const groups = useMemo(() => splitIntoGroups(rows.slice(0, rowLimit)), [rows, rowLimit]);
  const deferredGroups = useDeferredValue(groups, NO_GROUPS);

  return {
    rowGroups: [...groups.slice(0, 1), ...deferredGroups.slice(1, groups.length)],
    hasMoreRows: rows.length > rowLimit,
    showMoreRows: () => setRowLimit(rowLimit + PAGE_SIZE),
  };
}
