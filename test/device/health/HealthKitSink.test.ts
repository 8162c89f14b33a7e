import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { createHealthSink } from '@/device/health/createHealthSink';
import { HealthKitSink } from '@/device/health/HealthKitSink';

import { buildSample, TAKEN_AT } from './buildSample';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  isHealthDataAvailable: jest.fn(() => true),
  authorizationStatusFor: jest.fn(),
  requestAuthorization: jest.fn(async () => true),
  saveQuantitySample: jest.fn(async () => ({ uuid: 'sample-uuid' })),
  deleteObjects: jest.fn(async () => 1),
}));

jest.mock('react-native-health-connect', () => {
  throw new Error('react-native-health-connect must not be imported on iOS');
});

const BODY_MASS = 'HKQuantityTypeIdentifierBodyMass';
const BODY_FAT = 'HKQuantityTypeIdentifierBodyFatPercentage';
const { notDetermined, sharingDenied, sharingAuthorized } = HealthKit.AuthorizationStatus;
const healthKit = jest.mocked(HealthKit);
const sink = new HealthKitSink();

it('is the health sink on iOS', () => {
  expect(createHealthSink()).toBeInstanceOf(HealthKitSink);
});

it('reports unavailable on a device without health data', async () => {
  healthKit.isHealthDataAvailable.mockReturnValueOnce(false);

  expect((await sink.getAccess()).status).toBe('unavailable');
});

it.each([
  [notDetermined, 'permissionRequired'],
  [sharingDenied, 'denied'],
  [sharingAuthorized, 'granted'],
])('maps authorization status %i to %s', async (authorizationStatus, expectedStatus) => {
  healthKit.authorizationStatusFor.mockReturnValue(authorizationStatus);

  expect((await sink.getAccess()).status).toBe(expectedStatus);
});

it('reports the granted subset of the metrics', async () => {
  healthKit.authorizationStatusFor.mockImplementation((identifier) =>
    identifier === BODY_MASS ? sharingAuthorized : sharingDenied,
  );

  expect(await sink.getAccess()).toEqual({ status: 'granted', grantedMetricKeys: ['weightKg'] });
});

it('requests the two write permissions only', async () => {
  await sink.requestAccess();

  expect(healthKit.requestAuthorization).toHaveBeenLastCalledWith({
    toShare: [BODY_MASS, BODY_FAT],
  });
});

it('does not treat a completed request as a grant', async () => {
  healthKit.authorizationStatusFor.mockReturnValue(sharingDenied);

  expect((await sink.requestAccess()).status).toBe('denied');
});

it('writes the weight in kg with a sync identifier and version', async () => {
  await sink.writeSample(buildSample({ value: 72.4, version: 7 }));

  const date = new Date(TAKEN_AT);
  expect(healthKit.saveQuantitySample).toHaveBeenLastCalledWith(BODY_MASS, 'kg', 72.4, date, date, {
    HKMetadataKeySyncIdentifier: 'measurement-1:weightKg',
    HKMetadataKeySyncVersion: 7,
    HKWasUserEntered: false,
  });
});

it('writes body fat as a fraction from 0 to 1', async () => {
  await sink.writeSample(buildSample({ metricKey: 'fatPct', value: 21.5 }));

  expect(healthKit.saveQuantitySample.mock.lastCall.slice(0, 3)).toEqual([BODY_FAT, '%', 0.215]);
});

it('marks a manual measurement as entered by the user', async () => {
  await sink.writeSample(buildSample({ source: 'manual' }));

  expect(healthKit.saveQuantitySample.mock.lastCall.at(-1)).toMatchObject({
    HKWasUserEntered: true,
  });
});

it('rejects when HealthKit saves no sample', async () => {
  healthKit.saveQuantitySample.mockResolvedValueOnce(undefined);

  await expect(sink.writeSample(buildSample())).rejects.toThrow('did not save');
});

it('deletes by the value of the sync identifier', async () => {
  await sink.deleteSample(buildSample({ metricKey: 'fatPct' }));

  expect(healthKit.deleteObjects).toHaveBeenLastCalledWith(BODY_FAT, {
    metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: 'measurement-1:fatPct' },
  });
});

it('opens the Health app for its settings', async () => {
  await sink.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
});
