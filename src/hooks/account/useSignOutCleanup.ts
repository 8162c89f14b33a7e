import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useSessionStore } from '@/store/sessionStore';

/**
 * Cancels the daily reminder and clears the caches whenever the app is signed out. Call it outside
 * the session's components: a session can expire at launch, before they mount.
 */
export function useSignOutCleanup(): void {
  const { notificationService, clearCaches } = useServices();
  const isSignedOut = useSessionStore((state) => state.status === 'signedOut');

  useEffect(() => {
    if (!isSignedOut) return;
    Promise.all([notificationService.cancelReminder(), clearCaches()]).catch((error: unknown) =>
      console.error('Sign-out cleanup failed', error),
    );
  }, [isSignedOut, notificationService, clearCaches]);
}
