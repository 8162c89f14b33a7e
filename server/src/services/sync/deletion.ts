import type { WhereAttributeHash } from 'sequelize';
import type { AccountContext } from '../../context.js';
import { reserveRevisions, runAccountWrite, type AccountWrite } from './accountWrite.js';
import { SYNCED_TABLES } from './tables.js';

/** An entity whose rows have a client-generated id, and whose deletion is final. */
export type CollectionEntity = 'profile' | 'measurement' | 'goal';

/** Replaces rows with tombstones. An unknown id gets one too, so that a late PUT cannot create it. */
export async function deleteRows(
  { database, accountId, transaction }: AccountWrite,
  entity: CollectionEntity,
  deletions: { id: string; revision: number }[],
): Promise<void> {
  if (deletions.length === 0) return;
  const ids = deletions.map((deletion) => deletion.id);
  const revisions = deletions.map((deletion) => deletion.revision);
  await SYNCED_TABLES[entity].model.destroy({ where: { accountId, id: ids }, transaction });
  await database.query(
    `INSERT INTO tombstones (account_id, entity, id, revision)
     SELECT $accountId, $entity, * FROM unnest($ids::uuid[], $revisions::bigint[])
     ON CONFLICT DO NOTHING`,
    { bind: { accountId, entity, ids, revisions }, transaction },
  );
}

/** Deletes one row, to which no other row refers, in its own transaction. */
export function deleteRow(
  context: AccountContext,
  entity: 'measurement' | 'goal',
  id: string,
): Promise<void> {
  return runAccountWrite(context, (write, revision) =>
    deleteRows(write, entity, [{ id, revision }]),
  );
}

/** Deletes the account's rows that match `where`, each with a new revision. */
export async function deleteMatchingRows(
  write: AccountWrite,
  entity: CollectionEntity,
  where: WhereAttributeHash,
): Promise<void> {
  const rows: unknown[] = await SYNCED_TABLES[entity].model.findAll({
    attributes: ['id'],
    where: { ...where, accountId: write.accountId },
    raw: true,
    transaction: write.transaction,
  });
  if (rows.length === 0) return;
  const firstRevision = await reserveRevisions(write, rows.length);
  const deletions = (rows as { id: string }[]).map(({ id }, index) => ({
    id,
    revision: firstRevision + index,
  }));
  await deleteRows(write, entity, deletions);
}
