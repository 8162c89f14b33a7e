import { subMinutes } from 'date-fns/subMinutes';

import { formatElapsedTime } from '@/domain/community/formatting';

const NOW = new Date(2026, 5, 17, 12);

it.each([
  [-5, 'Just now'],
  [0, 'Just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [1439, '23 h ago'],
  [1440, 'Yesterday'],
])('formats an age of %i minutes as %j', (ageMinutes, expected) => {
  expect(formatElapsedTime(subMinutes(NOW, ageMinutes), NOW)).toBe(expected);
});
