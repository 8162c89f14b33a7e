import { toCalendarDate } from '@/domain/time/localTime';
import type { UnitFormatter } from '@/domain/units/createUnitFormatter';
import { formatCount } from '@/domain/units/numberFormatting';
import type { Profile } from '@/types/profile';

import { calculateAgeYears } from './calculateAgeYears';

/** Returns "175 cm · 30 years". */
export function describeProfile(
  { heightCm, birthDate }: Pick<Profile, 'heightCm' | 'birthDate'>,
  formatter: UnitFormatter,
  now: Date,
): string {
  const ageYears = calculateAgeYears(birthDate, toCalendarDate(now));
  return `${formatter.formatHeight(heightCm)} · ${formatCount(ageYears, 'year')}`;
}
