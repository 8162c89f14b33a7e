import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { METRIC_KEYS, METRICS } from '@/constants/metrics';
import { MAX_TABLE_FONT_SCALE, type TableLayout } from '@/hooks/report/useTableLayout';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { RADIUS, SPACING, createStylesHook } from '@/theme';

import { OverflowShadow } from './OverflowShadow';

interface TableHeaderProps {
  labelColumnTitle: string;
  layout: TableLayout;
  /** The horizontal offset of the value columns, which the titles follow on the UI thread. */
  scrollX: SharedValue<number>;
  remainingScrollX: SharedValue<number>;
}

/** Hidden from screen readers, because each row speaks its column names. */
export const TableHeader = memo(function TableHeader({
  labelColumnTitle,
  layout,
  scrollX,
  remainingScrollX,
}: TableHeaderProps): ReactElement {
  const styles = useStyles();
  const formatter = useUnitFormatter();
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  return (
    <View aria-hidden style={styles.header}>
      <View style={[styles.labelColumn, { width: layout.labelColumnWidth }]}>
        <AppText variant="badge" color="textSecondary" maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}>
          {labelColumnTitle}
        </AppText>
      </View>
      <View style={styles.viewport}>
        <Animated.View style={[styles.titles, scrollStyle]}>
          {METRIC_KEYS.map((metricKey) => (
            <AppText
              key={metricKey}
              variant="badge"
              color="textSecondary"
              align="right"
              maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
              style={{ width: layout.getColumnWidth(metricKey) }}
            >
              {`${METRICS[metricKey].shortLabel}\n`}
              {metricKey === 'weightKg'
                ? formatter.weightUnit
                : formatter.getDisplayUnit(metricKey)}
            </AppText>
          ))}
        </Animated.View>
        <OverflowShadow remainingScrollX={remainingScrollX} />
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  labelColumn: {
    justifyContent: 'center',
    paddingLeft: SPACING.md,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  viewport: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  titles: { flexDirection: 'row', paddingVertical: SPACING.sm },
}));
