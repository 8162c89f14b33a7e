import type { Transaction } from 'sequelize';
import { ApiError } from '../../http/apiError.js';
import { ProfileModel } from '../../models/profile.js';
import { loadAccount } from '../accounts.js';

export async function hasOwnerProfile(
  accountId: string,
  transaction: Transaction,
): Promise<boolean> {
  return (await ProfileModel.count({ where: { accountId, isOwner: true }, transaction })) > 0;
}

export async function assertCanPublish(accountId: string, transaction: Transaction): Promise<void> {
  const account = await loadAccount(accountId, transaction);
  if (account.isSuspended) {
    throw new ApiError('account_suspended', 'The account is suspended from publishing');
  }
  if (!(await hasOwnerProfile(accountId, transaction))) {
    throw new ApiError('owner_profile_required', 'Publishing requires an owner profile');
  }
}

export function assertAuthor(content: { authorAccountId: string }, accountId: string): void {
  if (content.authorAccountId !== accountId) {
    throw new ApiError('forbidden', 'id: Belongs to another author');
  }
}
