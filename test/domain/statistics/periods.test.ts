import { listCalendarWeeks } from '@/domain/statistics/listCalendarWeeks';
import { getPeriodRange, shiftPeriod } from '@/domain/statistics/periods';
import { formatPeriod } from '@/domain/statistics/periodText';

import { setTimeZone } from '../../support/setTimeZone';

const SUNDAY = 0;
const MONDAY = 1;

it.each([
  [MONDAY, '2026-12-28', '2027-01-03'],
  [SUNDAY, '2026-12-27', '2027-01-02'],
] as const)(
  'spans New Year with a week that starts on weekday %i',
  (weekStartsOn, firstDate, lastDate) => {
    expect(getPeriodRange('week', '2027-01-01', weekStartsOn)).toEqual({ firstDate, lastDate });
  },
);

it('names both months of a week across New Year', () => {
  const range = getPeriodRange('week', '2027-01-01', MONDAY);

  expect(formatPeriod('week', range, '2027-01-09')).toBe('28 Dec – 3 Jan 2027');
});

it('ends February of a leap year on the 29th', () => {
  expect(getPeriodRange('month', '2028-02-10', MONDAY).lastDate).toBe('2028-02-29');
});

it.each([
  ['month', '2028-03-31', '2028-02-29'],
  ['year', '2028-02-29', '2027-02-28'],
  ['day', '2028-03-01', '2028-02-29'],
] as const)('steps one %s back from %s to %s', (unit, date, expectedDate) => {
  expect(shiftPeriod(unit, date, -1)).toBe(expectedDate);
});

it.each([
  ['has 25 hours', 'Europe/London', '2026-10-25', '2026-10-26'],
  ['has no midnight', 'America/Santiago', '2026-09-06', '2026-09-07'],
])('steps over a daylight-saving day that %s', (_description, timeZone, date, expectedDate) => {
  setTimeZone(timeZone);

  expect(shiftPeriod('day', date, 1)).toBe(expectedDate);
});

it('includes the sixth week of a month in its calendar', () => {
  const weeks = listCalendarWeeks(getPeriodRange('month', '2026-08-01', MONDAY), MONDAY);

  expect([weeks[0][5], weeks[5][0]]).toEqual(['2026-08-01', '2026-08-31']);
});
