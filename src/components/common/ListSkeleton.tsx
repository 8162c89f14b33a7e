import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { ListGroup } from './ListGroup';
import { Skeleton } from './Skeleton';

interface ListSkeletonProps {
  title?: string;
  rowCount: number;
}

/** The loading state of a `ListGroup` whose rows have icons. */
export const ListSkeleton = ({ title, rowCount }: ListSkeletonProps): ReactElement => (
  <ListGroup title={title}>
    {Array.from({ length: rowCount }, (_, index) => (
      <View key={index} style={styles.row}>
        <Skeleton width={36} height={36} />
        <Skeleton width="45%" height={14} />
      </View>
    ))}
  </ListGroup>
);

const styles = StyleSheet.create({
  row: { height: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
