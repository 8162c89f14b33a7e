import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useForegroundListener } from '@/hooks/useForegroundListener';

/** Updates every minute and on each return to the foreground, so that "Today" does not go stale. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useForegroundListener(() => setNow(new Date()));

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);

  return now;
}
