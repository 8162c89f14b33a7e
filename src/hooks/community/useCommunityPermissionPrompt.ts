import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '@/hooks/notifications/useNotificationPermission';
import { useNotificationPrefs } from '@/hooks/notifications/useNotificationPrefs';

/**
 * Returns a function that requests the notification permission if community pushes need it.
 * `communityOn` defaults to true, so its switch alone never triggers the system prompt.
 */
export function useCommunityPermissionPrompt(): () => void {
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const { data: prefs } = useNotificationPrefs();

  return () => {
    if (prefs?.communityOn && permission === 'requestable') requestPermission();
  };
}
