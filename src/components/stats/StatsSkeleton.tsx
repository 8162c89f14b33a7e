import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { SPACING } from '@/theme';

export const StatsSkeleton = (): ReactElement => (
  <>
    <Card style={styles.chart}>
      <Skeleton height={20} width="50%" />
      <Skeleton height={236} />
      <Skeleton height={12} width="65%" />
    </Card>
    <Card style={styles.summary}>
      <Skeleton height={36} width="28%" />
      <Skeleton height={36} width="28%" />
      <Skeleton height={36} width="28%" />
    </Card>
  </>
);

const styles = StyleSheet.create({
  chart: { alignItems: 'center', gap: SPACING.xl },
  summary: { flexDirection: 'row', justifyContent: 'space-between' },
});
