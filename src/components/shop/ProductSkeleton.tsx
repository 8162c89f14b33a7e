import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { SPACING } from '@/theme';

export const ProductSkeleton = (): ReactElement => (
  <Card style={styles.card}>
    <Skeleton height={156} />
    <View style={styles.text}>
      <Skeleton height={14} />
      <Skeleton width="60%" height={14} />
      <Skeleton width="40%" height={18} />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: 6 },
  text: { gap: SPACING.sm, padding: SPACING.sm },
});
