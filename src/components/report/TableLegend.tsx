import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BAND_ARROWS } from '@/domain/measurements/bandScale';
import { SPACING } from '@/theme';

export const TableLegend = memo(function TableLegend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      <AppText variant="caption" color="high">{`${BAND_ARROWS.high}Above normal`}</AppText>
      <AppText variant="caption" color="low">{`${BAND_ARROWS.low}Below normal`}</AppText>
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
