import { startOfMinute } from 'date-fns/startOfMinute';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toCalendarDate } from '@/domain/time/localTime';
import type { Unsubscribe } from '@/types/subscription';

// Polling, unlike a timeout until midnight, also follows changes of the clock and the time zone.
const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the phone's current date as `yyyy-MM-dd`, and renders again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()));
}

/** Returns the start of the current minute, and renders again when it changes. */
export function useCurrentTime(): Date {
  const timeMs = useSyncExternalStore(subscribeToClock, () => startOfMinute(new Date()).getTime());
  return useMemo(() => new Date(timeMs), [timeMs]);
}
