import type { NormalRange } from '@/domain/bodyComposition/getNormalRange';
import type { UnitFormatter } from '@/domain/units/createUnitFormatter';
import type { MetricKey } from '@/types/measurement';

/** Returns "8.0% to 19.9%", "37.0% or more" or "up to 35 years". */
export function formatNormalRange(
  key: MetricKey,
  { minimum, maximum }: NormalRange,
  formatter: UnitFormatter,
): string {
  const minimumText = formatter.formatMetric(key, minimum);
  const maximumText = formatter.formatMetric(key, maximum);
  if (minimum === null) return `up to ${maximumText}`;
  if (maximum === null) return `${minimumText} or more`;
  return `${minimumText} to ${maximumText}`;
}
