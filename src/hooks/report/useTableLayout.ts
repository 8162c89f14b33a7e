import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { clampNumber } from '@/domain/units/rounding';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import type { MetricKey } from '@/types/measurement';

export const MAX_TABLE_FONT_SCALE = 1.4;

const ROW_HEIGHT = 44;
const LABEL_COLUMN_WIDTH = 92;
const VALUE_COLUMN_WIDTH = 66;
const WEIGHT_COLUMN_WIDTHS = { kg: 68, lb: 74, st: 122 };

export interface TableLayout {
  rowHeight: number;
  labelColumnWidth: number;
  getColumnWidth(metricKey: MetricKey): number;
}

/** Cell sizes are explicit, because the header, the labels and the values are separate views. */
export function useTableLayout(): TableLayout {
  const { weightUnit } = useUnitFormatter();
  const scale = clampNumber(useWindowDimensions().fontScale, 1, MAX_TABLE_FONT_SCALE);

  return useMemo(
    () => ({
      rowHeight: Math.round(ROW_HEIGHT * scale),
      labelColumnWidth: LABEL_COLUMN_WIDTH * scale,
      getColumnWidth: (metricKey) =>
        (metricKey === 'weightKg' ? WEIGHT_COLUMN_WIDTHS[weightUnit] : VALUE_COLUMN_WIDTH) * scale,
    }),
    [scale, weightUnit],
  );
}
