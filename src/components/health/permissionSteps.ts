import type { HealthStoreName } from '@/services/device/HealthSink';

/** Leads from the page that `HealthSink.openSettings` opens to Kinscale's permissions. */
export const PERMISSION_STEPS: Record<HealthStoreName, string> = {
  'Apple Health': 'In Health, tap your picture, then Apps, then Kinscale',
  'Health Connect': 'In Health Connect, tap App permissions, then Kinscale',
};
