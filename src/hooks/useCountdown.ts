import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Returns the seconds that remain of `durationSeconds`, counted from mount. */
export function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    // Timers pause in the background, so the deadline is compared with the clock.
    const deadlineMs = Date.now() + durationSeconds * millisecondsInSecond;
    const timer = setInterval(() => {
      const seconds = Math.max(0, Math.round((deadlineMs - Date.now()) / millisecondsInSecond));
      setRemainingSeconds(seconds);
      if (seconds === 0) clearInterval(timer);
    }, millisecondsInSecond);
    return () => clearInterval(timer);
  }, [durationSeconds]);

  return remainingSeconds;
}
