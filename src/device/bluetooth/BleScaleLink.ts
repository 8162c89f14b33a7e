import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { BleErrorCode, BleManager, State } from 'react-native-ble-plx';
import type { BleError, Device } from 'react-native-ble-plx';

import type { ScaleAvailability, ScaleLink } from '@/services/device/ScaleLink';
import { RestartableTimer } from '@/services/RestartableTimer';
import type { DiscoveredScale, ScaleFrame } from '@/types/scale';
import type { Unsubscribe } from '@/types/subscription';

import { AdvertisementParser } from './AdvertisementParser';
import type { ScaleAdvertisement } from './AdvertisementParser';
import { checkBluetoothAccess, requestBluetoothAccess } from './bluetoothPermission';
import { openSystemSettings } from './openSystemSettings';
import { resolveAvailability } from './resolveAvailability';
import type { BluetoothStatus } from './resolveAvailability';
import { ScanScheduler } from './ScanScheduler';
import type { ScanManager } from './ScanScheduler';

// Lets the next screen's subscription reuse the scan, since Android limits scan starts.
const STOP_DEBOUNCE_MS = 5000;

type BluetoothManager = ScanManager & Pick<BleManager, 'onStateChange'>;

/** The `ScaleLink` on react-native-ble-plx. One instance serves the app for its whole lifetime. */
export class BleScaleLink implements ScaleLink {
  private readonly parser = new AdvertisementParser();
  private readonly availabilityListeners = new Set<(availability: ScaleAvailability) => void>();
  private readonly advertisementListeners = new Set<(advertisement: ScaleAdvertisement) => void>();
  private status: BluetoothStatus = {
    access: 'unchecked',
    adapterState: State.Unknown,
    isLocationServicesOff: false,
  };
  private isInForeground = AppState.currentState !== 'background';
  private scheduler: ScanScheduler | null = null;
  private isStopDeferred = false;
  private readonly stopTimer = new RestartableTimer(() => {
    this.isStopDeferred = false;
    this.updateScan();
  });

  constructor(private readonly createManager: () => BluetoothManager = () => new BleManager()) {
    AppState.addEventListener('change', (appState) => this.handleAppState(appState));
    void this.refreshAccess();
  }

  getAvailability(): ScaleAvailability {
    return resolveAvailability(this.status);
  }

  subscribeToAvailability(listener: (availability: ScaleAvailability) => void): Unsubscribe {
    this.availabilityListeners.add(listener);
    return () => void this.availabilityListeners.delete(listener);
  }

  async requestPermission(): Promise<void> {
    if (await requestBluetoothAccess()) this.handleAccessGranted();
    else this.updateStatus({ access: 'denied' });
  }

  openSettings(): Promise<void> {
    return openSystemSettings(this.getAvailability());
  }

  scan(listener: (scale: DiscoveredScale) => void): Unsubscribe {
    return this.subscribeToAdvertisements(({ scale, isBrandConfirmed }) => {
      if (isBrandConfirmed) listener(scale);
    });
  }

  frames(scaleId: string, listener: (frame: ScaleFrame) => void): Unsubscribe {
    return this.subscribeToAdvertisements(({ scale, frame }) => {
      if (scale.id === scaleId) listener(frame);
    });
  }

  private subscribeToAdvertisements(
    listener: (advertisement: ScaleAdvertisement) => void,
  ): Unsubscribe {
    this.advertisementListeners.add(listener);
    this.updateScan();
    return () => {
      this.advertisementListeners.delete(listener);
      this.isStopDeferred = true;
      this.stopTimer.start(STOP_DEBOUNCE_MS);
    };
  }

  private async refreshAccess(): Promise<void> {
    if (await checkBluetoothAccess()) this.handleAccessGranted();
    else if (this.status.access !== 'denied') this.updateStatus({ access: 'required' });
  }

  private handleAccessGranted(): void {
    if (this.scheduler === null) {
      const manager = this.createManager();
      this.scheduler = new ScanScheduler(manager, {
        onScanResult: (device) => this.handleScanResult(device),
        onScanConfirmed: () => this.updateStatus({ isLocationServicesOff: false }),
        onScanError: (error) => this.handleScanError(error),
      });
      manager.onStateChange((adapterState) => this.updateStatus({ adapterState }), true);
    }
    this.updateStatus({ access: 'granted' });
  }

  private handleAppState(appState: AppStateStatus): void {
    this.isInForeground = appState !== 'background';
    this.updateScan();
    // A request here would loop: on Android, closing a permission dialog makes the app active.
    if (appState === 'active') void this.refreshAccess();
  }

  private handleScanResult(device: Device): void {
    const advertisement = this.parser.parseScanResult(device);
    if (advertisement) this.advertisementListeners.forEach((listener) => listener(advertisement));
  }

  /** Other errors arrive as an adapter state too, or are transient; the scheduler retries. */
  private handleScanError({ errorCode }: BleError): void {
    if (errorCode === BleErrorCode.BluetoothUnauthorized) {
      this.updateStatus({ access: 'denied' });
    } else if (errorCode === BleErrorCode.LocationServicesDisabled) {
      this.updateStatus({ isLocationServicesOff: true });
    }
  }

  private updateStatus(changes: Partial<BluetoothStatus>): void {
    const previousAvailability = this.getAvailability();
    this.status = { ...this.status, ...changes };
    const availability = this.getAvailability();
    this.updateScan();
    if (availability !== previousAvailability) {
      this.availabilityListeners.forEach((listener) => listener(availability));
    }
  }

  private updateScan(): void {
    const availability = this.getAvailability();
    const hasSubscriber = this.advertisementListeners.size > 0 || this.isStopDeferred;
    const isListening = availability === 'ready' && hasSubscriber;
    // Only a successful scan reveals that location services are on again.
    const isProbing = availability === 'locationServicesOff';
    this.scheduler?.setEnabled(this.isInForeground && (isListening || isProbing));
  }
}
