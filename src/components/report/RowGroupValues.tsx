import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { METRIC_KEYS } from '@/constants/metrics';
import type { ReportEntry, ReportRow } from '@/domain/statistics/reportRows';
import type { TableLayout } from '@/hooks/report/useTableLayout';
import { SPACING } from '@/theme';

import { RowButton } from './RowButton';
import { ValueColumn } from './ValueColumn';

/** Fills the screen of a large phone. */
const IMMEDIATE_COLUMN_COUNT = 5;
const NO_ROWS: ReportRow[] = [];

interface RowGroupValuesProps {
  rows: ReportRow[];
  layout: TableLayout;
  onOpenEntry: (entry: ReportEntry) => void;
}

/** Updates the columns to the right of the screen in a later render. */
export const RowGroupValues = memo(function RowGroupValues({
  rows,
  layout,
  onOpenEntry,
}: RowGroupValuesProps): ReactElement {
  const deferredRows = useDeferredValue(rows, NO_ROWS);
  // A column with more lines would change the height of the group.
  const laterRows = deferredRows.length === rows.length ? deferredRows : NO_ROWS;

  return (
    <View style={styles.group}>
      {METRIC_KEYS.map((metricKey, index) => (
        <ValueColumn
          key={metricKey}
          metricKey={metricKey}
          rows={index < IMMEDIATE_COLUMN_COUNT ? rows : laterRows}
          layout={layout}
        />
      ))}
      <View style={StyleSheet.absoluteFill}>
        {rows.map(({ entry }, index) => (
          <RowButton key={index} tabIndex={-1} onPress={() => onOpenEntry(entry)} />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingRight: SPACING.lg },
});
