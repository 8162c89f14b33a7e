import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { formatClockTime } from '@/domain/time/dateFormatting';
import { parseClockTime } from '@/domain/time/localTime';

import type { DateRange, PeriodUnit } from './periods';
import type { BucketSize } from './series';

function formatWeek(first: Date, last: Date): string {
  const lastText = format(last, 'd MMM yyyy');
  if (isSameMonth(first, last)) return `${format(first, 'd')} – ${lastText}`;
  return `${format(first, 'd MMM')} – ${lastText}`;
}

/** Returns "Today", "Mon 30 Nov", "2 – 8 Nov 2026", "November 2026" or "2026". */
export function formatPeriod(unit: PeriodUnit | 'all', range: DateRange, today: string): string {
  const first = parseISO(range.firstDate);
  const last = parseISO(range.lastDate);
  switch (unit) {
    case 'day':
      if (range.firstDate === today) return 'Today';
      return format(first, isSameYear(first, parseISO(today)) ? 'EEE d MMM' : 'EEE d MMM yyyy');
    case 'week':
      return formatWeek(first, last);
    case 'month':
      return format(first, 'MMMM yyyy');
    case 'year':
      return format(first, 'yyyy');
    case 'all':
      return `Since ${format(first, 'MMMM yyyy')}`;
  }
}

/** Formats `SeriesPoint.date` as "7:00", "19 Nov" or "Nov 2026". */
export function formatBucket(
  date: string,
  bucketSize: BucketSize,
  uses24HourClock: boolean,
): string {
  if (bucketSize === 'hour') {
    return formatClockTime(parseClockTime(date.slice('yyyy-MM-ddT'.length)), uses24HourClock);
  }
  return format(parseISO(date), bucketSize === 'day' ? 'd MMM' : 'MMM yyyy');
}

/** Formats a `yyyy-MM-dd` date for screen readers: "Monday 30 November 2026". */
export function formatSpokenDate(date: string): string {
  return format(parseISO(date), 'EEEE d MMMM yyyy');
}
