import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { AVERAGE_LABELS } from '@/domain/statistics/chartText';
import type { BucketSize } from '@/domain/statistics/series';
import { SPACING, useTheme } from '@/theme';

import { getLineStyles, type LineKind } from './lineStyles';

interface ChartLegendProps {
  bucketSize: BucketSize;
  hasTrend: boolean;
  hasGoal: boolean;
}

const LegendItem = ({ kind, label }: { kind: LineKind; label: string }): ReactElement => (
  <View style={styles.item}>
    <Svg width={20} height={8}>
      <Path d="M3,4H17" {...getLineStyles(useTheme())[kind]} />
    </Svg>
    <AppText variant="tiny" color="textMuted">
      {label}
    </AppText>
  </View>
);

export const ChartLegend = memo(function ChartLegend({
  bucketSize,
  hasTrend,
  hasGoal,
}: ChartLegendProps): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      <LegendItem kind="average" label={AVERAGE_LABELS[bucketSize]} />
      {hasTrend ? <LegendItem kind="trend" label="Trend" /> : null}
      {hasGoal ? <LegendItem kind="goal" label="Goal" /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    padding: SPACING.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
