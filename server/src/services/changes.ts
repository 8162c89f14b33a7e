import { Op, Transaction } from 'sequelize';
import type { AccountContext } from '../context.js';
import { TombstoneModel } from '../models/tombstone.js';
import type { Change, ChangePage } from '../schemas/change.js';
import { loadAccount } from './accounts.js';
import { isRevisionLost } from './sync/restore.js';
import { findRows, SYNCED_TABLES, type Entity } from './sync/tables.js';

const PAGE_SIZE = 1000;

/** Returns up to `PAGE_SIZE + 1` changes from each table, sorted by revision. */
async function findChanges(
  accountId: string,
  afterRevision: number,
  transaction: Transaction,
): Promise<Change[]> {
  const options = {
    where: { accountId, revision: { [Op.gt]: afterRevision } },
    limit: PAGE_SIZE + 1,
    transaction,
  };
  const tombstones = await TombstoneModel.findAll({ ...options, order: ['revision'], raw: true });
  const changes = tombstones.map(({ entity, id, revision }): Change => ({
    entity,
    id,
    revision: Number(revision),
    row: null,
  }));
  for (const entity of Object.keys(SYNCED_TABLES) as Entity[]) {
    const isSetting = !SYNCED_TABLES[entity].model.primaryKeyAttributes.includes('id');
    for (const row of await findRows(entity, { ...options, sortColumns: ['revision'] })) {
      const id = !isSetting && 'id' in row ? row.id : accountId;
      changes.push({ entity, id, revision: row.revision, row } as Change);
    }
  }
  return changes.sort((first, second) => first.revision - second.revision);
}

/** Returns the changes after revision `cursor`, read from one snapshot of all tables. */
export function listChanges(
  { database, accountId }: AccountContext,
  cursor: number,
): Promise<ChangePage> {
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  return database.transaction({ isolationLevel }, async (transaction) => {
    const account = await loadAccount(accountId, transaction);
    const latestRevision = Number(account.revision);
    const isCursorLost = isRevisionLost(account, cursor);
    const afterRevision = isCursorLost ? 0 : cursor;
    const changes =
      afterRevision < latestRevision
        ? await findChanges(accountId, afterRevision, transaction)
        : [];

    const items = changes.slice(0, PAGE_SIZE);
    const hasMore = changes.length > PAGE_SIZE;
    const nextCursor = String(hasMore ? items.at(-1)?.revision : latestRevision);
    return { items, nextCursor, hasMore, latestRevision, isCursorLost };
  });
}
