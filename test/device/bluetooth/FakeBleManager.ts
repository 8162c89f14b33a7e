import { BleErrorCode, State } from 'react-native-ble-plx';

import { BODY_COMPOSITION_SERVICE_UUID } from '@/domain/scale/decodeScaleFrame';

import { encodeServiceData } from '../../domain/scale/encodeServiceData';
import { buildScale } from '../../support/builders';

export const MAC_ADDRESS = buildScale().id;

const IOS_DEVICE_ID = '5B1F0E9C-7A42-4D63-8E15-90C2A7D4F381';

/** Returns the scan result of a body composition scale, as iOS reports it. */
export function buildScanResult(serviceDataFields = {}, overrides = {}) {
  return {
    id: IOS_DEVICE_ID,
    name: null,
    localName: 'MIBFS',
    rssi: -58,
    manufacturerData: Buffer.from(`5701${MAC_ADDRESS.replaceAll(':', '')}`, 'hex').toString(
      'base64',
    ),
    serviceData: {
      [BODY_COMPOSITION_SERVICE_UUID]: encodeServiceData(serviceDataFields).toString('base64'),
    },
    ...overrides,
  };
}

/**
 * Follows react-native-ble-plx 3.5.1: a start resolves even if it fails, an error terminates the
 * scan, and a stop removes only the listener of the latest start.
 */
export class FakeBleManager {
  state = State.PoweredOn;
  isScanning = false;
  /** If set, every start fails with this code. */
  startErrorCode: BleErrorCode | null = null;
  private readonly stateListeners = new Set();
  private readonly scanListeners = new Set();
  private latestScanListener = null;

  startDeviceScan = jest.fn(async (_uuids, _options, listener) => {
    this.scanListeners.add(listener);
    this.latestScanListener = listener;
    this.isScanning = true;
    const { startErrorCode } = this;
    if (startErrorCode !== null) setTimeout(() => this.failScan(startErrorCode), 0);
  });

  async stopDeviceScan() {
    this.scanListeners.delete(this.latestScanListener);
    this.isScanning = false;
  }

  onStateChange(listener, emitCurrentState = false) {
    this.stateListeners.add(listener);
    if (emitCurrentState) void Promise.resolve().then(() => listener(this.state));
    return { remove: () => this.stateListeners.delete(listener) };
  }

  setState(state: State) {
    this.state = state;
    if (this.isScanning && state === State.PoweredOff)
      this.failScan(BleErrorCode.BluetoothPoweredOff);
    this.stateListeners.forEach((listener) => listener(state));
  }

  emitScanResult(device) {
    if (this.isScanning) this.scanListeners.forEach((listener) => listener(null, device));
  }

  failScan(errorCode: BleErrorCode) {
    this.isScanning = false;
    this.scanListeners.forEach((listener) => listener({ errorCode }, null));
  }
}
