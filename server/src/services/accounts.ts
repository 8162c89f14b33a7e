import { Transaction } from 'sequelize';
import { AccountModel } from '../models/account.js';
import { ScaleModel } from '../models/scale.js';
import type { Account } from '../schemas/account.js';
import { createUnauthorizedError } from './sessions.js';

async function serializeAccount(
  account: AccountModel,
  transaction?: Transaction,
): Promise<Account> {
  const scale = await ScaleModel.findByPk(account.id, { attributes: ['id'], transaction });
  return {
    id: account.id,
    authSubject: account.authSubject,
    createdAt: account.createdAt.toISOString(),
    pairedScaleId: scale?.id ?? null,
  };
}

/** Throws `unauthorized` if the account was deleted after the request was authenticated. */
export async function loadAccount(
  accountId: string,
  transaction?: Transaction,
): Promise<AccountModel> {
  const account = await AccountModel.findByPk(accountId, { transaction });
  if (!account) throw createUnauthorizedError();
  return account;
}

export async function getAccount(accountId: string): Promise<Account> {
  return serializeAccount(await loadAccount(accountId));
}

/** The caller holds the row lock of the sign-in code, which serializes calls for one `email`. */
export async function findOrCreateAccount(
  email: string,
  transaction: Transaction,
): Promise<Account> {
  // Keeps a concurrent account deletion from removing the row before the session refers to it.
  const lock = Transaction.LOCK.KEY_SHARE;
  const account =
    (await AccountModel.findOne({ where: { authSubject: email }, lock, transaction })) ??
    (await AccountModel.create({ authSubject: email }, { transaction }));
  return serializeAccount(account, transaction);
}
