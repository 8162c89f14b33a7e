import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { RADIUS, SPACING } from '@/theme';

const TILE_COUNT = 6;

/** The placeholder for everything below the dial. */
export const HomeSkeleton = (): ReactElement => (
  <View style={styles.grid}>
    <Skeleton height={64} borderRadius={RADIUS.card} />
    {Array.from({ length: TILE_COUNT }, (_, index) => (
      <Skeleton key={index} height={94} width="48.5%" borderRadius={RADIUS.card} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
  },
});
