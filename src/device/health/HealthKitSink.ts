import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveQuantitySample,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { subscribeToForeground } from '@/device/subscribeToForeground';
import { getSampleId } from '@/domain/health/getSampleId';
import type { HealthAccess, HealthSink } from '@/services/device/HealthSink';
import { HEALTH_METRIC_KEYS, type HealthMetricKey, type HealthSample } from '@/types/healthStore';

const HEALTH_APP_URL = 'x-apple-health://';

// The library passes metadata keys to HealthKit unchanged. Its types suggest `HKSyncIdentifier` and
// `HKSyncVersion`, with which HealthKit adds a second sample instead of replacing the first.
const SYNC_IDENTIFIER_KEY = 'HKMetadataKeySyncIdentifier';
const SYNC_VERSION_KEY = 'HKMetadataKeySyncVersion';

// HealthKit's percent unit takes a fraction from 0 to 1.
const QUANTITY_TYPES = {
  weightKg: { identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg', divisor: 1 },
  fatPct: { identifier: 'HKQuantityTypeIdentifierBodyFatPercentage', unit: '%', divisor: 100 },
} as const;

function findMetricKeys(status: AuthorizationStatus): HealthMetricKey[] {
  return HEALTH_METRIC_KEYS.filter(
    (metricKey) => authorizationStatusFor(QUANTITY_TYPES[metricKey].identifier) === status,
  );
}

export class HealthKitSink implements HealthSink {
  readonly storeName = 'Apple Health';
  readonly subscribeToAccess = subscribeToForeground;

  async getAccess(): Promise<HealthAccess> {
    if (!isHealthDataAvailable()) return { status: 'unavailable', grantedMetricKeys: [] };

    const grantedMetricKeys = findMetricKeys(AuthorizationStatus.sharingAuthorized);
    if (grantedMetricKeys.length > 0) return { status: 'granted', grantedMetricKeys };
    const canPrompt = findMetricKeys(AuthorizationStatus.notDetermined).length > 0;
    return { status: canPrompt ? 'permissionRequired' : 'denied', grantedMetricKeys };
  }

  async requestAccess(): Promise<HealthAccess> {
    // Resolves with true after a denial too, so the result is not used.
    await requestAuthorization({
      toShare: Object.values(QUANTITY_TYPES).map(({ identifier }) => identifier),
    });
    return this.getAccess();
  }

  async openSettings(): Promise<void> {
    await Linking.openURL(HEALTH_APP_URL);
  }

  async writeSample(sample: HealthSample): Promise<void> {
    const { identifier, unit, divisor } = QUANTITY_TYPES[sample.metricKey];
    const date = new Date(sample.takenAt);
    const saved = await saveQuantitySample(identifier, unit, sample.value / divisor, date, date, {
      [SYNC_IDENTIFIER_KEY]: getSampleId(sample),
      [SYNC_VERSION_KEY]: sample.version,
      HKWasUserEntered: sample.source === 'manual',
    });
    if (!saved) throw new Error(`HealthKit did not save sample ${getSampleId(sample)}`);
  }

  async deleteSample(sample: HealthSample): Promise<void> {
    await deleteObjects(QUANTITY_TYPES[sample.metricKey].identifier, {
      metadata: { withMetadataKey: SYNC_IDENTIFIER_KEY, value: getSampleId(sample) },
    });
  }
}
