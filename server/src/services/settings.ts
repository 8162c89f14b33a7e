import type { AccountContext } from '../context.js';
import { ScaleModel } from '../models/scale.js';
import { TombstoneModel } from '../models/tombstone.js';
import { runAccountWrite } from './sync/accountWrite.js';
import { findRevisionConflict } from './sync/preconditions.js';
import { findRows, SYNCED_TABLES } from './sync/tables.js';

/** An entity with at most one row per account. Its deletion is not final. */
type SettingEntity = 'scale' | 'notificationPrefs' | 'healthLink';

export function putSetting<Input extends { baseRevision?: number }>(
  context: AccountContext,
  entity: SettingEntity,
  { baseRevision, ...fields }: Input,
): Promise<Omit<Input, 'baseRevision'> & { revision: number }> {
  return runAccountWrite(context, async ({ accountId, transaction }, revision) => {
    const [current] = await findRows(entity, { where: { accountId }, transaction });
    const conflict = findRevisionConflict(current, baseRevision);
    if (conflict) throw conflict;

    if (!current) {
      await TombstoneModel.destroy({ where: { accountId, id: accountId, entity }, transaction });
    }
    const row = { ...fields, revision };
    await SYNCED_TABLES[entity].model.upsert(
      { ...row, accountId },
      { transaction, returning: false },
    );
    return row;
  });
}

export function deleteScale(context: AccountContext): Promise<void> {
  return runAccountWrite(context, async ({ accountId, transaction }, revision) => {
    await ScaleModel.destroy({ where: { accountId }, transaction });
    await TombstoneModel.upsert(
      { accountId, id: accountId, entity: 'scale', revision },
      { transaction },
    );
  });
}
