import type { Logger } from 'pino';
import { deleteExpiredSessions } from '../services/sessions.js';
import { deleteExpiredSignInCodes } from '../services/signInCodes.js';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** Deletes expired sessions and sign-in codes. Any number of instances can run it concurrently. */
export function scheduleCredentialCleanup(logger: Logger): NodeJS.Timeout {
  return setInterval(() => {
    Promise.all([deleteExpiredSessions(), deleteExpiredSignInCodes()]).catch((error: unknown) => {
      logger.error({ err: error }, 'Credential cleanup failed');
    });
  }, CLEANUP_INTERVAL_MS);
}
