import { AppState } from 'react-native';

import type { Unsubscribe } from '@/types/subscription';

/** Calls `listener` on each return to the foreground, for example from the system settings. */
export function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
  return () => subscription.remove();
}
