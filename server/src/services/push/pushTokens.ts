import type { AccountContext } from '../../context.js';
import { PushTokenModel } from '../../models/pushToken.js';
import { SessionModel } from '../../models/session.js';
import { acquireLock } from '../advisoryLocks.js';
import { createUnauthorizedError } from '../sessions.js';

/** Reassigns by deleting, which also cancels the deliveries to the token's previous account. */
export async function putPushToken(
  { database, sessionId }: AccountContext,
  token: string,
): Promise<void> {
  if (await PushTokenModel.findOne({ where: { token, sessionId } })) return;

  await database.transaction(async (transaction) => {
    await acquireLock(database, token, transaction);
    const session = await SessionModel.findByPk(sessionId, { lock: true, transaction });
    if (!session) throw createUnauthorizedError();
    // Two statements, so that each uses its own index.
    await PushTokenModel.destroy({ where: { token }, transaction });
    await PushTokenModel.destroy({ where: { sessionId }, transaction });
    await PushTokenModel.create({ token, sessionId }, { transaction });
  });
}
