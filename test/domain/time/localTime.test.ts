import { getLocalDate, getLocalDateTime } from '@/domain/time/localTime';

it('applies a fractional-hour offset', () => {
  expect(getLocalDateTime({ takenAt: '2026-03-01T01:30:00.000Z', utcOffsetMinutes: 330 })).toBe(
    '2026-03-01T07:00:00',
  );
});

it('returns the previous date when a negative offset crosses midnight', () => {
  expect(getLocalDate({ takenAt: '2026-03-01T03:00:00.000Z', utcOffsetMinutes: -480 })).toBe(
    '2026-02-28',
  );
});
