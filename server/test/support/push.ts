import { runOnce } from 'graphile-worker';
import { QueryTypes } from 'sequelize';
import type { AppContext } from '../../src/context.js';
import { createPushTasks } from '../../src/jobs/pushTasks.js';
import { silentQueueLogger } from '../../src/jobs/silentQueueLogger.js';
import { PushTokenModel } from '../../src/models/pushToken.js';
import { fakeExpo } from './fakeExpo.js';
import { generatePushToken } from './fixtures.js';
import { createGoal } from './healthData.js';
import type { Client } from './testServer.js';

export const REACHED_AT = '2026-04-01T07:30:00.000Z';

export async function registerPushToken(client: Client, token = generatePushToken()) {
  await client.put('/push-token').send({ token }).expect(204);
  return token;
}

/** Cascades to all deliveries and jobs. */
export async function deletePushTokens() {
  await PushTokenModel.destroy({ where: {} });
}

export function createReachedGoal({
  client,
  profile,
}: {
  client: Client;
  profile: { id: string };
}) {
  return createGoal(client, profile.id, { reachedAt: REACHED_AT });
}

export async function listJobNames({ database }: AppContext) {
  const jobs = await database.query<{ name: string }>(
    'SELECT task_identifier AS name FROM graphile_worker.jobs ORDER BY id',
    { type: QueryTypes.SELECT },
  );
  return jobs.map((job) => job.name);
}

/** Runs the jobs that are due, and returns every message that Expo has accepted in this test. */
export async function runDueJobs(context: AppContext) {
  await runOnce({
    connectionString: context.config.DATABASE_URL,
    taskList: createPushTasks(context),
    logger: silentQueueLogger,
    noHandleSignals: true,
    // With batching, runOnce waits until the results are stored.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  return fakeExpo.messages;
}

/** Like `runDueJobs`, but first makes the scheduled retries and receipt checks due. */
export async function runScheduledJobs(context: AppContext) {
  await context.database.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())',
  );
  return runDueJobs(context);
}
