import type { Unsubscribe } from '@/types/subscription';

/** `requestable` means that the system prompt can appear; only Settings can change `denied`. */
export type NotificationPermission = 'requestable' | 'granted' | 'denied';

/** The payload of a notification, which determines the screen that a tap opens. */
export type NotificationData =
  { type: 'reminder' } | { type: 'post'; postId: string } | { type: 'goal'; profileId: string };

/** Only `requestPermission` can show a system prompt. */
export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Calls `listener` whenever the permission may have been changed outside the app. */
  subscribeToPermission(listener: () => void): Unsubscribe;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Replaces the daily reminder with one at the local `clockTime` (`HH:mm`). */
  scheduleReminder(clockTime: string): Promise<void>;
  cancelReminder(): Promise<void>;
  /** Resolves with null in a build without push. Offline, it rejects or stays pending. */
  getPushToken(): Promise<string | null>;
  /** Calls `listener` once per tap, starting with an unhandled earlier one, as at a cold start. */
  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe;
}
