import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import type { AccountContext } from '../../context.js';
import { PushDeliveryModel } from '../../models/pushDelivery.js';

/** The trigger `remove_push_jobs` depends on these names and on the format of the job key. */
export type PushTaskName = 'send_push' | 'check_push_receipt';

const DELAY_MINUTES: Record<PushTaskName, number> = { send_push: 0, check_push_receipt: 15 };
/** With graphile-worker's exponential backoff, the attempts span about 3.5 hours. */
const MAX_ATTEMPT_COUNT = 10;

interface PushEvent extends Pick<PushDeliveryModel, 'eventType' | 'targetId'> {
  recipientAccountId: string;
}

export async function enqueueJob(
  database: Sequelize,
  taskName: PushTaskName,
  deliveryId: string,
  transaction?: Transaction,
): Promise<void> {
  await database.query(
    `SELECT graphile_worker.add_job(
       $taskName,
       json_build_object('deliveryId', id),
       job_key => $taskName || ':' || id,
       run_at => now() + make_interval(mins => $delayMinutes),
       max_attempts => ${MAX_ATTEMPT_COUNT}
     )
     FROM (SELECT id FROM push_deliveries WHERE id = $deliveryId FOR KEY SHARE) AS delivery`,
    { bind: { taskName, deliveryId, delayMinutes: DELAY_MINUTES[taskName] }, transaction },
  );
}

/** Enqueues a delivery to each of the recipient's phones. Toggles and blocks apply at send time. */
export async function enqueuePush(
  { config, database, accountId }: AccountContext,
  { recipientAccountId, ...event }: PushEvent,
  transaction: Transaction,
): Promise<void> {
  if (!config.EXPO_ACCESS_TOKEN) return;

  // The lock keeps a concurrent sign-out from deleting a token before the insert.
  const tokenRows = await database.query<{ token: string }>(
    `SELECT token FROM push_tokens JOIN sessions ON sessions.id = session_id
     WHERE account_id = $recipientAccountId FOR KEY SHARE OF push_tokens`,
    { bind: { recipientAccountId }, type: QueryTypes.SELECT, transaction },
  );
  for (const { token } of tokenRows) {
    const delivery = await PushDeliveryModel.create(
      { ...event, token, actorAccountId: accountId },
      { transaction },
    );
    await enqueueJob(database, 'send_push', delivery.id, transaction);
  }
}
