import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { formatRelativeDay } from '@/domain/time/dateFormatting';

const HOURS_PER_DAY = 24;

/** Returns "Just now", "12 min ago", "2 h ago" or, after 24 hours, the day. */
export function formatElapsedTime(date: Date, now: Date): string {
  const elapsedMinutes = differenceInMinutes(now, date);
  const elapsedHours = differenceInHours(now, date);
  if (elapsedMinutes < 1) return 'Just now';
  if (elapsedHours < 1) return `${elapsedMinutes} min ago`;
  if (elapsedHours < HOURS_PER_DAY) return `${elapsedHours} h ago`;
  return formatRelativeDay(date, now);
}
