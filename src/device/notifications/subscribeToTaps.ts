import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import { z } from 'zod/v3';

import type { NotificationData } from '@/services/device/NotificationService';
import type { Unsubscribe } from '@/types/subscription';

const notificationDataSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('reminder') }),
  z.object({ type: z.literal('post'), postId: z.string().uuid() }),
  z.object({ type: z.literal('goal'), profileId: z.string().uuid() }),
]);

/** Ignores a tap on a notification with an unknown payload. */
export function subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe {
  function handleResponse(response: NotificationResponse): void {
    // Otherwise the next subscription would receive this tap again.
    clearLastNotificationResponse();
    const result = notificationDataSchema.safeParse(response.notification.request.content.data);
    if (result.success) listener(result.data);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const unhandledResponse = getLastNotificationResponse();
  if (unhandledResponse) handleResponse(unhandledResponse);
  return () => subscription.remove();
}
