import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';

import type { ReportRow } from '@/domain/statistics/reportRows';
import { listColumnSpans } from '@/domain/statistics/listColumnSpans';
import type { TableLayout } from '@/hooks/report/useTableLayout';
import { FONT_FAMILY, createStylesHook } from '@/theme';
import type { MetricKey } from '@/types/measurement';

interface ValueColumnProps {
  metricKey: MetricKey;
  rows: ReportRow[];
  layout: TableLayout;
}

/**
 * One text with a line per row, because a view per cell would give a month about 500 views. The
 * width is only a minimum, so a line never wraps.
 */
export const ValueColumn = memo(function ValueColumn({
  metricKey,
  rows,
  layout: { fontSize, rowHeight, getColumnWidth },
}: ValueColumnProps): ReactElement {
  const styles = useStyles();
  const weightStyle = metricKey === 'weightKg' && styles.weight;
  const sizeStyle = { fontSize, lineHeight: rowHeight, minWidth: getColumnWidth(metricKey) };

  return (
    <Text allowFontScaling={false} style={[styles.column, weightStyle, sizeStyle]}>
      {listColumnSpans(rows, metricKey).map(({ level, text }, index) =>
        level === 'normal' ? (
          text
        ) : (
          <Text key={index} style={[styles[level], weightStyle]}>
            {text}
          </Text>
        ),
      )}
    </Text>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  column: {
    color: colors.text,
    fontFamily: FONT_FAMILY.regular,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  low: { color: colors.low, fontFamily: FONT_FAMILY.semibold },
  high: { color: colors.high, fontFamily: FONT_FAMILY.semibold },
  weight: { fontFamily: FONT_FAMILY.bold },
}));
