import { useEffect, useState } from 'react';

import { formatElapsedTime } from '@/domain/community/formatting';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the age of the ISO `timestamp` as text, updated every minute. */
export function useElapsedTime(timestamp: string): string {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return formatElapsedTime(new Date(timestamp), now);
}
