import { millisecondsInDay } from 'date-fns/constants';

import type { ScaleAvailability, ScaleLink } from '@/services/device/ScaleLink';
import type { DiscoveredScale, ScaleFrame } from '@/types/scale';
import type { Unsubscribe } from '@/types/subscription';

import { createPlainSequence, createRealSequence, createResultFrame } from './scaleFrameSequences';
import type { ScaleResult, ScheduledFrame } from './scaleFrameSequences';

export const FAKE_SCALES: readonly [DiscoveredScale, DiscoveredScale] = [
  { id: '02:00:00:5C:A1:E1', name: 'MIBFS', model: 'Mi Body Composition Scale 2', rssiDbm: -52 },
  { id: '02:00:00:7B:30:4D', name: 'MI SCALE2', model: 'Mi Smart Scale 2', rssiDbm: -84 },
];

const DEFAULT_RESULT = { weightKg: 72.4, impedanceOhm: 512 };
const DISCOVERY_INTERVAL_MS = 300;
const REPEAT_INTERVAL_MS = 1000;
const REPEAT_DURATION_MS = 20 * 60_000;

interface StepOnOptions extends Partial<ScaleResult> {
  /** Adds the hardware's wake-up replay, frame keys, late impedance and 20 minutes of repeats. */
  hasRealTiming?: boolean;
}

/** A `ScaleLink` without hardware. Its frames come from whichever scale the subscriber names. */
export class FakeScaleLink implements ScaleLink {
  private readonly availabilityListeners = new Set<(availability: ScaleAvailability) => void>();
  private readonly frameListeners = new Set<(frame: ScaleFrame) => void>();
  private phoneState = {
    isSupported: true,
    isPermissionRequired: false,
    isPermissionDenied: false,
    isBluetoothOn: true,
    isLocationServicesOn: true,
  };
  private isDiscoverable = true;
  private lastResultFrame = createResultFrame(DEFAULT_RESULT, Date.now() - millisecondsInDay);
  private playbackTimer: ReturnType<typeof setTimeout> | undefined;
  private resolvePlayback: (() => void) | undefined;

  getAvailability(): ScaleAvailability {
    if (!this.phoneState.isSupported) return 'unsupported';
    if (this.phoneState.isPermissionRequired) return 'permissionRequired';
    if (this.phoneState.isPermissionDenied) return 'permissionDenied';
    if (!this.phoneState.isBluetoothOn) return 'bluetoothOff';
    return this.phoneState.isLocationServicesOn ? 'ready' : 'locationServicesOff';
  }

  subscribeToAvailability(listener: (availability: ScaleAvailability) => void): Unsubscribe {
    this.availabilityListeners.add(listener);
    return () => void this.availabilityListeners.delete(listener);
  }

  async requestPermission(): Promise<void> {
    this.setPermissionRequired(false);
  }

  /** Has no effect: the setters below take the role of the system settings. */
  async openSettings(): Promise<void> {}

  scan(listener: (scale: DiscoveredScale) => void): Unsubscribe {
    const timer = setInterval(() => {
      if (!this.isDiscoverable || this.getAvailability() !== 'ready') return;
      FAKE_SCALES.forEach((scale) => listener(scale));
    }, DISCOVERY_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  frames(_scaleId: string, listener: (frame: ScaleFrame) => void): Unsubscribe {
    this.frameListeners.add(listener);
    return () => void this.frameListeners.delete(listener);
  }

  hasFrameListener(): boolean {
    return this.frameListeners.size > 0;
  }

  /** While false, `scan` reports no scale. */
  setDiscoverable(isDiscoverable: boolean): void {
    this.isDiscoverable = isDiscoverable;
  }

  /** True is the state of a new installation; `requestPermission` ends it. */
  setPermissionRequired(isPermissionRequired: boolean): void {
    this.updatePhoneState({ isPermissionRequired });
  }

  setPermissionDenied(isPermissionDenied: boolean): void {
    this.updatePhoneState({ isPermissionDenied });
  }

  setBluetoothOn(isBluetoothOn: boolean): void {
    this.updatePhoneState({ isBluetoothOn });
  }

  setLocationServicesOn(isLocationServicesOn: boolean): void {
    this.updatePhoneState({ isLocationServicesOn });
  }

  setSupported(isSupported: boolean): void {
    this.updatePhoneState({ isSupported });
  }

  /** Delivers `frame` synchronously if the availability is `ready`. */
  emitFrame(frame: ScaleFrame): void {
    if (this.getAvailability() !== 'ready') return;
    this.frameListeners.forEach((listener) => listener(frame));
  }

  /** Plays one weigh-in. Resolves after its last frame, before any repeats. */
  stepOn({
    weightKg = DEFAULT_RESULT.weightKg,
    impedanceOhm = DEFAULT_RESULT.impedanceOhm,
    hasRealTiming = false,
  }: StepOnOptions = {}): Promise<void> {
    if (!hasRealTiming) return this.playSequence(createPlainSequence({ weightKg, impedanceOhm }));

    const previousResultFrame = this.lastResultFrame;
    this.lastResultFrame = createResultFrame({ weightKg, impedanceOhm }, Date.now());
    return this.playSequence(
      createRealSequence(previousResultFrame, this.lastResultFrame),
      this.lastResultFrame,
    );
  }

  /** Repeats the result of a weigh-in whose other frames the phone did not receive. */
  broadcastResult({
    weightKg = DEFAULT_RESULT.weightKg,
    impedanceOhm = DEFAULT_RESULT.impedanceOhm,
  }: Partial<ScaleResult> = {}): void {
    this.stopPlayback();
    this.lastResultFrame = createResultFrame({ weightKg, impedanceOhm }, Date.now());
    this.emitFrame(this.lastResultFrame);
    this.repeatFrame(this.lastResultFrame, REPEAT_DURATION_MS);
  }

  /** Cancels every scheduled frame, as when the scale goes to sleep. */
  stopPlayback(): void {
    clearTimeout(this.playbackTimer);
    this.resolvePlayback?.();
  }

  private playSequence(sequence: ScheduledFrame[], repeatedFrame?: ScaleFrame): Promise<void> {
    this.stopPlayback();
    return new Promise((resolve) => {
      this.resolvePlayback = resolve;
      this.scheduleFrames(sequence, () => {
        if (repeatedFrame) this.repeatFrame(repeatedFrame, REPEAT_DURATION_MS);
        resolve();
      });
    });
  }

  private scheduleFrames([next, ...remaining]: ScheduledFrame[], onComplete: () => void): void {
    if (!next) return onComplete();
    this.playbackTimer = setTimeout(() => {
      this.emitFrame(next.frame);
      this.scheduleFrames(remaining, onComplete);
    }, next.delayMs);
  }

  private repeatFrame(frame: ScaleFrame, durationMs: number): void {
    if (durationMs <= 0) return;
    this.scheduleFrames([{ delayMs: REPEAT_INTERVAL_MS, frame }], () =>
      this.repeatFrame(frame, durationMs - REPEAT_INTERVAL_MS),
    );
  }

  private updatePhoneState(changes: Partial<typeof this.phoneState>): void {
    const previousAvailability = this.getAvailability();
    this.phoneState = { ...this.phoneState, ...changes };
    const availability = this.getAvailability();
    if (availability === previousAvailability) return;
    this.availabilityListeners.forEach((listener) => listener(availability));
  }
}
