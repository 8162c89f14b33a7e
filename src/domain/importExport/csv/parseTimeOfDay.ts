import { secondsInDay } from 'date-fns/constants';

const MAX_UTC_OFFSET_MINUTES = 18 * 60;

/** Hour, minute, second, AM or PM, and the remaining text. A fraction of a second is dropped. */
const CLOCK_TIME =
  /^(\d{1,2})(?:[:.](\d{2})(?:[:.](\d{2})(?:[.,]\d+)?)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(.*)$/i;
/** A spreadsheet's unformatted time: 0.25 is 06:00. */
const DAY_FRACTION = /^0[.,]\d+$/;
const UTC_OFFSET = /^(?:z|utc|gmt)?\s*(?:([+-])(\d{1,2})(?::?([0-5]\d))?)?$/i;
/** The boundary between a date and the time that follows it in the same cell. */
const DATE_TIME_BOUNDARY =
  /(\d\.?)(?:T|,?\s+(?:(?:at|um|à)\s+)?)(?=\d{1,2}(?:[:.]\d{2}|\s*(?:h|uhr|[ap]\.?m\b)))/i;

interface TimeOfDay {
  secondOfDay: number;
  utcOffsetMinutes: number | null;
}

export function splitDateTime(text: string): { dateText: string; timeText: string } {
  const match = DATE_TIME_BOUNDARY.exec(text);
  if (match === null) return { dateText: text, timeText: '' };
  return {
    dateText: text.slice(0, match.index + 1),
    timeText: text.slice(match.index + match[0].length),
  };
}

/** Parses "Z", "UTC", "+0100" or "UTC-05:00" to minutes. Returns null for any other text. */
export function parseUtcOffset(text: string): number | null {
  const match = text === '' ? null : UTC_OFFSET.exec(text);
  if (match === null) return null;
  const [, sign, hours = '0', minutes = '0'] = match;
  const magnitude = Number(hours) * 60 + Number(minutes);
  if (magnitude > MAX_UTC_OFFSET_MINUTES) return null;
  // Subtraction, unlike negation, does not produce -0.
  return sign === '-' ? 0 - magnitude : magnitude;
}

/** Rewrites "7 h 30", "7h", "7 Uhr" and "7:30 Uhr" as "7:30" or "7:00". */
function removeHourSuffix(text: string): string {
  return text
    .replace(/^(\d{1,2})\s*(h|uhr)$/i, '$1:00')
    .replace(/^(\d{1,2})\s*(h|uhr)\s*/i, '$1:')
    .replace(/\s*(h|uhr)$/i, '');
}

/** Parses "21:05", "9:05:00 PM" or "06:41:12.000Z". Returns null for an invalid time. */
export function parseTimeOfDay(text: string): TimeOfDay | null {
  if (DAY_FRACTION.test(text)) {
    const secondOfDay = Math.round(Number(text.replace(',', '.')) * secondsInDay);
    return { secondOfDay, utcOffsetMinutes: null };
  }

  const [, hourText, minuteText, secondText, meridiem, zoneText = ''] =
    CLOCK_TIME.exec(removeHourSuffix(text)) ?? [];
  if (minuteText === undefined && meridiem === undefined) return null;
  const writtenHour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  const second = Number(secondText ?? 0);
  if (writtenHour > (meridiem ? 12 : 23) || minute > 59 || second > 59) return null;

  const utcOffsetMinutes = parseUtcOffset(zoneText);
  if (zoneText !== '' && utcOffsetMinutes === null) return null;

  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (writtenHour % 12) + afternoonHours : writtenHour;
  return { secondOfDay: (hour * 60 + minute) * 60 + second, utcOffsetMinutes };
}
