import { daysInWeek } from 'date-fns/constants';

import { getPeriodRange, type DateRange, type WeekStart } from './periods';
import { addCalendarDays } from './series';

/** Enough for every month, so that the calendar's height is constant. */
const WEEK_COUNT = 6;

/** Returns the `yyyy-MM-dd` dates of the weeks that cover `month`, adjacent months included. */
export function listCalendarWeeks(month: DateRange, weekStartsOn: WeekStart): string[][] {
  const { firstDate } = getPeriodRange('week', month.firstDate, weekStartsOn);
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: daysInWeek }, (_day, dayIndex) =>
      addCalendarDays(firstDate, weekIndex * daysInWeek + dayIndex),
    ),
  );
}
