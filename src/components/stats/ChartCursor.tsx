import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { ChartPoint } from '@/domain/statistics/chartPaths';
import { clampNumber } from '@/domain/units/rounding';
import { RADIUS, SPACING, createStylesHook } from '@/theme';

const MARKER_SIZE = 14;

interface ChartCursorProps {
  point: ChartPoint;
  label: string;
  chartWidth: number;
  baselineY: number;
}

/** Marks the selected point, with its label above the plot. */
export const ChartCursor = ({
  point,
  label,
  chartWidth,
  baselineY,
}: ChartCursorProps): ReactElement => {
  const styles = useStyles();
  const [tooltipWidth, setTooltipWidth] = useState(0);
  const translateX = clampNumber(
    point.x - tooltipWidth / 2,
    SPACING.sm,
    chartWidth - tooltipWidth - SPACING.sm,
  );

  return (
    <>
      <View style={[styles.line, { left: point.x, height: baselineY - SPACING.lg }]} />
      <View style={[styles.marker, { left: point.x, top: point.y }]} />
      <View
        onLayout={({ nativeEvent }) => setTooltipWidth(Math.round(nativeEvent.layout.width))}
        style={[styles.tooltip, { opacity: tooltipWidth > 0 ? 1 : 0, transform: [{ translateX }] }]}
      >
        <AppText variant="label" color="background" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </View>
    </>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  line: {
    position: 'absolute',
    top: SPACING.lg,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.borderStrong,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  tooltip: {
    position: 'absolute',
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.text,
  },
}));
