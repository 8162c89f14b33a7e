import { Op } from 'sequelize';
import type { AccountContext } from '../context.js';
import { GoalModel } from '../models/goal.js';
import type { Goal, GoalInput } from '../schemas/goal.js';
import { runAccountWrite } from './sync/accountWrite.js';
import { deleteMatchingRows, deleteRows } from './sync/deletion.js';
import { assertProfileExists, loadWritableRow } from './sync/preconditions.js';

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
    return goal;
  });
}

export function deleteGoal(context: AccountContext, id: string): Promise<void> {
  return runAccountWrite(context, (write, revision) =>
    deleteRows(write, 'goal', [{ id, revision }]),
  );
}
