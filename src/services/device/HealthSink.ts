import type { HealthMetricKey, HealthSample } from '@/types/healthStore';
import type { Unsubscribe } from '@/types/subscription';

export type HealthStoreName = 'Apple Health' | 'Health Connect';

/** `granted` means that at least one metric can be written. */
export type HealthAccessStatus =
  'unavailable' | 'installRequired' | 'permissionRequired' | 'denied' | 'granted';

export interface HealthAccess {
  status: HealthAccessStatus;
  grantedMetricKeys: HealthMetricKey[];
}

/** Writes to the phone's health store. Only `requestAccess` can show a system prompt. */
export interface HealthSink {
  readonly storeName: HealthStoreName;
  getAccess(): Promise<HealthAccess>;
  /** Calls `listener` whenever the access may have been changed outside the app. */
  subscribeToAccess(listener: () => void): Unsubscribe;
  /** Resolves with the access that follows the user's answer. */
  requestAccess(): Promise<HealthAccess>;
  /** Opens the health store's settings, or its installation page while that is required. */
  openSettings(): Promise<void>;
  /** Inserts `sample`, or replaces an earlier version of it. */
  writeSample(sample: HealthSample): Promise<void>;
  /** Also resolves when the health store no longer holds `sample`. */
  deleteSample(sample: HealthSample): Promise<void>;
}
