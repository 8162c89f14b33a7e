import type { HealthSample } from '@/types/healthStore';

export const TAKEN_AT = '2026-05-04T07:10:00.000Z';

export function buildSample(overrides: Partial<HealthSample> = {}): HealthSample {
  return {
    measurementId: 'measurement-1',
    metricKey: 'weightKg',
    value: 72.4,
    takenAt: TAKEN_AT,
    source: 'scale',
    version: 7,
    ...overrides,
  };
}
