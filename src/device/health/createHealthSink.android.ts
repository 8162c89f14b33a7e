import type { HealthSink } from '@/services/device/HealthSink';

import { HealthConnectSink } from './HealthConnectSink';

export function createHealthSink(): HealthSink {
  return new HealthConnectSink();
}
