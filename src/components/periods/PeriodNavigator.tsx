import Calendar from 'lucide-react-native/icons/calendar';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { Sheet } from '@/components/overlay/Sheet';
import { formatPeriod } from '@/domain/statistics/periodText';
import type { Period } from '@/hooks/periods/usePeriod';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';

import { MeasurementCalendar } from './MeasurementCalendar';
import { StepperRow } from './StepperRow';

const CALENDAR_HINT = 'A dot marks each day with a measurement.';

interface PeriodNavigatorProps {
  period: Period;
}

/** The period's name, which opens a calendar, between the previous and next buttons. */
export const PeriodNavigator = memo(function PeriodNavigator({
  period,
}: PeriodNavigatorProps): ReactElement {
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const { unit, range, selectableRange, today } = period;
  const title = formatPeriod(unit, range, today);

  function handleSelectDate(date: string): void {
    period.selectDate(date);
    setIsCalendarVisible(false);
  }

  if (unit === 'all') {
    return (
      <View style={styles.title}>
        <AppText variant="bodyStrong">{title}</AppText>
      </View>
    );
  }

  return (
    <View>
      <StepperRow
        unit={unit}
        range={range}
        selectableRange={selectableRange}
        onShift={period.shiftBy}
      >
        <Touchable
          aria-label={`${title}, open calendar`}
          onPress={() => setIsCalendarVisible(true)}
          style={[styles.title, styles.shrinkable]}
        >
          <AppIcon icon={Calendar} size={16} color="text" />
          <AppText variant="bodyStrong" align="center" style={styles.shrinkable}>
            {title}
          </AppText>
        </Touchable>
      </StepperRow>
      <Sheet
        title={`Choose a ${unit}`}
        subtitle={
          unit === 'day' ? CALENDAR_HINT : `Tap any day to show its ${unit}. ${CALENDAR_HINT}`
        }
        isVisible={isCalendarVisible}
        onClose={() => setIsCalendarVisible(false)}
      >
        <MeasurementCalendar period={period} onSelectDate={handleSelectDate} />
      </Sheet>
    </View>
  );
});

const styles = StyleSheet.create({
  title: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  shrinkable: { flexShrink: 1 },
});
