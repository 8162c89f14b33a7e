import { getBand, type Band, type BandLevel } from '@/domain/bodyComposition/getBand';
import { getDemographics } from '@/domain/bodyComposition/getDemographics';
import type { Measurement, MetricKey } from '@/types/measurement';
import type { Profile } from '@/types/profile';

/** Keeps the bands legible in a black-and-white print. */
export const BAND_ARROWS: Record<BandLevel, string> = { low: '↓ ', normal: '', high: '↑ ' };

export function getMeasurementBand(
  key: MetricKey,
  measurement: Measurement,
  profile: Profile,
): Band | null {
  return getBand(key, measurement, getDemographics(profile, measurement));
}
