import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { Skeleton } from '@/components/common/Skeleton';
import { SPACING } from '@/theme';

const ILLUSTRATION_SIZE = 128;

export const PairedScaleSkeleton = (): ReactElement => (
  <>
    <Card style={styles.card}>
      <Skeleton
        width={ILLUSTRATION_SIZE}
        height={ILLUSTRATION_SIZE}
        borderRadius={ILLUSTRATION_SIZE / 2}
      />
      <Skeleton width="60%" height={18} />
      <Skeleton width="85%" height={14} />
    </Card>
    <ListSkeleton rowCount={3} />
  </>
);

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xl },
});
