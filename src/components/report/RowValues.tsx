import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ReportRow } from '@/domain/statistics/reportRows';
import { SPACING } from '@/theme';

import { RowButton, type TableRowProps } from './RowButton';
import { RowCells } from './RowCells';

/** Fills the screen of a large phone. */
const IMMEDIATE_COLUMN_COUNT = 6;

/** Updates the columns to the right of the screen in a later render. */
export const RowValues = memo(function RowValues(props: TableRowProps): ReactElement {
  const { row, layout } = props;
  const deferredRow = useDeferredValue<ReportRow | null>(row, null);

  return (
    <RowButton {...props} tabIndex={-1} style={styles.values}>
      <RowCells row={row} startIndex={0} endIndex={IMMEDIATE_COLUMN_COUNT} layout={layout} />
      {deferredRow ? (
        <RowCells row={deferredRow} startIndex={IMMEDIATE_COLUMN_COUNT} layout={layout} />
      ) : null}
    </RowButton>
  );
});

const styles = StyleSheet.create({
  values: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
});
