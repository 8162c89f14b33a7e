import { createMeasurement } from '@/domain/bodyComposition/createMeasurement';
import type { Measurement } from '@/types/measurement';
import type { Profile } from '@/types/profile';

/**
 * Returns `measurement` assigned to `profile`, with that profile's indices. An imported row
 * without impedance keeps its file's composition values, which cannot be estimated again.
 */
export function recalculateMeasurement(measurement: Measurement, profile: Profile): Measurement {
  const recalculated = createMeasurement(measurement, profile);
  if (measurement.source === 'import' && measurement.impedanceOhm === null) {
    return { ...measurement, profileId: profile.id, bmi: recalculated.bmi };
  }
  return recalculated;
}
