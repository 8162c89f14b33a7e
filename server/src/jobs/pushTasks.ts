import { Expo } from 'expo-server-sdk';
import type { Task } from 'graphile-worker';
import { Agent } from 'undici';
import { z } from 'zod';
import type { AppContext } from '../context.js';
import { PushDeliveryModel } from '../models/pushDelivery.js';
import { checkPushReceipt, sendPush, type PushContext } from '../services/push/pushDelivery.js';
import type { PushTaskName } from '../services/push/pushQueue.js';

/** undici's default of 5 minutes would delay a shutdown. */
const REQUEST_TIMEOUT_MS = 10_000;

const payloadSchema = z.object({ deliveryId: z.uuid() });

/** expo-server-sdk sets `statusCode` on the error for an HTTP response. */
function getHttpStatus(error: unknown): number | undefined {
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : undefined;
}

function isTransientStatus(status: number | undefined): boolean {
  return status === undefined || status === 429 || status >= 500;
}

/** A task that throws is retried. The last attempt does not throw, so no failed job remains. */
function createDeliveryTask(
  context: PushContext,
  processDelivery: (context: PushContext, delivery: PushDeliveryModel) => Promise<void>,
): Task {
  return async (payload, { job }) => {
    const { deliveryId } = payloadSchema.parse(payload);
    const delivery = await PushDeliveryModel.findByPk(deliveryId);
    if (!delivery) return;
    try {
      await processDelivery(context, delivery);
    } catch (error) {
      const status = getHttpStatus(error);
      const logFields = { err: error, status, task: job.task_identifier, attempt: job.attempts };
      const isCancelled = !(await PushDeliveryModel.findByPk(deliveryId));
      if (isTransientStatus(status) && job.attempts < job.max_attempts && !isCancelled) {
        context.logger.warn(logFields, 'Push job failed and will be retried');
        // The queue stores the message, and the message of `error` can contain the push token.
        throw new Error('Push job failed', { cause: error });
      }
      context.logger.error(logFields, 'Push job failed permanently');
      await delivery.destroy();
    }
  };
}

export function createPushTasks(appContext: AppContext): Record<PushTaskName, Task> {
  const expo = new Expo({
    accessToken: appContext.config.EXPO_ACCESS_TOKEN,
    httpAgent: new Agent({ headersTimeout: REQUEST_TIMEOUT_MS, bodyTimeout: REQUEST_TIMEOUT_MS }),
  });
  const context = { ...appContext, expo };
  return {
    send_push: createDeliveryTask(context, sendPush),
    check_push_receipt: createDeliveryTask(context, checkPushReceipt),
  };
}
