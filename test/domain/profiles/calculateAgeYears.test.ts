import { calculateAgeYears } from '@/domain/profiles/calculateAgeYears';

it.each([
  ['1990-06-15', '2026-06-14', 35],
  ['1990-06-15', '2026-06-15', 36],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
])('returns the whole years from %s to %s: %d', (birthDate, date, expected) => {
  expect(calculateAgeYears(birthDate, date)).toBe(expected);
});
