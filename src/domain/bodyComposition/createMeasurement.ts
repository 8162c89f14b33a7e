import type { Measurement, Reading } from '@/types/measurement';
import type { ProfileWithoutPhoto } from '@/types/profile';

import { calculateBodyIndices } from './calculateBodyIndices';
import { getDemographics } from './getDemographics';

/** Assigns `reading` to `profile`, with indices for the profile's age on the reading's local date. */
export function createMeasurement(reading: Reading, profile: ProfileWithoutPhoto): Measurement {
  const indices = calculateBodyIndices({
    ...getDemographics(profile, reading),
    heightCm: profile.heightCm,
    weightKg: reading.weightKg,
    impedanceOhm: reading.impedanceOhm,
  });
  return { ...reading, ...indices, profileId: profile.id };
}
