import type { Sequelize, Transaction } from 'sequelize';
import { acquireLock, acquireSharedLock } from '../advisoryLocks.js';

const COMMUNITY_LOCK_NAME = 'community';
const COMMUNITY_LOCK_TIMEOUT_MS = 3_000;

/**
 * Runs `callback` in a transaction that excludes account deletions and other writes with the same
 * `resourceId`. A write to a post or to its likes, comments or reports passes the post's id.
 */
export function runCommunityWrite<Result>(
  database: Sequelize,
  resourceId: string,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await acquireSharedLock(database, COMMUNITY_LOCK_NAME, transaction);
    await acquireLock(database, resourceId, transaction);
    return callback(transaction);
  });
}

/**
 * Delays all community writes until `transaction` ends. An account deletion cascades to rows that
 * it shares with other accounts, in no defined order, so without this lock it could deadlock.
 * Writes also queue behind a request for this lock, so the wait for it has a timeout.
 */
export async function lockCommunity(database: Sequelize, transaction: Transaction): Promise<void> {
  await database.query(`SET LOCAL lock_timeout = ${COMMUNITY_LOCK_TIMEOUT_MS}`, { transaction });
  await acquireLock(database, COMMUNITY_LOCK_NAME, transaction);
}
