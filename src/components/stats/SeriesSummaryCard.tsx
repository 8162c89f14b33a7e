import { memo, type ReactElement } from 'react';

import type { ChartSeries } from '@/domain/statistics/chartGeometry';
import { summarizeSeries } from '@/domain/statistics/series';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';

import { SummaryCard } from './SummaryCard';

interface SeriesSummaryCardProps {
  series: ChartSeries;
}

/** The lowest and highest point of the chart, and the change from its first point to its last. */
export const SeriesSummaryCard = memo(function SeriesSummaryCard({
  series: { metricKey, points },
}: SeriesSummaryCardProps): ReactElement | null {
  const formatter = useUnitFormatter();
  const summary = summarizeSeries(points);
  if (summary === null) return null;

  const changeParts =
    points.length > 1
      ? formatter.getChangeParts(metricKey, summary.firstValue, summary.lastValue)
      : formatter.getQuantityParts(metricKey, null);

  return (
    <SummaryCard
      items={[
        { label: 'Min', parts: formatter.getQuantityParts(metricKey, summary.minimum) },
        { label: 'Max', parts: formatter.getQuantityParts(metricKey, summary.maximum) },
        { label: 'Change', parts: changeParts },
      ]}
    />
  );
});
