import type { Transaction } from 'sequelize';
import type { AccountContext } from '../context.js';
import { AccountModel } from '../models/account.js';
import { ScaleModel } from '../models/scale.js';
import { SignInCodeModel } from '../models/signInCode.js';
import type { Account } from '../schemas/account.js';
import { lockCommunity } from './community/communityWrite.js';
import { hashEmail } from './hashing.js';
import { deleteRateLimits } from './rateLimits.js';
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
  const account =
    (await AccountModel.findOne({ where: { authSubject: email }, transaction })) ??
    (await AccountModel.create({ authSubject: email }, { transaction }));
  return serializeAccount(account, transaction);
}

/** Foreign keys cascade to all other tables; codes and rate limits are keyed by a hash instead. */
export async function deleteAccount(context: AccountContext): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const account = await loadAccount(context.accountId, transaction);
    const emailHash = hashEmail(context.config, account.authSubject);
    await SignInCodeModel.destroy({ where: { emailHash }, transaction });
    await deleteRateLimits(context, [emailHash, account.id], transaction);
    await lockCommunity(context.database, transaction);
    await account.destroy({ transaction });
  });
}
