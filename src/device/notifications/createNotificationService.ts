import { Mutex } from 'async-mutex';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { subscribeToForeground } from '@/device/subscribeToForeground';
import { parseClockTime } from '@/domain/time/localTime';
import type {
  NotificationData,
  NotificationPermission,
  NotificationService,
} from '@/services/device/NotificationService';

import { createChannels, REMINDER_CHANNEL_ID } from './createChannels';
import { subscribeToTaps } from './subscribeToTaps';

const REMINDER_ID = 'daily-reminder';

function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === 'granted') return 'granted';
  // Android 13 reports the status `denied` before the first prompt, so `canAskAgain` decides.
  // `granted` with that status means that notifications are switched off in the settings.
  return response.canAskAgain && !response.granted ? 'requestable' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android shows no prompt until a channel exists.
  await createChannels();
  return toPermission(
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

function cancelReminder(): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
}

async function scheduleReminder(clockTime: string): Promise<void> {
  const time = parseClockTime(clockTime);
  await createChannels();
  await cancelReminder();
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: {
      title: 'Time to weigh in',
      body: 'Open Kinscale and step on your scale.',
      sound: true,
      data: { type: 'reminder' } satisfies NotificationData,
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      hour: time.getHours(),
      minute: time.getMinutes(),
      channelId: REMINDER_CHANNEL_ID,
    },
  });
}

async function getPushToken(): Promise<string | null> {
  const projectId: unknown = Constants.expoConfig?.extra?.eas?.projectId;
  if (typeof projectId !== 'string') return null;
  await createChannels();
  return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
}

export function createNotificationService(): NotificationService {
  // Keeps the call order, so that a cancellation cannot complete before an earlier scheduling.
  const reminderMutex = new Mutex();

  // Without a handler, a notification that arrives in the foreground is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android displays no banner without the sound.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    subscribeToPermission: subscribeToForeground,
    requestPermission,
    openSettings: () => Linking.openSettings(),
    scheduleReminder: (clockTime) => reminderMutex.runExclusive(() => scheduleReminder(clockTime)),
    cancelReminder: () => reminderMutex.runExclusive(cancelReminder),
    getPushToken,
    subscribeToTaps,
  };
}
