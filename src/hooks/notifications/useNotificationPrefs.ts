import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import {
  getNotificationPrefs,
  updateNotificationPrefs,
} from '@/services/database/notificationPrefs';
import { NOTIFICATION_PREFS_TABLE } from '@/services/database/tableNames';
import type { NotificationPrefs } from '@/types/preferences';

const QUERY_KEY = ['notificationPrefs'];

export function useNotificationPrefs(): UseQueryResult<NotificationPrefs> {
  return useDatabaseQuery({
    queryKey: QUERY_KEY,
    tableNames: [NOTIFICATION_PREFS_TABLE],
    read: getNotificationPrefs,
  });
}

/** The update is optimistic, because a native switch reverts until its `value` changes. */
export function useUpdateNotificationPrefs(): (changes: Partial<NotificationPrefs>) => void {
  const queryClient = useQueryClient();
  const { mutate } = useDatabaseMutation(updateNotificationPrefs);

  return (changes) => {
    queryClient.setQueryData<NotificationPrefs>(
      QUERY_KEY,
      (prefs) => prefs && { ...prefs, ...changes },
    );
    mutate(changes, { onError: () => void queryClient.invalidateQueries({ queryKey: QUERY_KEY }) });
  };
}
