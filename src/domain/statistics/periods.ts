import { add } from 'date-fns/add';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { endOfYear } from 'date-fns/endOfYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek, type StartOfWeekOptions } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';

import { toCalendarDate } from '@/domain/time/localTime';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

export type WeekStart = StartOfWeekOptions['weekStartsOn'];

/** Inclusive calendar dates, `yyyy-MM-dd`. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

const DURATION_KEYS = { day: 'days', week: 'weeks', month: 'months', year: 'years' } as const;

function toDateRange(firstDate: Date, lastDate: Date): DateRange {
  return { firstDate: toCalendarDate(firstDate), lastDate: toCalendarDate(lastDate) };
}

/** Extends `range` to the start of its first month and the end of its last month. */
export function extendToWholeMonths({ firstDate, lastDate }: DateRange): DateRange {
  return toDateRange(startOfMonth(parseISO(firstDate)), endOfMonth(parseISO(lastDate)));
}

/** Returns the day, week, month or year that contains `anchorDate`. */
export function getPeriodRange(
  unit: PeriodUnit,
  anchorDate: string,
  weekStartsOn: WeekStart,
): DateRange {
  const date = parseISO(anchorDate);
  switch (unit) {
    case 'day':
      return toDateRange(date, date);
    case 'week':
      return toDateRange(startOfWeek(date, { weekStartsOn }), endOfWeek(date, { weekStartsOn }));
    case 'month':
      return toDateRange(startOfMonth(date), endOfMonth(date));
    case 'year':
      return toDateRange(startOfYear(date), endOfYear(date));
  }
}

/** Moves `anchorDate` by `periodCount` periods. 31 March minus one month ends February. */
export function shiftPeriod(unit: PeriodUnit, anchorDate: string, periodCount: number): string {
  return toCalendarDate(add(parseISO(anchorDate), { [DURATION_KEYS[unit]]: periodCount }));
}

export function containsDate({ firstDate, lastDate }: DateRange, date: string): boolean {
  return firstDate <= date && date <= lastDate;
}

export function clampDate(date: string, { firstDate, lastDate }: DateRange): string {
  if (date < firstDate) return firstDate;
  return date > lastDate ? lastDate : date;
}
