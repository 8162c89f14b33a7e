import { Logger } from 'graphile-worker';

/** graphile-worker's log lines contain error messages, which this server never logs. */
export const silentQueueLogger = new Logger(() => () => undefined);
