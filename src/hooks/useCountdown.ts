import { useEffect, useState } from 'react';

const MS_PER_SECOND = 1_000;

/** Returns the seconds that remain of `durationSeconds`, counted from mount. */
export function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    // Timers pause in the background, so the deadline is compared with the clock.
    const deadlineMs = Date.now() + durationSeconds * MS_PER_SECOND;
    const timer = setInterval(() => {
      const seconds = Math.max(0, Math.round((deadlineMs - Date.now()) / MS_PER_SECOND));
      setRemainingSeconds(seconds);
      if (seconds === 0) clearInterval(timer);
    }, MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [durationSeconds]);

  return remainingSeconds;
}
