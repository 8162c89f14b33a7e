import type { HealthSink } from '@/services/device/HealthSink';

/**
 * Implemented per platform. Both health libraries look up native modules at import, so each
 * platform's bundle contains only its own.
 */
export function createHealthSink(): HealthSink;
