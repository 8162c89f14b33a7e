import { BleErrorCode, ScanMode, State } from 'react-native-ble-plx';

import { buildScanResult, MAC_ADDRESS } from './FakeBleManager';
import { FakePhone } from './FakePhone';

let phone;
let manager;
let link;
let frameListener;
let unsubscribe;

beforeEach(async () => {
  phone = new FakePhone(34);
  manager = phone.manager;
  link = await phone.createPermittedLink();
  frameListener = jest.fn();
  unsubscribe = link.frames(MAC_ADDRESS, frameListener);
});

it('scans for both services with duplicates at low latency', () => {
  expect(manager.startDeviceScan).toHaveBeenCalledWith(
    [expect.stringContaining('181b'), expect.stringContaining('181d')],
    { allowDuplicates: true, scanMode: ScanMode.LowLatency },
    expect.any(Function),
  );
});

it('shares one native scan between subscribers', () => {
  link.scan(jest.fn());

  expect(manager.startDeviceScan).toHaveBeenCalledTimes(1);
});

it('reuses the scan for a subscription that follows another', async () => {
  unsubscribe();
  await jest.advanceTimersByTimeAsync(1000);
  link.scan(jest.fn());
  await jest.advanceTimersByTimeAsync(10_000);

  expect(manager.isScanning).toBe(true);
  expect(manager.startDeviceScan).toHaveBeenCalledTimes(1);
});

it('stops after the last subscription ends', async () => {
  unsubscribe();
  await jest.advanceTimersByTimeAsync(5000);

  expect(manager.isScanning).toBe(false);
});

it('stops in the background', async () => {
  await phone.setAppState('background');

  expect(manager.isScanning).toBe(false);
});

it('defers a fifth start until 30 s after the first', async () => {
  for (let cycleIndex = 0; cycleIndex < 10; cycleIndex++) {
    await phone.setAppState('background');
    await phone.setAppState('active');
  }
  await jest.advanceTimersByTimeAsync(29_999);
  expect(manager.startDeviceScan).toHaveBeenCalledTimes(4);

  await jest.advanceTimersByTimeAsync(1);
  expect(manager.isScanning).toBe(true);
});

it('restarts every 4 minutes', async () => {
  await jest.advanceTimersByTimeAsync(8 * 60_000);

  expect(manager.startDeviceScan).toHaveBeenCalledTimes(3);
});

it('does not duplicate frames after a periodic restart', async () => {
  await jest.advanceTimersByTimeAsync(8 * 60_000);
  manager.emitScanResult(buildScanResult());

  expect(frameListener).toHaveBeenCalledTimes(1);
});

it('restarts when Bluetooth is switched on again', () => {
  manager.setState(State.PoweredOff);
  manager.setState(State.PoweredOn);
  manager.emitScanResult(buildScanResult());

  expect(frameListener).toHaveBeenCalledTimes(1);
});

it('retries a failed scan after 10 s', async () => {
  manager.failScan(BleErrorCode.ScanStartFailed);
  await jest.advanceTimersByTimeAsync(9999);
  expect(manager.isScanning).toBe(false);

  await jest.advanceTimersByTimeAsync(1);
  expect(manager.isScanning).toBe(true);
});
