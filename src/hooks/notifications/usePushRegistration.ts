import { useCallback, useEffect, useRef } from 'react';

import { useForegroundListener } from '@/hooks/useForegroundListener';
import { useServices } from '@/hooks/useServices';
import { putPushToken } from '@/services/api/pushToken';
import { useSyncStore } from '@/store/syncStore';

import { useNotificationPermission } from './useNotificationPermission';

/**
 * Assigns this phone's push token to the session, in the background and once per launch. A failed
 * attempt is repeated on reconnection and on the next return to the foreground.
 */
export function usePushRegistration(): void {
  const { httpClient, notificationService } = useServices();
  const isGranted = useNotificationPermission() === 'granted';
  const isServerReachable = useSyncStore((state) => state.isServerReachable);
  const isRegisteredRef = useRef(false);

  const registerToken = useCallback(async () => {
    if (!isGranted || !isServerReachable || isRegisteredRef.current) return;
    try {
      const token = await notificationService.getPushToken();
      if (token === null) return;
      await putPushToken(httpClient, token);
      isRegisteredRef.current = true;
    } catch {
      // Expected while offline and on a phone without Google Play services.
    }
  }, [httpClient, isGranted, isServerReachable, notificationService]);

  useEffect(() => void registerToken(), [registerToken]);
  useForegroundListener(() => void registerToken());
}
