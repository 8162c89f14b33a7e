import { parseISO } from 'date-fns/parseISO';

import { createTimePhrases, getGreeting } from '@/domain/measurements/timePhrases';
import { toReadingTime } from '@/domain/time/localTime';

const NOW = parseISO('2026-11-30T09:00');
const phrases = createTimePhrases(NOW, true);

it('shows the clock time of the zone in which a reading was taken', () => {
  const time = { takenAt: '2026-11-29T22:41:00.000Z', utcOffsetMinutes: 540 };

  expect(phrases.formatRelativeTime(time)).toBe('Today, 7:41');
});

it.each([
  ['2026-11-30T07:41', 'Mon 30 Nov, 7:41'],
  ['2025-11-30T07:41', '30 Nov 2025, 7:41'],
])('formats the absolute time %s as "%s"', (localTime, expectedText) => {
  expect(phrases.formatAbsoluteTime(toReadingTime(parseISO(localTime)))).toBe(expectedText);
});

it.each([
  ['2026-11-30T07:41', 'since 7:41'],
  ['2026-11-29T07:41', 'since yesterday'],
  ['2026-11-28T07:41', 'since Saturday'],
  ['2026-11-02T07:41', 'since 2 Nov'],
])('describes a previous measurement at %s as "%s"', (localTime, expectedText) => {
  expect(phrases.formatSince(toReadingTime(parseISO(localTime)), toReadingTime(NOW))).toBe(
    expectedText,
  );
});

it.each([
  ['2026-11-30T21:05', 'today at 21:05'],
  ['2026-12-01T07:41', 'tomorrow at 7:41'],
])('formats the deadline %s as "%s"', (localTime, expectedText) => {
  expect(phrases.formatDeadline(parseISO(localTime))).toBe(expectedText);
});

it.each([
  ['03:59', 'Good evening'],
  ['04:00', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['18:00', 'Good evening'],
])('greets at %s with "%s"', (clockTime, expectedGreeting) => {
  expect(getGreeting(parseISO(`2026-11-30T${clockTime}`))).toBe(expectedGreeting);
});
