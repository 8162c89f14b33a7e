import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from './useNotificationPermission';
import { useNotificationPrefs } from './useNotificationPrefs';

/**
 * Returns a function that requests the notification permission if `prefKey` is on. Both preferences
 * default to true, so their switches alone never trigger the system prompt.
 */
export function usePushPermissionPrompt(prefKey: 'communityOn' | 'goalOn'): () => void {
  const { data: prefs } = useNotificationPrefs();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();

  return () => {
    if (prefs?.[prefKey] && permission === 'requestable') requestPermission();
  };
}
