import type { HealthSample } from '@/types/healthStore';

/** Returns the id under which a health store holds every version of a sample. */
export function getSampleId({ measurementId, metricKey }: HealthSample): string {
  return `${measurementId}:${metricKey}`;
}
