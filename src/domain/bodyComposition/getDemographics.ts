import { calculateAgeYears } from '@/domain/profiles/calculateAgeYears';
import { getLocalDate, type ReadingTime } from '@/domain/time/localTime';
import type { ProfileWithoutPhoto } from '@/types/profile';

import type { Demographics } from './CompositionEstimator';

/** Returns the sex of `profile` and its age on the local date of `time`. */
export function getDemographics(profile: ProfileWithoutPhoto, time: ReadingTime): Demographics {
  return { sex: profile.sex, ageYears: calculateAgeYears(profile.birthDate, getLocalDate(time)) };
}
