import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import type { QueryObserverBaseResult } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { useForegroundListener } from '@/hooks/useForegroundListener';
import { useNetworkStore } from '@/store/networkStore';

const OFFLINE_RETRY_INTERVAL_MS = 15_000;

type ServerQuery = Pick<QueryObserverBaseResult, 'refetch' | 'dataUpdatedAt' | 'errorUpdatedAt'>;

/**
 * Refetches a query when its screen gains focus. While the screen is focused, also refetches on a
 * return to the foreground, on a connectivity change, and periodically after a failure.
 */
export function useServerRefresh({ refetch, dataUpdatedAt, errorUpdatedAt }: ServerQuery): {
  isOffline: boolean;
} {
  const isFocused = useIsFocused();
  // Unlike `isError`, this stays true while a retry is in flight.
  const isOffline = errorUpdatedAt > dataUpdatedAt;

  function refetchIfFocused(): void {
    if (isFocused) void refetch();
  }
  const handleTrigger = useEffectEvent(refetchIfFocused);

  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  useForegroundListener(refetchIfFocused);
  useEffect(() => useNetworkStore.subscribe(() => handleTrigger()), []);
  useEffect(() => {
    if (!isOffline) return undefined;
    const timer = setInterval(() => handleTrigger(), OFFLINE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOffline]);

  return { isOffline };
}
