import type { Sequelize } from 'sequelize';
import type { AccountModel } from '../../models/account.js';
import { SessionModel } from '../../models/session.js';

/** Returns true if a restore from a backup has removed `revision` from the account's history. */
export function isRevisionLost(account: AccountModel, revision: number): boolean {
  if (revision > Number(account.revision)) return true;
  return revision > Number(account.backupRevision) && revision < Number(account.restoreRevision);
}

/**
 * Prepares a database that was restored from a backup. Phones hold cursors from after the backup,
 * so each revision counter moves past them, to the Unix time in milliseconds. Unlike a fixed
 * increment, that also holds if one backup is restored twice. Sessions are revoked, because the
 * backup has some that were signed out since.
 */
export function finishRestore(database: Sequelize): Promise<void> {
  return database.transaction(async (transaction) => {
    await database.query(
      `UPDATE accounts SET backup_revision = revision,
         restore_revision = greatest(revision, $nowMs), revision = greatest(revision, $nowMs)`,
      {
        bind: { nowMs: Date.now() },
        transaction,
      },
    );
    await SessionModel.destroy({ where: {}, transaction });
  });
}
