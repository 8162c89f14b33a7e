import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { listCalendarWeeks } from '@/domain/statistics/listCalendarWeeks';
import { clampDate, containsDate, getPeriodRange } from '@/domain/statistics/periods';
import { useMeasurementDates } from '@/hooks/periods/useMeasurementDates';
import type { Period } from '@/hooks/periods/usePeriod';
import { useCalendarSettings } from '@/hooks/useCalendarSettings';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, createStylesHook } from '@/theme';

import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

interface MeasurementCalendarProps {
  period: Period;
  onSelectDate: (date: string) => void;
}

/** A month grid that marks the days on which the selected profile has a measurement. */
export const MeasurementCalendar = ({
  period: { unit, range, selectableRange, today },
  onSelectDate,
}: MeasurementCalendarProps): ReactElement => {
  const styles = useStyles();
  const { weekStartsOn } = useCalendarSettings();
  const [displayedDate, setDisplayedDate] = useState(clampDate(today, range));
  const month = getPeriodRange('month', displayedDate, weekStartsOn);
  const weeks = listCalendarWeeks(month, weekStartsOn);
  const measurementDates = useMeasurementDates(month);
  const highlightsRange = unit === 'day' || unit === 'week';

  function isSelected(date: string): boolean {
    return highlightsRange && containsDate(range, date) && containsDate(month, date);
  }

  return (
    <View>
      <CalendarHeader
        date={displayedDate}
        selectableRange={selectableRange}
        onChange={setDisplayedDate}
      />
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            variant="badge"
            color="textMuted"
            align="center"
            style={styles.weekday}
          >
            {format(parseISO(date), 'EEEEEE')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View
          key={week[0]}
          style={[styles.week, unit === 'week' && week.some(isSelected) && styles.selectedWeek]}
        >
          {week.map((date) => (
            <View key={date} style={styles.cell}>
              {containsDate(month, date) ? (
                <CalendarDay
                  date={date}
                  isToday={date === today}
                  isSelected={isSelected(date)}
                  isDisabled={!containsDate(selectableRange, date)}
                  hasMeasurement={measurementDates.includes(date)}
                  onPress={() => onSelectDate(date)}
                />
              ) : null}
            </View>
          ))}
        </View>
      ))}
      <Button
        label="Go to today"
        variant="tinted"
        size="compact"
        onPress={() => onSelectDate(today)}
      />
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  week: { flexDirection: 'row' },
  selectedWeek: { borderRadius: RADIUS.full, backgroundColor: colors.accent },
  weekday: { flex: 1, paddingVertical: SPACING.xs },
  cell: { flex: 1, height: MIN_TOUCH_SIZE },
}));
