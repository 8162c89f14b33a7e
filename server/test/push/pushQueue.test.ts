import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { enqueuePush } from '../../src/services/push/pushQueue.js';
import { deletePushTokens, listJobNames, registerPushToken } from '../support/push.js';
import { startTestServer } from '../support/testServer.js';

const { context, database, signIn } = await startTestServer();
const { client, account } = await signIn();

async function enqueueInOpenTransaction(config = context.config) {
  const transaction = await database.transaction();
  await enqueuePush(
    { ...context, config, accountId: account.id, sessionId: randomUUID() },
    { recipientAccountId: account.id, eventType: 'goal', targetId: randomUUID() },
    transaction,
  );
  return transaction;
}

beforeEach(async () => {
  await deletePushTokens();
  await registerPushToken(client);
});

it('stores the job when the transaction commits', async () => {
  const transaction = await enqueueInOpenTransaction();

  await transaction.commit();

  expect(await listJobNames(context)).toEqual(['send_push']);
});

it('discards the job when the transaction rolls back', async () => {
  const transaction = await enqueueInOpenTransaction();

  await transaction.rollback();

  expect(await listJobNames(context)).toEqual([]);
});

it('stores no job without EXPO_ACCESS_TOKEN', async () => {
  const transaction = await enqueueInOpenTransaction({
    ...context.config,
    EXPO_ACCESS_TOKEN: undefined,
  });

  await transaction.commit();

  expect(await listJobNames(context)).toEqual([]);
});
