import { memo, type ReactElement, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Button } from '@/components/common/Button';
import type { ReportEntry, ReportRow } from '@/domain/statistics/reportRows';
import { useColumnScroll } from '@/hooks/report/useColumnScroll';
import { useRowGroups } from '@/hooks/report/useRowGroups';
import { useTableLayout } from '@/hooks/report/useTableLayout';
import { useBottomInset } from '@/hooks/useBottomInset';
import { RADIUS, SPACING, createStylesHook } from '@/theme';

import { OverflowShadow } from './OverflowShadow';
import { RowGroupValues } from './RowGroupValues';
import { RowLabel } from './RowLabel';
import { TableHeader } from './TableHeader';
import { TableLegend } from './TableLegend';

interface ReportTableProps {
  rows: ReportRow[];
  onOpenEntry: (entry: ReportEntry) => void;
  /** Receives the vertical scroll view. */
  scrollViewRef: Ref<ScrollView>;
}

/**
 * The header is outside the vertical scroll view and the labels are outside the horizontal one, so
 * neither moves. For screen readers, each label is a button that speaks its whole row.
 */
export const ReportTable = memo(function ReportTable({
  rows,
  onOpenEntry,
  scrollViewRef,
}: ReportTableProps): ReactElement {
  const styles = useStyles();
  const layout = useTableLayout();
  const paddingBottom = useBottomInset();
  const { rowGroups, hasMoreRows, showMoreRows } = useRowGroups(rows);
  const { scrollX, remainingScrollX, handleScroll } = useColumnScroll();
  const listsMeasurements = rows[0]?.entry.kind === 'measurement';

  return (
    <View style={styles.table}>
      <TableHeader
        labelColumnTitle={listsMeasurements ? 'Time' : 'Day'}
        layout={layout}
        scrollX={scrollX}
        remainingScrollX={remainingScrollX}
      />
      <ScrollView ref={scrollViewRef} bounces={false} contentContainerStyle={{ paddingBottom }}>
        <View style={styles.body}>
          <View style={[styles.labelColumn, { width: layout.labelColumnWidth }]}>
            {rowGroups.flat().map((row, index) => (
              <RowLabel key={index} row={row} onOpenEntry={onOpenEntry} />
            ))}
          </View>
          <View aria-hidden style={styles.valueColumns}>
            <Animated.ScrollView
              horizontal
              bounces={false}
              overScrollMode="never"
              onScroll={handleScroll}
            >
              <View>
                {rowGroups.map((rows, index) => (
                  <RowGroupValues
                    key={index}
                    rows={rows}
                    layout={layout}
                    onOpenEntry={onOpenEntry}
                  />
                ))}
              </View>
            </Animated.ScrollView>
            <OverflowShadow remainingScrollX={remainingScrollX} />
          </View>
        </View>
        {hasMoreRows ? <Button label="Show more" variant="text" onPress={showMoreRows} /> : null}
        <TableLegend />
      </ScrollView>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  table: { flex: 1, paddingHorizontal: SPACING.lg },
  body: {
    flexDirection: 'row',
    // Hides the top border of the first row.
    marginTop: -1,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  labelColumn: { borderRightWidth: 1, borderColor: colors.border },
  valueColumns: { flex: 1 },
}));
