import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import { formatClockTime, formatRelativeDay } from '@/domain/time/dateFormatting';
import { toWallClockDate, type ReadingTime } from '@/domain/time/localTime';

export interface TimePhrases {
  /** Returns "Today, 7:41". */
  formatRelativeTime(time: ReadingTime): string;
  /** Returns "Mon 30 Nov, 7:41", or "30 Nov 2025, 7:41" for another year. */
  formatAbsoluteTime(time: ReadingTime): string;
  /** Returns "today", "yesterday", "on Saturday" or "on 30 Nov". */
  formatDay(date: Date): string;
  /** Returns "since Sunday", or "since 7:41" if both times are on one day. */
  formatSince(previousTime: ReadingTime, time: ReadingTime): string;
  /** Returns "today at 7:41" or "tomorrow at 7:41" for a date within the next 24 hours. */
  formatDeadline(date: Date): string;
}

export function createTimePhrases(now: Date, uses24HourClock: boolean): TimePhrases {
  function formatTime(date: Date): string {
    return formatClockTime(date, uses24HourClock);
  }

  function isTodayOrYesterday(date: Date): boolean {
    return [0, 1].includes(differenceInCalendarDays(now, date));
  }

  function formatMidSentenceDay(date: Date): string {
    const day = formatRelativeDay(date, now);
    return isTodayOrYesterday(date) ? day.toLowerCase() : day;
  }

  return {
    formatRelativeTime(time) {
      const date = toWallClockDate(time);
      return `${formatRelativeDay(date, now)}, ${formatTime(date)}`;
    },
    formatAbsoluteTime(time) {
      const date = toWallClockDate(time);
      const day = format(date, isSameYear(date, now) ? 'EEE d MMM' : 'd MMM yyyy');
      return `${day}, ${formatTime(date)}`;
    },
    formatDay(date) {
      const day = formatMidSentenceDay(date);
      return isTodayOrYesterday(date) ? day : `on ${day}`;
    },
    formatSince(previousTime, time) {
      const date = toWallClockDate(previousTime);
      const isOnSameDay = isSameDay(date, toWallClockDate(time));
      return `since ${isOnSameDay ? formatTime(date) : formatMidSentenceDay(date)}`;
    },
    formatDeadline(date) {
      return `${isSameDay(date, now) ? 'today' : 'tomorrow'} at ${formatTime(date)}`;
    },
  };
}

export function getGreeting(now: Date): string {
  const hour = now.getHours();
  if (hour < 4 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}
