export const HEALTH_METRIC_KEYS = ['weightKg', 'fatPct'] as const;

export type HealthMetricKey = (typeof HEALTH_METRIC_KEYS)[number];

/** One value in the phone's health store, identified by `measurementId` and `metricKey`. */
export interface HealthSample {
  measurementId: string;
  metricKey: HealthMetricKey;
  /** Kilograms for `weightKg`; 0 to 100 for `fatPct`. */
  value: number;
  /** ISO 8601 timestamp in UTC. */
  takenAt: string;
  source: 'scale' | 'manual';
  /** Increases with each write of the sample. A health store keeps the highest version. */
  version: number;
}
