import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';

import type { BandLevel } from '@/domain/bodyComposition/getBand';
import type { ReportRow } from '@/domain/statistics/reportRows';
import { MAX_TABLE_FONT_SCALE, type TableLayout } from '@/hooks/report/useTableLayout';
import { FONT_FAMILY, createStylesHook } from '@/theme';

export const LEVEL_PREFIXES: Record<BandLevel, string> = { low: '↓ ', normal: '', high: '↑ ' };

interface RowCellsProps {
  row: ReportRow;
  startIndex: number;
  /** Exclusive. Defaults to the end of the row. */
  endIndex?: number;
  layout: TableLayout;
}

/** A month has about 500 cells, so each is one `Text` with precomputed styles. */
export const RowCells = memo(function RowCells({
  row,
  startIndex,
  endIndex,
  layout,
}: RowCellsProps): ReactElement[] {
  const styles = useStyles();

  return row.cells.slice(startIndex, endIndex).map(({ metricKey, level, text }) => (
    <Text
      key={metricKey}
      maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
      style={[
        styles.cell,
        styles[level],
        metricKey === 'weightKg' && styles.weight,
        { width: layout.getColumnWidth(metricKey) },
      ]}
    >
      {LEVEL_PREFIXES[level] + text}
    </Text>
  ));
});

const useStyles = createStylesHook(({ colors }) => ({
  cell: { fontSize: 14, lineHeight: 18, fontVariant: ['tabular-nums'], textAlign: 'right' },
  low: { color: colors.low, fontFamily: FONT_FAMILY.semibold },
  normal: { color: colors.text, fontFamily: FONT_FAMILY.regular },
  high: { color: colors.high, fontFamily: FONT_FAMILY.semibold },
  weight: { fontFamily: FONT_FAMILY.bold },
}));
