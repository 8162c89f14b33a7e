import type { DiscoveredScale, ScaleFrame } from '@/types/scale';
import type { Unsubscribe } from '@/types/subscription';

/**
 * Whether the phone can receive advertisements, and if not, why. `initializing` is transient;
 * `locationServicesOff` occurs on Android 11 and older; `unsupported` is permanent.
 */
export type ScaleAvailability =
  | 'initializing'
  | 'ready'
  | 'permissionRequired'
  | 'permissionDenied'
  | 'bluetoothOff'
  | 'locationServicesOff'
  | 'unsupported';

/**
 * Receives the advertisements of supported scales. Only `requestPermission` can show a system
 * prompt. A `scan` or `frames` subscription is valid in every availability: it receives events
 * whenever the availability is `ready` and the app is in the foreground.
 */
export interface ScaleLink {
  getAvailability(): ScaleAvailability;
  /** Calls `listener` on each change, not with the current value. */
  subscribeToAvailability(listener: (availability: ScaleAvailability) => void): Unsubscribe;
  /** The user's answer arrives as a change of the availability. */
  requestPermission(): Promise<void>;
  /** Opens the system settings page that can resolve the current availability. */
  openSettings(): Promise<void>;
  /** Calls `listener` for every advertisement of every scale in range, so scales repeat. */
  scan(listener: (scale: DiscoveredScale) => void): Unsubscribe;
  /** Calls `listener` for every frame of the scale with `scaleId`, repeats included. */
  frames(scaleId: string, listener: (frame: ScaleFrame) => void): Unsubscribe;
}
