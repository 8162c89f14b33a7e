import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/services/haptics';
import { MIN_TOUCH_SIZE, RADIUS, SHADOW, SPACING, createStylesHook } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement => {
  const styles = useStyles();

  function handlePress(optionValue: Value): void {
    playHaptic('selection');
    onChange(optionValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => handlePress(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.15}
                numberOfLines={1}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.inset,
  },
  target: { flex: 1, height: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  selectedSegment: { backgroundColor: colors.selectedSegment, boxShadow: SHADOW.card },
  label: { fontSize: 14 },
}));
