import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { runTaskList } from 'graphile-worker';
import pg from 'pg';
import type { AppContext } from '../context.js';
import { CONNECTION_OPTIONS } from '../database.js';
import { createPushTasks } from './pushTasks.js';
import { silentQueueLogger } from './silentQueueLogger.js';

const CONCURRENT_JOB_COUNT = 4;
const RESTART_DELAY_MS = 1000;

interface PushWorker {
  /** Waits for the jobs in progress. */
  stop(): Promise<void>;
}

function createConnectionPool({ config, logger }: AppContext): pg.Pool {
  const logError = (error: Error): void => logger.warn({ err: error }, 'Queue connection failed');
  return new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: config.DATABASE_URL,
    // The additional connection listens for new jobs.
    max: CONCURRENT_JOB_COUNT + 1,
  })
    .on('error', logError)
    .on('connect', (client) => client.on('error', logError));
}

/** Runs push jobs until `stop` is called, and restarts after a PostgreSQL outage. */
export function startPushWorker(context: AppContext): PushWorker {
  const connectionPool = createConnectionPool(context);
  const tasks = createPushTasks(context);
  const stopController = new AbortController();
  const { signal } = stopController;
  let previousPoolId: string | null = null;

  /** Jobs that an outage interrupted would otherwise stay locked for 4 hours. */
  async function unlockInterruptedJobs(): Promise<void> {
    await context.database.query(
      'SELECT graphile_worker.force_unlock_workers(ARRAY[$previousPoolId])',
      {
        bind: { previousPoolId },
      },
    );
  }

  async function runUntilInterrupted(): Promise<void> {
    const events = new EventEmitter();
    const workerPool = runTaskList(
      {
        concurrency: CONCURRENT_JOB_COUNT,
        events,
        logger: silentQueueLogger,
        noHandleSignals: true,
        // Without batching, a failure to store a job's result is an unhandled rejection.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      },
      tasks,
      connectionPool,
    );
    previousPoolId = workerPool.id;
    try {
      await Promise.race([workerPool.promise, once(events, 'worker:getJob:error', { signal })]);
    } finally {
      await workerPool.gracefulShutdown();
    }
  }

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      try {
        await unlockInterruptedJobs();
        await runUntilInterrupted();
      } catch (error) {
        if (signal.aborted) return;
        context.logger.error({ err: error }, 'Push worker failed and will restart');
      }
      await sleep(RESTART_DELAY_MS);
    }
  }

  const completion = runUntilStopped();
  return {
    async stop(): Promise<void> {
      stopController.abort();
      await completion;
      await connectionPool.end();
    },
  };
}
