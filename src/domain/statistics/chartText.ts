import { METRICS } from '@/constants/metrics';
import type { UnitFormatter } from '@/domain/units/createUnitFormatter';
import { formatCount } from '@/domain/units/numberFormatting';

import type { ChartSeries } from './chartGeometry';
import { summarizeSeries, type BucketSize } from './series';

export const AVERAGE_LABELS: Record<BucketSize, string> = {
  hour: 'Hourly average',
  day: 'Daily average',
  month: 'Monthly average',
};

/** Returns the summary that screen readers speak for a chart. */
export function describeChart(
  { metricKey, bucketSize, points, trendPoints }: ChartSeries,
  goalKg: number | null,
  formatter: UnitFormatter,
): string {
  const formatValue = (value: number): string => formatter.formatMetric(metricKey, value);
  const countText = formatCount(points.length, AVERAGE_LABELS[bucketSize].toLowerCase());
  const sentences = [`${METRICS[metricKey].label} chart with ${countText}.`];

  const summary = summarizeSeries(points);
  if (summary && points.length > 1) {
    sentences.push(
      `From ${formatValue(summary.firstValue)} to ${formatValue(summary.lastValue)}.`,
      `Lowest ${formatValue(summary.minimum)}, highest ${formatValue(summary.maximum)}.`,
    );
  }
  const lastTrendPoint = trendPoints.at(-1);
  if (lastTrendPoint) sentences.push(`Trend ${formatValue(lastTrendPoint.value)}.`);
  if (goalKg !== null) sentences.push(`Goal ${formatValue(goalKg)}.`);
  return sentences.join(' ');
}

/** Returns "Down 0.5 kg a week", "Up 1.1 lb a week" or "Holding steady". */
export function describeWeeklyRate(weeklyRateKg: number, formatter: UnitFormatter): string {
  const rate = formatter.toDisplayValue('weightKg', weeklyRateKg);
  if (rate === 0) return 'Holding steady';
  return `${rate < 0 ? 'Down' : 'Up'} ${formatter.formatWeightMagnitude(rate)} a week`;
}
