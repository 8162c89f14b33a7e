import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createChartGeometry, type ChartSeries } from '@/domain/statistics/chartGeometry';
import { findNearestPointIndex } from '@/domain/statistics/chartPaths';
import { describeChart } from '@/domain/statistics/chartText';
import { formatBucket } from '@/domain/statistics/periodText';
import { useChartTouch } from '@/hooks/stats/useChartTouch';
import { useCalendarSettings } from '@/hooks/useCalendarSettings';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';

import { ChartCursor } from './ChartCursor';
import { ChartPlot } from './ChartPlot';

const CHART_HEIGHT = 256;
const PLOT_MARGIN = { left: 22, top: 46, right: 50, stoneRight: 64, bottom: 28 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LineChartProps {
  /** Must have at least one point. */
  series: ChartSeries;
  goalKg: number | null;
  width: number;
  onDraggingChange: (isDragging: boolean) => void;
}

/** Labels the last point until the user selects another, by touch or with a screen reader. */
export const LineChart = memo(function LineChart({
  series,
  goalKg,
  width,
  onDraggingChange,
}: LineChartProps): ReactElement | null {
  const formatter = useUnitFormatter();
  const { uses24HourClock } = useCalendarSettings();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);

  const geometry = useMemo(() => {
    const hasStoneLabels = series.metricKey === 'weightKg' && formatter.weightUnit === 'st';
    const plot = {
      left: PLOT_MARGIN.left,
      top: PLOT_MARGIN.top,
      right: width - (hasStoneLabels ? PLOT_MARGIN.stoneRight : PLOT_MARGIN.right),
      bottom: CHART_HEIGHT - PLOT_MARGIN.bottom,
    };
    return createChartGeometry(series, { plot, formatter, goalKg, uses24HourClock });
  }, [series, goalKg, width, formatter, uses24HourClock]);
  const { points } = geometry;

  function selectPoint(index: number): void {
    const point = points[index];
    if (point) setSelectedDate(point.date);
  }

  const touchHandlers = useChartTouch({
    onTouch: (x) => selectPoint(findNearestPointIndex(points, x)),
    onDraggingChange,
  });

  const selectedPoint = points.find(({ date }) => date === selectedDate) ?? points.at(-1);
  if (selectedPoint === undefined) return null;
  const selectedIndex = points.indexOf(selectedPoint);
  const dateText = formatBucket(selectedPoint.date, series.bucketSize, uses24HourClock);
  const valueText = formatter.formatMetric(series.metricKey, selectedPoint.value);

  return (
    <View
      accessible
      tabIndex={0}
      accessibilityRole="adjustable"
      aria-label={describeChart(series, goalKg, formatter)}
      aria-valuemin={0}
      aria-valuemax={points.length}
      aria-valuenow={selectedIndex + 1}
      aria-valuetext={`${dateText}, ${valueText}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectPoint(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      {...touchHandlers}
    >
      <View aria-hidden style={styles.content}>
        <ChartPlot geometry={geometry} goalKg={goalKg} />
        <ChartCursor
          point={selectedPoint}
          label={`${dateText} · ${valueText}`}
          chartWidth={width}
          baselineY={geometry.plot.bottom}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { height: CHART_HEIGHT, pointerEvents: 'none', userSelect: 'none' },
});
