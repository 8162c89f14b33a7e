import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { EmptyPeriod } from '@/components/periods/EmptyPeriod';
import { PeriodNavigator } from '@/components/periods/PeriodNavigator';
import { METRICS } from '@/constants/metrics';
import type { ChartSeries } from '@/domain/statistics/chartGeometry';
import type { Period } from '@/hooks/periods/usePeriod';
import { SPACING } from '@/theme';
import type { MetricKey } from '@/types/measurement';

import { ChartLegend } from './ChartLegend';
import { LineChart } from './LineChart';

/** The card's width on a typical phone, used until the first layout. */
const INITIAL_WIDTH = 358;

interface ChartCardProps {
  period: Period;
  series: ChartSeries;
  goalKg: number | null;
  onDraggingChange: (isDragging: boolean) => void;
}

function getEmptyMessage(metricKey: MetricKey): string | undefined {
  if (metricKey === 'weightKg' || metricKey === 'bmi') return undefined;
  return `${METRICS[metricKey].label} needs an adult’s barefoot weigh-in on the scale.`;
}

export const ChartCard = ({
  period,
  series,
  goalKg,
  onDraggingChange,
}: ChartCardProps): ReactElement => {
  const [width, setWidth] = useState(INITIAL_WIDTH);

  return (
    <Card
      hasPadding={false}
      // A hidden tab can report a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={styles.card}
    >
      <PeriodNavigator period={period} />
      {series.points.length === 0 ? (
        <EmptyPeriod icon={ChartLine} period={period} message={getEmptyMessage(series.metricKey)} />
      ) : (
        <>
          <LineChart
            series={series}
            goalKg={goalKg}
            width={width}
            onDraggingChange={onDraggingChange}
          />
          <ChartLegend
            bucketSize={series.bucketSize}
            hasTrend={series.trendPoints.length > 1}
            hasGoal={goalKg !== null}
          />
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
});
