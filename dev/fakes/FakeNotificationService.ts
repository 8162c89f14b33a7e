import { createStore } from 'zustand/vanilla';

import type {
  NotificationData,
  NotificationPermission,
  NotificationService,
} from '@/services/device/NotificationService';
import type { Unsubscribe } from '@/types/subscription';

import { createSampleNotificationData } from './createSampleNotificationData';

interface FakeNotificationState {
  permission: NotificationPermission;
  /** `HH:mm` of the scheduled reminder. */
  reminderTime: string | null;
  /** Null by default, so that a development server sends nothing to Expo. */
  pushToken: string | null;
}

/** Displays no notification. Its permission prompt is always accepted. */
export class FakeNotificationService implements NotificationService {
  readonly store = createStore<FakeNotificationState>(() => ({
    permission: 'requestable',
    reminderTime: null,
    pushToken: null,
  }));
  private tapListener: ((data: NotificationData) => void) | null = null;
  private unhandledTap: NotificationData | null = null;

  async getPermission(): Promise<NotificationPermission> {
    return this.store.getState().permission;
  }

  subscribeToPermission(listener: () => void): Unsubscribe {
    return this.store.subscribe((state, previous) => {
      if (state.permission !== previous.permission) listener();
    });
  }

  requestPermission(): Promise<NotificationPermission> {
    if (this.store.getState().permission === 'requestable') {
      this.store.setState({ permission: 'granted' });
    }
    return this.getPermission();
  }

  /** Acts as a user who grants the permission. */
  async openSettings(): Promise<void> {
    this.store.setState({ permission: 'granted' });
  }

  async scheduleReminder(clockTime: string): Promise<void> {
    this.store.setState({ reminderTime: clockTime });
  }

  async cancelReminder(): Promise<void> {
    this.store.setState({ reminderTime: null });
  }

  async getPushToken(): Promise<string | null> {
    return this.store.getState().pushToken;
  }

  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe {
    this.tapListener = listener;
    if (this.unhandledTap) listener(this.unhandledTap);
    this.unhandledTap = null;
    return () => {
      this.tapListener = null;
    };
  }

  tapNotification(data: NotificationData): void {
    if (this.tapListener) this.tapListener(data);
    else this.unhandledTap = data;
  }

  /** For the control panel, which can run outside the app's frame and then has no session. */
  async tapSampleNotification(type: NotificationData['type']): Promise<void> {
    this.tapNotification(await createSampleNotificationData(type));
  }
}
