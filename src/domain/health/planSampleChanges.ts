import { startOfMinute } from 'date-fns/startOfMinute';

import { HEALTH_METRIC_KEYS, type HealthMetricKey, type HealthSample } from '@/types/healthStore';
import type { Measurement } from '@/types/measurement';

export type OwnerMeasurement = Pick<Measurement, 'id' | 'takenAt' | HealthMetricKey> &
  Pick<HealthSample, 'source'>;

export interface MeasurementSamples {
  /** Null if the measurement was deleted or belongs to a profile other than the owner's. */
  measurement: OwnerMeasurement | null;
  /** What this phone's health store holds for the measurement. */
  writtenSamples: HealthSample[];
}

export interface SampleChange {
  operation: 'insert' | 'update' | 'delete';
  sample: HealthSample;
}

function isTakenSince({ takenAt, source }: OwnerMeasurement, linkedAt: string): boolean {
  // The time of a manual measurement has a precision of one minute.
  return new Date(takenAt) >= (source === 'manual' ? startOfMinute(linkedAt) : new Date(linkedAt));
}

function planMetricChange(
  { measurement, writtenSamples }: MeasurementSamples,
  metricKey: HealthMetricKey,
  nowMs: number,
): SampleChange | null {
  const written = writtenSamples.find((sample) => sample.metricKey === metricKey);
  const value = measurement?.[metricKey] ?? null;
  if (measurement === null || value === null) {
    return written ? { operation: 'delete', sample: written } : null;
  }

  const { id: measurementId, takenAt, source } = measurement;
  if (written?.value === value && written.takenAt === takenAt) return null;
  // A timestamp also exceeds the version of a sample that was deleted and is inserted again.
  const version = Math.max(nowMs, (written?.version ?? 0) + 1);
  return {
    operation: written ? 'update' : 'insert',
    sample: { measurementId, metricKey, value, takenAt, source, version },
  };
}

/**
 * Returns the changes that make the health store agree with one measurement. A measurement taken
 * before `linkedAt` is ignored unless the health store already holds it.
 */
export function planSampleChanges(
  current: MeasurementSamples,
  linkedAt: string,
  nowMs: number,
): SampleChange[] {
  const { measurement, writtenSamples } = current;
  if (measurement && writtenSamples.length === 0 && !isTakenSince(measurement, linkedAt)) return [];
  return HEALTH_METRIC_KEYS.flatMap(
    (metricKey) => planMetricChange(current, metricKey, nowMs) ?? [],
  );
}
