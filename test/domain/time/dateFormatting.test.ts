import { formatClockTime, formatRelativeDay } from '@/domain/time/dateFormatting';

it.each([
  ['2026-11-30T00:05', 'Today'],
  ['2026-11-29T23:55', 'Yesterday'],
  ['2026-11-24T08:00', 'Tuesday'],
  ['2026-11-23T08:00', '23 Nov'],
  ['2025-11-23T08:00', '23 Nov 2025'],
])('formats %s as "%s" on 30 November 2026', (dateTime, expected) => {
  expect(formatRelativeDay(new Date(dateTime), new Date('2026-11-30T07:42'))).toBe(expected);
});

it.each([
  [true, '21:05'],
  [false, '9:05 PM'],
])('formats the time with uses24HourClock %s as "%s"', (uses24HourClock, expected) => {
  expect(formatClockTime(new Date('2026-11-30T21:05'), uses24HourClock)).toBe(expected);
});
