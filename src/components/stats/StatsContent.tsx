import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorCard } from '@/components/common/ErrorCard';
import { useGoalStatusQuery } from '@/hooks/goals/useGoalStatusQuery';
import type { Period } from '@/hooks/periods/usePeriod';
import { useChartSeriesQuery } from '@/hooks/stats/useChartSeriesQuery';
import { useWeightTrend } from '@/hooks/stats/useWeightTrend';
import { useBottomInset } from '@/hooks/useBottomInset';
import { SPACING } from '@/theme';
import type { MetricKey } from '@/types/measurement';

import { ChartCard } from './ChartCard';
import { SeriesSummaryCard } from './SeriesSummaryCard';
import { StatsSkeleton } from './StatsSkeleton';
import { WeeklyRateCard } from './WeeklyRateCard';

interface StatsContentProps {
  profileId: string;
  metricKey: MetricKey;
  period: Period;
}

/** The chart and its summaries, or their loading or error state. */
export const StatsContent = ({ profileId, metricKey, period }: StatsContentProps): ReactElement => {
  const paddingBottom = useBottomInset();
  const { data: series, isError, refetch } = useChartSeriesQuery(profileId, metricKey, period);
  const goalStatus = useGoalStatusQuery(profileId).data;
  const trend = useWeightTrend(profileId);
  const [isDraggingChart, setIsDraggingChart] = useState(false);

  function renderCards(): ReactElement {
    if (isError) return <ErrorCard onRetry={() => void refetch()} />;
    if (series === undefined) return <StatsSkeleton />;
    const isWeight = series.metricKey === 'weightKg';
    const goalKg = isWeight ? (goalStatus?.goal?.targetKg ?? null) : null;
    return (
      <>
        <ChartCard
          period={period}
          series={series}
          goalKg={goalKg}
          onDraggingChange={setIsDraggingChart}
        />
        <SeriesSummaryCard series={series} />
        {isWeight && trend && goalStatus ? (
          <WeeklyRateCard trend={trend} goalStatus={goalStatus} />
        ) : null}
      </>
    );
  }

  return (
    <ScrollView
      scrollEnabled={!isDraggingChart}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {renderCards()}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
