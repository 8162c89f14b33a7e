import { Linking } from 'react-native';
import {
  deleteRecordsByUuids,
  DeviceType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type HealthConnectRecord,
} from 'react-native-health-connect';

import { subscribeToForeground } from '@/device/subscribeToForeground';
import { getSampleId } from '@/domain/health/getSampleId';
import type { HealthAccess, HealthSink } from '@/services/device/HealthSink';
import { HEALTH_METRIC_KEYS, type HealthSample } from '@/types/healthStore';

const INSTALLATION_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const RECORD_TYPES = { weightKg: 'Weight', fatPct: 'BodyFat' } as const;

const METADATA_BY_SOURCE = {
  scale: {
    recordingMethod: RecordingMethod.RECORDING_METHOD_AUTOMATICALLY_RECORDED,
    device: { type: DeviceType.TYPE_SCALE },
  },
  manual: { recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY },
};

function toRecord(sample: HealthSample): HealthConnectRecord {
  const { metricKey, value, takenAt: time, source, version } = sample;
  const metadata = {
    ...METADATA_BY_SOURCE[source],
    clientRecordId: getSampleId(sample),
    clientRecordVersion: version,
  };
  // The library reads an unknown unit, such as 'kg', as grams. `percentage` is 0 to 100.
  return metricKey === 'weightKg'
    ? { recordType: 'Weight', time, weight: { value, unit: 'kilograms' }, metadata }
    : { recordType: 'BodyFat', time, percentage: value, metadata };
}

export class HealthConnectSink implements HealthSink {
  readonly storeName = 'Health Connect';
  readonly subscribeToAccess = subscribeToForeground;
  /** Health Connect does not distinguish a denied permission from one never requested. */
  private hasRequestedAccess = false;

  async getAccess(): Promise<HealthAccess> {
    const sdkStatus = await getSdkStatus();
    if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) {
      return { status: 'installRequired', grantedMetricKeys: [] };
    }
    if (sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE) {
      return { status: 'unavailable', grantedMetricKeys: [] };
    }

    await initialize();
    const permissions = await getGrantedPermissions();
    const grantedMetricKeys = HEALTH_METRIC_KEYS.filter((metricKey) =>
      permissions.some(
        ({ accessType, recordType }) =>
          accessType === 'write' && recordType === RECORD_TYPES[metricKey],
      ),
    );
    if (grantedMetricKeys.length > 0) return { status: 'granted', grantedMetricKeys };
    return { status: this.hasRequestedAccess ? 'denied' : 'permissionRequired', grantedMetricKeys };
  }

  async requestAccess(): Promise<HealthAccess> {
    await initialize();
    await requestPermission(
      Object.values(RECORD_TYPES).map((recordType) => ({ accessType: 'write', recordType })),
    );
    this.hasRequestedAccess = true;
    return this.getAccess();
  }

  async openSettings(): Promise<void> {
    if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE) openHealthConnectSettings();
    else await Linking.openURL(INSTALLATION_URL);
  }

  async writeSample(sample: HealthSample): Promise<void> {
    await initialize();
    await insertRecords([toRecord(sample)]);
  }

  async deleteSample(sample: HealthSample): Promise<void> {
    // Deleting a record that the user has already removed can reject like a transient failure,
    // which would be retried forever. The upsert guarantees that the record exists.
    await this.writeSample(sample);
    await deleteRecordsByUuids(RECORD_TYPES[sample.metricKey], [], [getSampleId(sample)]);
  }
}
