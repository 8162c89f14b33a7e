import { millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { Reading } from '@/types/measurement';

export type ReadingTime = Pick<Reading, 'takenAt' | 'utcOffsetMinutes'>;

/** Returns the phone's local time minus UTC at `date`. */
function getUtcOffsetMinutes(date: Date): number {
  // Subtraction, unlike negation, does not produce -0 in UTC.
  return 0 - date.getTimezoneOffset();
}

export function toReadingTime(date: Date): ReadingTime {
  return { takenAt: date.toISOString(), utcOffsetMinutes: getUtcOffsetMinutes(date) };
}

/** Returns `yyyy-MM-ddTHH:mm:ss` in the time zone in which the reading was taken. */
export function getLocalDateTime({ takenAt, utcOffsetMinutes }: ReadingTime): string {
  const shiftedMs = Date.parse(takenAt) + utcOffsetMinutes * millisecondsInMinute;
  return new Date(shiftedMs).toISOString().slice(0, 'yyyy-MM-ddTHH:mm:ss'.length);
}

/** Returns `yyyy-MM-dd` in the time zone in which the reading was taken. */
export function getLocalDate(time: ReadingTime): string {
  return getLocalDateTime(time).slice(0, 'yyyy-MM-dd'.length);
}

/** Returns a `Date` whose local fields equal the clock time at which the reading was taken. */
export function toWallClockDate(time: ReadingTime): Date {
  return parseISO(getLocalDateTime(time));
}

/** Returns `yyyy-MM-dd` for `date` in the phone's time zone. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Parses `HH:mm` on a fixed date that has no daylight-saving transition. */
export function parseClockTime(clockTime: string): Date {
  return parseISO(`2001-01-15T${clockTime}`);
}
