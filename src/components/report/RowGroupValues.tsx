import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { METRIC_KEYS } from '@/constants/metrics';
import type { ReportEntry, ReportRow } from '@/domain/statistics/reportRows';
import type { TableLayout } from '@/hooks/report/useTableLayout';
import { SPACING } from '@/theme';

import { RowButton } from './RowButton';
import { ValueColumn } from './ValueColumn';

/** Fills the screen of a large phone. */
const IMMEDIATE_COLUMN_COUNT = 6;
const NO_ROWS: ReportRow[] = [];

interface RowGroupValuesProps {
  rows: ReportRow[];
  layout: TableLayout;
  onOpenEntry: (entry: ReportEntry) => void;
}

/** Fills the columns to the right of the screen in a later render. */
export const RowGroupValues = memo(function RowGroupValues({
  rows,
  layout,
  onOpenEntry,
}: RowGroupValuesProps): ReactElement {
  const isComplete = useDeferredValue(rows, NO_ROWS) === rows;

  return (
    <View style={styles.group}>
      {METRIC_KEYS.map((metricKey, index) => (
        <ValueColumn
          key={metricKey}
          metricKey={metricKey}
          rows={isComplete || index < IMMEDIATE_COLUMN_COUNT ? rows : NO_ROWS}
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
