import { shiftPeriod, type DateRange } from '@/domain/statistics/periods';
import { addCalendarDays, toEpochDay, type BucketSize } from '@/domain/statistics/series';
import { formatCalendarDate } from '@/domain/time/dateFormatting';

const MAX_DAILY_CHART_DAYS = 366;

/** Returns the `monthCount` months that end on `today`. */
export function getRecentMonthsRange(monthCount: number, today: string): DateRange {
  return {
    firstDate: addCalendarDays(shiftPeriod('month', today, -monthCount), 1),
    lastDate: today,
  };
}

export function chooseBucketSize({ firstDate, lastDate }: DateRange): BucketSize {
  if (firstDate === lastDate) return 'hour';
  return toEpochDay(lastDate) - toEpochDay(firstDate) <= MAX_DAILY_CHART_DAYS ? 'day' : 'month';
}

/** Returns "1 Mar 2026 – 31 Mar 2026", or one date for a range of one day. */
export function formatDateRange({ firstDate, lastDate }: DateRange): string {
  return [...new Set([firstDate, lastDate])].map(formatCalendarDate).join(' – ');
}
