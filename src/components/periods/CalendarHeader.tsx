import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import {
  clampDate,
  getPeriodRange,
  shiftPeriod,
  type DateRange,
} from '@/domain/statistics/periods';
import { useCalendarSettings } from '@/hooks/useCalendarSettings';

import { StepperRow } from './StepperRow';

const STEPPERS = [
  { unit: 'month', pattern: 'MMM' },
  { unit: 'year', pattern: 'yyyy' },
] as const;

interface CalendarHeaderProps {
  /** Any date in the displayed month. */
  date: string;
  selectableRange: DateRange;
  onChange: (date: string) => void;
}

/** Steps the calendar by month and by year. */
export const CalendarHeader = ({
  date,
  selectableRange,
  onChange,
}: CalendarHeaderProps): ReactElement => {
  const { weekStartsOn } = useCalendarSettings();

  return (
    <View style={styles.header}>
      {STEPPERS.map(({ unit, pattern }) => (
        <StepperRow
          key={unit}
          unit={unit}
          range={getPeriodRange(unit, date, weekStartsOn)}
          selectableRange={selectableRange}
          onShift={(count) => onChange(clampDate(shiftPeriod(unit, date, count), selectableRange))}
        >
          <AppText variant="button" align="center" maxFontSizeMultiplier={1.3} style={styles.label}>
            {format(parseISO(date), pattern)}
          </AppText>
        </StepperRow>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  label: { minWidth: 48 },
});
