import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { formatSpokenDate } from '@/domain/statistics/periodText';
import { RADIUS, createStylesHook } from '@/theme';

interface CalendarDayProps {
  date: string;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  hasMeasurement: boolean;
  onPress: () => void;
}

export const CalendarDay = ({
  date,
  isToday,
  isSelected,
  isDisabled,
  hasMeasurement,
  onPress,
}: CalendarDayProps): ReactElement => {
  const styles = useStyles();
  const spokenParts = [
    formatSpokenDate(date),
    hasMeasurement && 'has measurements',
    isToday && 'today',
    isSelected && 'selected',
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={hasMeasurement ? 'bodyStrong' : 'body'}
          color={isSelected ? 'background' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {parseISO(date).getDate()}
        </AppText>
        {hasMeasurement ? <View style={[styles.dot, isSelected && styles.selectedDot]} /> : null}
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 39,
    height: 39,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  today: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.accent },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 5,
    height: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  selectedDot: { backgroundColor: colors.background },
}));
