import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { METRIC_KEYS, METRICS } from '@/constants/metrics';
import { playHaptic } from '@/services/haptics';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, createStylesHook } from '@/theme';
import type { MetricKey } from '@/types/measurement';

interface MetricChipsProps {
  value: MetricKey;
  onChange: (metricKey: MetricKey) => void;
}

interface MetricChipProps {
  metricKey: MetricKey;
  isSelected: boolean;
  onSelect: (metricKey: MetricKey) => void;
}

const MetricChip = memo(function MetricChip({
  metricKey,
  isSelected,
  onSelect,
}: MetricChipProps): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    playHaptic('selection');
    onSelect(metricKey);
  }

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={handlePress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText variant="label" color={isSelected ? 'background' : 'text'}>
          {METRICS[metricKey].label}
        </AppText>
      </View>
    </Touchable>
  );
});

export const MetricChips = memo(function MetricChips({
  value,
  onChange,
}: MetricChipsProps): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="radiogroup" aria-label="Value to chart" style={styles.chips}>
        {METRIC_KEYS.map((metricKey) => (
          <MetricChip
            key={metricKey}
            metricKey={metricKey}
            isSelected={metricKey === value}
            onSelect={onChange}
          />
        ))}
      </View>
    </ScrollView>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  // Extends over the screen's padding, and over the part of the touch targets that is not drawn.
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  chips: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
}));
