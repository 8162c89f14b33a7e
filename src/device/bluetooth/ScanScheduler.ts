import { ScanMode } from 'react-native-ble-plx';
import type { BleError, BleManager, Device, ScanOptions } from 'react-native-ble-plx';

import {
  BODY_COMPOSITION_SERVICE_UUID,
  WEIGHT_SCALE_SERVICE_UUID,
} from '@/domain/scale/decodeScaleFrame';
import { RestartableTimer } from '@/services/RestartableTimer';

const SERVICE_UUIDS = [BODY_COMPOSITION_SERVICE_UUID, WEIGHT_SCALE_SERVICE_UUID];

// With the defaults, iOS reports a device once and Android listens intermittently.
const SCAN_OPTIONS: ScanOptions = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

// Android withholds results from an app that starts more than 5 scans in 30 s.
const START_WINDOW_MS = 30_000;
const MAX_STARTS_PER_WINDOW = 4;
// Android 14 downgrades a scan after 10 minutes, without an event.
const RESTART_INTERVAL_MS = 4 * 60_000;
const RETRY_DELAY_MS = 10_000;
// `startDeviceScan` resolves even if the scan fails, so success is the absence of an error.
const START_CONFIRMATION_DELAY_MS = 1000;

export type ScanManager = Pick<BleManager, 'startDeviceScan' | 'stopDeviceScan'>;

interface ScanCallbacks {
  onScanResult(device: Device): void;
  onScanConfirmed(): void;
  onScanError(error: BleError): void;
}

/** The only owner of the native scan. While enabled, it keeps exactly one scan running. */
export class ScanScheduler {
  private isEnabled = false;
  private recentStartTimesMs: number[] = [];
  private readonly startTimer = new RestartableTimer(() => this.startScan());
  private readonly confirmationTimer = new RestartableTimer(() => this.callbacks.onScanConfirmed());

  constructor(
    private readonly manager: ScanManager,
    private readonly callbacks: ScanCallbacks,
  ) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    if (isEnabled) this.startScan();
    else this.stopScan();
  }

  private startScan(): void {
    const delayMs = this.getRateLimitDelayMs();
    if (delayMs > 0) return this.startTimer.start(delayMs);

    // A second start would leave the first listener and, on Android, the first scan active.
    this.stopScan();
    this.recentStartTimesMs = [...this.recentStartTimesMs, performance.now()].slice(
      -MAX_STARTS_PER_WINDOW,
    );
    this.startTimer.start(RESTART_INTERVAL_MS);
    this.confirmationTimer.start(START_CONFIRMATION_DELAY_MS);
    this.manager
      .startDeviceScan(SERVICE_UUIDS, SCAN_OPTIONS, (error, device) => {
        if (error) this.handleError(error);
        else if (device) this.callbacks.onScanResult(device);
      })
      .catch((error: BleError) => this.handleError(error));
  }

  private stopScan(): void {
    this.startTimer.cancel();
    this.confirmationTimer.cancel();
    // The listener is removed synchronously, and native calls run in order. The promise rejects
    // only if the native manager is destroyed, in which case no scan is running.
    this.manager.stopDeviceScan().catch(() => undefined);
  }

  private getRateLimitDelayMs(): number {
    const oldestStartMs = this.recentStartTimesMs.at(-MAX_STARTS_PER_WINDOW);
    return oldestStartMs === undefined ? 0 : oldestStartMs + START_WINDOW_MS - performance.now();
  }

  /** Every error terminates the native scan. */
  private handleError(error: BleError): void {
    this.confirmationTimer.cancel();
    if (this.isEnabled) this.startTimer.start(RETRY_DELAY_MS);
    this.callbacks.onScanError(error);
  }
}
