import type { Sequelize, Transaction } from 'sequelize';

/** Holds the exclusive advisory lock `lockName` until `transaction` ends. */
export async function acquireLock(
  database: Sequelize,
  lockName: string,
  transaction: Transaction,
): Promise<void> {
  await database.query('SELECT pg_advisory_xact_lock(hashtextextended($lockName, 0))', {
    bind: { lockName },
    transaction,
  });
}

/** Like `acquireLock`, but conflicts only with an exclusive lock. */
export async function acquireSharedLock(
  database: Sequelize,
  lockName: string,
  transaction: Transaction,
): Promise<void> {
  await database.query('SELECT pg_advisory_xact_lock_shared(hashtextextended($lockName, 0))', {
    bind: { lockName },
    transaction,
  });
}
