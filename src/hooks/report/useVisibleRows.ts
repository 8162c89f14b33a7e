import { useDeferredValue, useState } from 'react';

import type { ReportRow } from '@/domain/statistics/reportRows';

/** A whole month. Only a day with many imported measurements has more rows. */
const PAGE_SIZE = 31;
/** Fills the screen of a large phone. */
const IMMEDIATE_ROW_COUNT = 15;
const NO_ROWS: ReportRow[] = [];

interface VisibleRows {
  visibleRows: ReportRow[];
  hasMoreRows: boolean;
  showMoreRows(): void;
}

/** Bounds the number of rendered rows, and updates those below the screen in a later render. */
export function useVisibleRows(rows: ReportRow[]): VisibleRows {
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const deferredRows = useDeferredValue(rows, NO_ROWS);

  return {
    visibleRows: [
      ...rows.slice(0, IMMEDIATE_ROW_COUNT),
      ...deferredRows.slice(IMMEDIATE_ROW_COUNT, Math.min(rows.length, rowLimit)),
    ],
    hasMoreRows: rows.length > rowLimit,
    showMoreRows: () => setRowLimit(rowLimit + PAGE_SIZE),
  };
}
