import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ChartPlot } from '@/components/stats/ChartPlot';
import { formatDateRange } from '@/domain/importExport/dateRanges';
import type { ProfilePreview } from '@/domain/importExport/summarizePlan';
import { createChartGeometry } from '@/domain/statistics/chartGeometry';
import { describeChart } from '@/domain/statistics/chartText';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { SPACING } from '@/theme';

const CHART_HEIGHT = 128;
const PLOT_MARGIN = { left: 32, top: 10, right: 50, stoneRight: 64, bottom: 26 };

export const PreviewChartCard = ({ profileName, weightSeries }: ProfilePreview): ReactElement => {
  const formatter = useUnitFormatter();
  const [width, setWidth] = useState(0);
  const plot = {
    left: PLOT_MARGIN.left,
    top: PLOT_MARGIN.top,
    right: width - (formatter.weightUnit === 'st' ? PLOT_MARGIN.stoneRight : PLOT_MARGIN.right),
    bottom: CHART_HEIGHT - PLOT_MARGIN.bottom,
  };

  return (
    <Card hasPadding={false} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong">{profileName}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatDateRange(weightSeries.range)}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={describeChart(weightSeries, null, formatter)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 ? (
          <ChartPlot
            geometry={createChartGeometry(weightSeries, { plot, formatter })}
            goalKg={null}
          />
        ) : null}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  chart: { height: CHART_HEIGHT },
});
