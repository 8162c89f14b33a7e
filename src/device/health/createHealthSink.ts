import type { HealthSink } from '@/services/device/HealthSink';

export function createHealthSink(): HealthSink {
  return {};
}
