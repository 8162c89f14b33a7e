import { daysInWeek, monthsInYear } from 'date-fns/constants';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { parseClockTime, toCalendarDate } from '@/domain/time/localTime';

import type { DateRange } from './periods';
import { addCalendarDays, toEpochDay, type BucketSize } from './series';

const HOUR_TICK_TIMES = ['00:00', '06:00', '12:00', '18:00'];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120];
const MAX_TICK_COUNT = 5;
const MAX_SHORT_TICK_COUNT = 6;

interface TimeTick {
  date: string;
  label: string;
}

/** The dates are bucket starts, as in `SeriesPoint`. */
interface TimeAxis {
  start: string;
  end: string;
  ticks: TimeTick[];
}

function createHourAxis({ firstDate }: DateRange, uses24HourClock: boolean): TimeAxis {
  const ticks = HOUR_TICK_TIMES.map((time) => ({
    date: `${firstDate}T${time}`,
    label: format(parseClockTime(time), uses24HourClock ? 'H:mm' : 'h a'),
  }));
  return { start: `${firstDate}T00:00`, end: `${firstDate}T23:00`, ticks };
}

function getDayTickPattern({ firstDate, lastDate }: DateRange, dayCount: number): string {
  if (dayCount <= daysInWeek) return 'EEE';
  return lastDate.startsWith(firstDate.slice(0, 'yyyy-MM'.length)) ? 'd' : 'd MMM';
}

function createDayAxis(range: DateRange): TimeAxis {
  const dayCount = toEpochDay(range.lastDate) - toEpochDay(range.firstDate) + 1;
  const stepWeeks = Math.ceil(dayCount / daysInWeek / MAX_TICK_COUNT);
  const stepDays = dayCount <= daysInWeek ? 1 : stepWeeks * daysInWeek;
  const pattern = getDayTickPattern(range, dayCount);
  const ticks = Array.from({ length: Math.ceil(dayCount / stepDays) }, (_, index) => {
    const date = addCalendarDays(range.firstDate, index * stepDays);
    return { date, label: format(parseISO(date), pattern) };
  });
  return { start: range.firstDate, end: range.lastDate, ticks };
}

function createMonthAxis({ firstDate, lastDate }: DateRange): TimeAxis {
  const months = eachMonthOfInterval({ start: parseISO(firstDate), end: parseISO(lastDate) });
  const minimumStep = Math.ceil(months.length / MAX_SHORT_TICK_COUNT);
  const step = MONTH_STEPS.find((candidate) => candidate >= minimumStep) ?? minimumStep;
  const spansYears = !lastDate.startsWith(firstDate.slice(0, 'yyyy'.length));
  const ticks = months
    .filter((month) => (month.getFullYear() * monthsInYear + month.getMonth()) % step === 0)
    .map((month) => ({
      date: toCalendarDate(month),
      label: format(month, spansYears && month.getMonth() === 0 ? 'yyyy' : 'MMM'),
    }));
  const toMonthStart = (date: string): string => `${date.slice(0, 'yyyy-MM'.length)}-01`;
  return { start: toMonthStart(firstDate), end: toMonthStart(lastDate), ticks };
}

/** Returns an axis from the first bucket of `range` to the last. `hour` needs a one-day range. */
export function createTimeAxis(
  range: DateRange,
  bucketSize: BucketSize,
  uses24HourClock: boolean,
): TimeAxis {
  switch (bucketSize) {
    case 'hour':
      return createHourAxis(range, uses24HourClock);
    case 'day':
      return createDayAxis(range);
    case 'month':
      return createMonthAxis(range);
  }
}
