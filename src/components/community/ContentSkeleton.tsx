import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { RADIUS, SPACING } from '@/theme';

interface ContentSkeletonProps {
  /** Read by screen readers. */
  label: string;
  cardCount?: number;
  hasPhoto?: boolean;
}

export const ContentSkeleton = ({
  label,
  cardCount = 2,
  hasPhoto = false,
}: ContentSkeletonProps): ReactElement => (
  <View accessible role="progressbar" aria-label={label} style={styles.column}>
    {Array.from({ length: cardCount }, (_, index) => (
      <Card key={index} style={styles.column}>
        <View style={styles.header}>
          <Skeleton width={40} height={40} borderRadius={RADIUS.full} />
          <View style={styles.lines}>
            <Skeleton width="45%" height={14} />
            <Skeleton width="25%" height={10} />
          </View>
        </View>
        {hasPhoto ? (
          <>
            <Skeleton height={216} />
            <Skeleton height={14} />
            <Skeleton width="60%" height={14} />
          </>
        ) : null}
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
