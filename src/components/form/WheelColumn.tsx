import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { playHaptic } from '@/services/haptics';
import { MIN_TOUCH_SIZE } from '@/theme';

export const WHEEL_ROW_HEIGHT = MIN_TOUCH_SIZE;
export const WHEEL_PADDING = 2 * WHEEL_ROW_HEIGHT;

interface WheelColumnProps {
  /** Read by screen readers. */
  label: string;
  minimum: number;
  maximum: number;
  value: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
}

/**
 * Selects an integer from `minimum` to `maximum` by scrolling or by tapping a row. It scrolls to
 * `value` only on mount and when the range changes: `value` lags behind a fast scroll, and
 * scrolling back to it would end the momentum.
 */
export const WheelColumn = ({
  label,
  minimum,
  maximum,
  value,
  onChange,
  formatValue = String,
}: WheelColumnProps): ReactElement => {
  const options = Array.from({ length: maximum - minimum + 1 }, (_, index) => minimum + index);
  const selectedIndex = value - minimum;
  const scrollViewRef = useRef<ScrollView>(null);
  const centeredIndexRef = useRef(selectedIndex);

  function scrollToRow(index: number): void {
    centeredIndexRef.current = index;
    scrollViewRef.current?.scrollTo({ y: index * WHEEL_ROW_HEIGHT, animated: false });
  }

  function handleRowPress(option: number): void {
    scrollToRow(option - minimum);
    onChange(option);
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(event.nativeEvent.contentOffset.y / WHEEL_ROW_HEIGHT);
    const option = options[index];
    if (option === undefined || index === centeredIndexRef.current) return;
    centeredIndexRef.current = index;
    playHaptic('selection');
    onChange(option);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      accessibilityLabel={label}
      contentContainerStyle={styles.content}
      decelerationRate="fast"
      nestedScrollEnabled
      onContentSizeChange={() => scrollToRow(selectedIndex)}
      onScroll={handleScroll}
      scrollEventThrottle={16}
      showsVerticalScrollIndicator={false}
      snapToInterval={WHEEL_ROW_HEIGHT}
      style={styles.column}
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => handleRowPress(option)}
          style={styles.row}
        >
          <AppText
            variant={option === value ? 'section' : 'row'}
            color={option === value ? 'accent' : 'textMuted'}
            numberOfLines={1}
          >
            {formatValue(option)}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  column: { flex: 1 },
  content: { paddingVertical: WHEEL_PADDING },
  row: { height: WHEEL_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
