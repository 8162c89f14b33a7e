import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import type { AccountContext } from '../../context.js';
import { createUnauthorizedError } from '../sessions.js';

/** A transaction that holds the lock on the account's row. */
export interface AccountWrite {
  database: Sequelize;
  accountId: string;
  transaction: Transaction;
}

/** Reserves `revisionCount` consecutive revisions and returns the first. */
export async function reserveRevisions(
  { database, accountId, transaction }: AccountWrite,
  revisionCount: number,
): Promise<number> {
  const [account] = await database.query<{ revision: string }>(
    `UPDATE accounts SET revision = revision + $revisionCount
     WHERE id = $accountId RETURNING revision`,
    { bind: { accountId, revisionCount }, type: QueryTypes.SELECT, transaction },
  );
  if (!account) throw createUnauthorizedError();
  return Number(account.revision) - revisionCount + 1;
}

/**
 * Runs `callback` in a transaction that starts by reserving `revisionCount` revisions. That update
 * locks the account's row until commit, so the account's writes are serialized and its revisions
 * become visible in order: `GET /changes` cannot skip a row.
 */
export function runAccountWrite<Result>(
  { database, accountId }: AccountContext,
  callback: (write: AccountWrite, firstRevision: number) => Promise<Result>,
  revisionCount = 1,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const write = { database, accountId, transaction };
    return callback(write, await reserveRevisions(write, revisionCount));
  });
}
