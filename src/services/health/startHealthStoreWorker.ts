import { Mutex } from 'async-mutex';

import type { Database } from '@/services/database/Database';
import { updateLinkedAt } from '@/services/database/healthStoreState';
import { HEALTH_LINK_TABLE, MEASUREMENTS_TABLE } from '@/services/database/tableNames';
import type { HealthSink } from '@/services/device/HealthSink';
import { RestartableTimer } from '@/services/RestartableTimer';
import { getRetryDelayMs } from '@/services/sync/getRetryDelayMs';

import { processHealthQueue } from './processHealthQueue';

/** Lets the screens read and render a new measurement before the worker uses the database. */
const START_DELAY_MS = 500;

/**
 * Keeps the health store in agreement with the owner's measurements until the returned function
 * is called. Start it after the restore: the restored history then precedes `linkedAt`.
 */
export function startHealthStoreWorker(database: Database, healthSink: HealthSink): () => void {
  const mutex = new Mutex();
  const timer = new RestartableTimer(() => void mutex.runExclusive(runAttempt));
  let failedAttemptCount = 0;
  let isStopped = false;

  async function runAttempt(): Promise<void> {
    const isSuccessful = await processHealthQueue(database, healthSink).then(
      ({ failureCount }) => failureCount === 0,
      () => false,
    );
    failedAttemptCount = isSuccessful ? 0 : failedAttemptCount + 1;
    if (!isSuccessful && !isStopped) timer.start(getRetryDelayMs(failedAttemptCount));
  }

  function scheduleAttempt(): void {
    timer.start(START_DELAY_MS);
  }

  function handleLinkChange(): void {
    const now = new Date();
    database
      .write((transaction) => updateLinkedAt(transaction, now))
      .catch((error: unknown) => {
        if (!isStopped) console.error('Updating linkedAt failed', error);
      });
    scheduleAttempt();
  }

  const unsubscribeFromAccess = healthSink.subscribeToAccess(scheduleAttempt);
  const unsubscribeFromDatabase = database.subscribe((changedTableNames) => {
    if (changedTableNames.has(HEALTH_LINK_TABLE)) handleLinkChange();
    if (changedTableNames.has(MEASUREMENTS_TABLE)) scheduleAttempt();
  });
  handleLinkChange();

  return () => {
    isStopped = true;
    timer.cancel();
    unsubscribeFromAccess();
    unsubscribeFromDatabase();
  };
}
