import type { Expo, ExpoPushErrorReceipt } from 'expo-server-sdk';
import type { AppContext } from '../../context.js';
import type { PushDeliveryModel } from '../../models/pushDelivery.js';
import { PushTokenModel } from '../../models/pushToken.js';
import { buildPushMessage } from './pushMessages.js';
import { enqueueJob } from './pushQueue.js';

const MAX_DELIVERY_AGE_MS = 24 * 60 * 60 * 1000;

export interface PushContext extends AppContext {
  expo: Expo;
}

async function discardRejectedDelivery(
  { logger }: PushContext,
  delivery: PushDeliveryModel,
  { details }: ExpoPushErrorReceipt,
): Promise<void> {
  if (details?.error === 'DeviceNotRegistered') {
    // Cascades to the token's deliveries.
    await PushTokenModel.destroy({ where: { token: delivery.token } });
  } else {
    logger.error({ code: details?.error }, 'Expo rejected a push notification');
    await delivery.destroy();
  }
}

export async function sendPush(context: PushContext, delivery: PushDeliveryModel): Promise<void> {
  const { database, expo } = context;
  const isExpired = Date.now() - delivery.createdAt.getTime() > MAX_DELIVERY_AGE_MS;
  const message = await buildPushMessage(database, delivery);
  if (isExpired || !message) return delivery.destroy();

  const [ticket] = await expo.sendPushNotificationsAsync([message]);
  if (ticket?.status === 'ok') {
    await delivery.update({ ticketId: ticket.id });
    await enqueueJob(database, 'check_push_receipt', delivery.id);
  } else if (!ticket || ticket.details?.error === 'MessageRateExceeded') {
    throw new Error('Expo did not accept the message');
  } else {
    await discardRejectedDelivery(context, delivery, ticket);
  }
}

export async function checkPushReceipt(
  context: PushContext,
  delivery: PushDeliveryModel,
): Promise<void> {
  const { ticketId } = delivery;
  if (!ticketId) throw new Error(`Delivery ${delivery.id} has no ticketId`);
  const receipt = (await context.expo.getPushNotificationReceiptsAsync([ticketId]))[ticketId];
  if (!receipt) throw new Error(`Ticket ${ticketId} has no receipt yet`);

  if (receipt.status === 'ok') {
    await delivery.destroy();
  } else if (receipt.details?.error === 'MessageRateExceeded') {
    await enqueueJob(context.database, 'send_push', delivery.id);
  } else {
    await discardRejectedDelivery(context, delivery, receipt);
  }
}
