import { Op, QueryTypes, type Transaction } from 'sequelize';
import type { AccountContext } from '../context.js';
import { GoalModel } from '../models/goal.js';
import type { Goal, GoalInput } from '../schemas/goal.js';
import { enqueuePush } from './push/pushQueue.js';
import { runAccountWrite } from './sync/accountWrite.js';
import { deleteMatchingRows } from './sync/deletion.js';
import { assertProfileExists, loadWritableRow } from './sync/preconditions.js';

/** Notifies once per goal: unlike `reachedAt`, `was_reached` is never cleared. */
async function notifyGoalReached(
  context: AccountContext,
  goal: Goal,
  transaction: Transaction,
): Promise<void> {
  const { database, accountId } = context;
  const updatedRows = await database.query(
    `UPDATE goals SET was_reached = true
     WHERE account_id = $accountId AND id = $id AND NOT was_reached RETURNING id`,
    { bind: { accountId, id: goal.id }, type: QueryTypes.SELECT, transaction },
  );
  if (updatedRows.length === 0) return;
  await enqueuePush(
    context,
    { recipientAccountId: accountId, eventType: 'goal', targetId: goal.profileId },
    transaction,
  );
}

export function putGoal(
  context: AccountContext,
  id: string,
  { baseRevision, ...fields }: GoalInput,
): Promise<Goal> {
  return runAccountWrite(context, async (write, revision) => {
    const { accountId, transaction } = write;
    const current = await loadWritableRow(write, 'goal', { id, baseRevision });
    await assertProfileExists(accountId, fields.profileId, transaction);
    await deleteMatchingRows(write, 'goal', { profileId: fields.profileId, id: { [Op.ne]: id } });

    const createdAt = current?.createdAt ?? fields.createdAt ?? new Date().toISOString();
    const goal = { id, ...fields, createdAt, revision };
    await GoalModel.upsert({ ...goal, accountId }, { transaction, returning: false });
    if (goal.reachedAt) await notifyGoalReached(context, goal, transaction);
    return goal;
  });
}
