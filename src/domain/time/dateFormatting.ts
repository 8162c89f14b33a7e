import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** Formats a `yyyy-MM-dd` date as "14 Mar 1996". */
export function formatCalendarDate(calendarDate: string): string {
  return format(parseISO(calendarDate), 'd MMM yyyy');
}

export function formatClockTime(date: Date, uses24HourClock: boolean): string {
  return format(date, uses24HourClock ? 'H:mm' : 'h:mm a');
}

/** Returns "Today", "Yesterday", a weekday within the last week, "30 Nov" or "30 Nov 2025". */
export function formatRelativeDay(date: Date, now: Date): string {
  const elapsedDays = differenceInCalendarDays(now, date);
  if (elapsedDays === 0) return 'Today';
  if (elapsedDays === 1) return 'Yesterday';
  if (elapsedDays > 1 && elapsedDays < daysInWeek) return format(date, 'EEEE');
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}
