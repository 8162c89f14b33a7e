import { useNotificationTaps } from '@/hooks/notifications/useNotificationTaps';
import { usePushRegistration } from '@/hooks/notifications/usePushRegistration';
import { useReminderPermissionPrompt } from '@/hooks/notifications/useReminderPermissionPrompt';
import { useReminderSchedule } from '@/hooks/notifications/useReminderSchedule';

export const NotificationHandler = (): null => {
  useReminderPermissionPrompt();
  useReminderSchedule();
  usePushRegistration();
  useNotificationTaps();
  return null;
};
