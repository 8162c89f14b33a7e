import { Linking, NativeModules, Platform } from 'react-native';

import { buildSample, TAKEN_AT } from './buildSample';

const SDK_UNAVAILABLE = 1;
const SDK_UPDATE_REQUIRED = 2;
const SDK_AVAILABLE = 3;
const WRITE_WEIGHT = { accessType: 'write', recordType: 'Weight' };
const WRITE_BODY_FAT = { accessType: 'write', recordType: 'BodyFat' };

// The library's JavaScript runs unchanged; only its native module is replaced.
const nativeModule = {
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  getGrantedPermissions: jest.fn(),
  requestPermission: jest.fn(),
  openHealthConnectSettings: jest.fn(),
  insertRecords: jest.fn(),
  deleteRecordsByUuids: jest.fn(),
};
NativeModules.HealthConnect = nativeModule;
const selectPlatform = jest.spyOn(Platform, 'select').mockImplementation(({ android }) => android);
const { HealthConnectSink } = jest.requireActual('@/device/health/HealthConnectSink');
selectPlatform.mockRestore();

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
  nativeModule.getGrantedPermissions.mockResolvedValue([]);
});

it.each([
  [SDK_UNAVAILABLE, 'unavailable'],
  [SDK_UPDATE_REQUIRED, 'installRequired'],
  [SDK_AVAILABLE, 'permissionRequired'],
])('maps SDK status %i to %s', async (sdkStatus, expectedStatus) => {
  nativeModule.getSdkStatus.mockResolvedValue(sdkStatus);

  expect((await new HealthConnectSink().getAccess()).status).toBe(expectedStatus);
});

it('reports the granted subset of the metrics', async () => {
  nativeModule.getGrantedPermissions.mockResolvedValue([WRITE_WEIGHT]);

  expect(await new HealthConnectSink().getAccess()).toEqual({
    status: 'granted',
    grantedMetricKeys: ['weightKg'],
  });
});

it('requests the two write permissions only', async () => {
  await new HealthConnectSink().requestAccess();

  expect(nativeModule.requestPermission).toHaveBeenCalledWith([WRITE_WEIGHT, WRITE_BODY_FAT]);
});

it('reports denied when a request grants nothing', async () => {
  expect((await new HealthConnectSink().requestAccess()).status).toBe('denied');
});

it('initializes the client before a write', async () => {
  await new HealthConnectSink().writeSample(buildSample());

  expect(nativeModule.initialize.mock.invocationCallOrder[0]).toBeLessThan(
    nativeModule.insertRecords.mock.invocationCallOrder[0],
  );
});

it('writes the weight in kilograms with a client id and version', async () => {
  await new HealthConnectSink().writeSample(buildSample({ value: 72.4, version: 7 }));

  expect(nativeModule.insertRecords).toHaveBeenCalledWith([
    {
      recordType: 'Weight',
      time: TAKEN_AT,
      weight: { value: 72.4, unit: 'kilograms' },
      metadata: {
        clientRecordId: 'measurement-1:weightKg',
        clientRecordVersion: 7,
        recordingMethod: 2,
        device: { type: 3 },
      },
    },
  ]);
});

it('writes body fat as a number from 0 to 100', async () => {
  await new HealthConnectSink().writeSample(buildSample({ metricKey: 'fatPct', value: 21.5 }));

  expect(nativeModule.insertRecords.mock.lastCall[0]).toMatchObject([
    { recordType: 'BodyFat', time: TAKEN_AT, percentage: 21.5 },
  ]);
});

it('marks a manual measurement as a manual entry', async () => {
  await new HealthConnectSink().writeSample(buildSample({ source: 'manual' }));

  expect(nativeModule.insertRecords.mock.lastCall[0]).toMatchObject([
    { metadata: { recordingMethod: 3 } },
  ]);
});

it('deletes by client id', async () => {
  await new HealthConnectSink().deleteSample(buildSample({ metricKey: 'fatPct', value: 21.5 }));

  expect(nativeModule.deleteRecordsByUuids).toHaveBeenCalledWith(
    'BodyFat',
    [],
    ['measurement-1:fatPct'],
  );
});

it('deletes a record that the user has already removed without an error', async () => {
  nativeModule.deleteRecordsByUuids.mockImplementationOnce(async () => {
    if (nativeModule.insertRecords.mock.calls.length === 0) throw new Error('Invalid UID');
  });

  await expect(new HealthConnectSink().deleteSample(buildSample())).resolves.toBeUndefined();
});

it('opens the settings of Health Connect', async () => {
  await new HealthConnectSink().openSettings();

  expect(nativeModule.openHealthConnectSettings).toHaveBeenCalled();
});

it('opens Google Play while Health Connect must be installed', async () => {
  nativeModule.getSdkStatus.mockResolvedValue(SDK_UPDATE_REQUIRED);

  await new HealthConnectSink().openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
  );
});
