import { formatClockTime } from '@/domain/time/dateFormatting';
import { parseClockTime } from '@/domain/time/localTime';
import { useCalendarSettings } from '@/hooks/useCalendarSettings';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getHealthLink } from '@/services/database/healthLink';
import { getNotificationPrefs } from '@/services/database/notificationPrefs';
import { getPairedScale } from '@/services/database/pairedScale';
import {
  HEALTH_LINK_TABLE,
  NOTIFICATION_PREFS_TABLE,
  PAIRED_SCALE_TABLE,
} from '@/services/database/tableNames';
import type { NotificationPrefs } from '@/types/preferences';

type AccountSettingLabels = Partial<Record<'scale' | 'notifications' | 'linkedApps', string>>;

function describeNotifications(prefs: NotificationPrefs, uses24HourClock: boolean): string {
  if (prefs.reminderOn) {
    return `Daily at ${formatClockTime(parseClockTime(prefs.reminderTime), uses24HourClock)}`;
  }
  return prefs.communityOn || prefs.goalOn ? 'On' : 'Off';
}

/** Summarizes the synced settings. Returns no labels until they are loaded. */
export function useAccountSettingLabels(): AccountSettingLabels {
  const { uses24HourClock } = useCalendarSettings();
  const { data: settings } = useDatabaseQuery({
    queryKey: ['accountSettings'],
    tableNames: [PAIRED_SCALE_TABLE, NOTIFICATION_PREFS_TABLE, HEALTH_LINK_TABLE],
    read: async (reader) => ({
      scale: await getPairedScale(reader),
      notificationPrefs: await getNotificationPrefs(reader),
      healthLink: await getHealthLink(reader),
    }),
  });

  if (settings === undefined) return {};
  return {
    scale: settings.scale ? 'Paired' : 'Not paired',
    notifications: describeNotifications(settings.notificationPrefs, uses24HourClock),
    linkedApps: settings.healthLink.enabled ? 'On' : 'Off',
  };
}
