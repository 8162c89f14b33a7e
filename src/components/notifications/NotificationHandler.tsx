import { useNotificationTaps } from '@/hooks/notifications/useNotificationTaps';
import { usePushRegistration } from '@/hooks/notifications/usePushRegistration';
import { useReminderSchedule } from '@/hooks/notifications/useReminderSchedule';

export const NotificationHandler = (): null => {
  useReminderSchedule();
  usePushRegistration();
  useNotificationTaps();
  return null;
};
