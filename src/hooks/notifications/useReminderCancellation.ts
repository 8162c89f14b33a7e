import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useSessionStore } from '@/store/sessionStore';

/**
 * Cancels the daily reminder whenever the app is signed out. Call it outside the session's
 * components: a session can expire at launch, before they mount.
 */
export function useReminderCancellation(): void {
  const { notificationService } = useServices();
  const isSignedOut = useSessionStore((state) => state.status === 'signedOut');

  useEffect(() => {
    if (!isSignedOut) return;
    notificationService
      .cancelReminder()
      .catch((error: unknown) => console.error('Cancelling the reminder failed', error));
  }, [isSignedOut, notificationService]);
}
