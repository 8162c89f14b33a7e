import { useCalendars } from 'expo-localization';

/** 0 is Sunday, as in date-fns. */
type WeekdayIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;

// expo-localization numbers weekdays from 1 (Sunday).
const MONDAY = 2;

interface CalendarSettings {
  uses24HourClock: boolean;
  weekStartsOn: WeekdayIndex;
}

export function useCalendarSettings(): CalendarSettings {
  const [calendar] = useCalendars();
  return {
    uses24HourClock: calendar.uses24hourClock ?? true,
    weekStartsOn: ((calendar.firstWeekday ?? MONDAY) - 1) as WeekdayIndex,
  };
}
