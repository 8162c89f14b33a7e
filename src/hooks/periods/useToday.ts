import { useEffect, useState } from 'react';

import { toCalendarDate } from '@/domain/time/localTime';
import { useForegroundListener } from '@/hooks/useForegroundListener';

// Polling, unlike a timeout until midnight, also follows changes of the clock and the time zone.
const POLL_INTERVAL_MS = 30_000;

function getToday(): string {
  return toCalendarDate(new Date());
}

/** Returns the phone's current date as `yyyy-MM-dd`, and renders again when it changes. */
export function useToday(): string {
  const [today, setToday] = useState(getToday);

  useForegroundListener(() => setToday(getToday()));
  useEffect(() => {
    const intervalId = setInterval(() => {
      if (getToday() !== today) setToday(getToday());
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [today]);

  return today;
}
