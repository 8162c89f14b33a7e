import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { UnitFormatter } from '@/domain/units/createUnitFormatter';
import { clampNumber } from '@/domain/units/rounding';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import type { MetricKey } from '@/types/measurement';

export const MAX_TABLE_FONT_SCALE = 1.4;

const FONT_SIZE = 14;
const ROW_HEIGHT = 44;
const LABEL_COLUMN_WIDTH = 80;
const THREE_DIGIT_COLUMN_WIDTH = 62;
const FOUR_DIGIT_COLUMN_WIDTH = 72;
const FOUR_DIGIT_UNITS = ['lb', 'kcal'];
const WEIGHT_COLUMN_WIDTHS = { kg: 62, lb: 64, st: 110 };

export interface TableLayout {
  fontSize: number;
  rowHeight: number;
  labelColumnWidth: number;
  getColumnWidth(metricKey: MetricKey): number;
}

function getUnscaledColumnWidth(metricKey: MetricKey, formatter: UnitFormatter): number {
  if (metricKey === 'weightKg') return WEIGHT_COLUMN_WIDTHS[formatter.weightUnit];
  return FOUR_DIGIT_UNITS.includes(formatter.getDisplayUnit(metricKey))
    ? FOUR_DIGIT_COLUMN_WIDTH
    : THREE_DIGIT_COLUMN_WIDTH;
}

/** Cell sizes are explicit, because the header, the labels and the values are separate views. */
export function useTableLayout(): TableLayout {
  const formatter = useUnitFormatter();
  const fontScale = clampNumber(useWindowDimensions().fontScale, 1, MAX_TABLE_FONT_SCALE);

  return useMemo(
    () => ({
      fontSize: FONT_SIZE * fontScale,
      rowHeight: Math.round(ROW_HEIGHT * fontScale),
      labelColumnWidth: LABEL_COLUMN_WIDTH * fontScale,
      getColumnWidth: (metricKey) => getUnscaledColumnWidth(metricKey, formatter) * fontScale,
    }),
    [fontScale, formatter],
  );
}
