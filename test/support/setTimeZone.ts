import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process`; only a write to the real one changes Node's time zone.
const { env } = runInThisContext('process');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(initialTimeZone));

/** Sets the time zone of `Date` until the end of the current test. */
export function setTimeZone(timeZone: string) {
  env.TZ = timeZone;
}
