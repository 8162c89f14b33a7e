import { useCallback, useEffect } from 'react';

import { useForegroundListener } from '@/hooks/useForegroundListener';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/store/toastStore';

import { useNotificationPermission } from './useNotificationPermission';
import { useNotificationPrefs } from './useNotificationPrefs';

/** Makes this phone's daily reminder follow the synced preferences. Unmounting keeps it. */
export function useReminderSchedule(): void {
  const { notificationService } = useServices();
  const permission = useNotificationPermission();
  const { reminderOn, reminderTime } = useNotificationPrefs().data ?? {};

  const updateSchedule = useCallback(() => {
    if (permission === undefined || reminderTime === undefined) return;
    const update =
      reminderOn && permission === 'granted'
        ? notificationService.scheduleReminder(reminderTime)
        : notificationService.cancelReminder();
    update.catch(() => showErrorToast('We couldn’t update your daily reminder on this phone.'));
  }, [notificationService, permission, reminderOn, reminderTime]);

  useEffect(updateSchedule, [updateSchedule]);
  // Retries a failure, and moves Android's next alarm after a change of time zone.
  useForegroundListener(updateSchedule);
}
