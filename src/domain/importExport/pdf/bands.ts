import { getBand, type Band } from '@/domain/bodyComposition/getBand';
import { getDemographics } from '@/domain/bodyComposition/getDemographics';
import type { Measurement, MetricKey } from '@/types/measurement';
import type { Profile } from '@/types/profile';

export function getMeasurementBand(
  key: MetricKey,
  measurement: Measurement,
  profile: Profile,
): Band | null {
  return getBand(key, measurement, getDemographics(profile, measurement));
}
