import type { HealthSink } from '@/services/device/HealthSink';

import { HealthKitSink } from './HealthKitSink';

export function createHealthSink(): HealthSink {
  return new HealthKitSink();
}
