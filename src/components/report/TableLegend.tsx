import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/theme';

import { LEVEL_PREFIXES } from './RowCells';

export const TableLegend = memo(function TableLegend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      <AppText variant="caption" color="high">{`${LEVEL_PREFIXES.high}Above normal`}</AppText>
      <AppText variant="caption" color="low">{`${LEVEL_PREFIXES.low}Below normal`}</AppText>
      <AppText variant="caption" color="textMuted">
        Swipe sideways for all 15 indices.
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
