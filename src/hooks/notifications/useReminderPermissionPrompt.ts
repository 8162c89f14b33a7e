import { useEffect } from 'react';

import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { SqlReader } from '@/services/database/Database';
import { getJsonValue, setJsonValue } from '@/services/database/keyValues';
import { getNotificationPrefs } from '@/services/database/notificationPrefs';

import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from './useNotificationPermission';

const HAS_PROMPTED_KEY = 'hasPromptedForReminder';

async function readIsPromptDue(reader: SqlReader): Promise<boolean> {
  const { reminderOn } = await getNotificationPrefs(reader);
  return reminderOn && !(await getJsonValue<boolean>(reader, HAS_PROMPTED_KEY));
}

/**
 * Requests the permission once if the reminder is already on at sign-in or launch. Otherwise a
 * reminder restored on a new phone would never be delivered.
 */
export function useReminderPermissionPrompt(): void {
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const { data: isPromptDue } = useDatabaseQuery({
    queryKey: ['isReminderPromptDue'],
    tableNames: [],
    read: readIsPromptDue,
  });
  const { mutate: recordPrompt } = useDatabaseMutation((transaction) =>
    setJsonValue(transaction, HAS_PROMPTED_KEY, true),
  );

  useEffect(() => {
    if (!isPromptDue || permission !== 'requestable') return;
    recordPrompt();
    requestPermission();
  }, [isPromptDue, permission, recordPrompt, requestPermission]);
}
