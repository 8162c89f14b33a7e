import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { SPACING } from '@/theme';

const ROW_COUNT = 6;

export const ReportSkeleton = (): ReactElement => (
  <Card style={styles.card}>
    {Array.from({ length: ROW_COUNT }, (_, index) => (
      <View key={index} style={styles.row}>
        <Skeleton height={16} width="18%" />
        <Skeleton height={16} width="74%" />
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.xxl },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
