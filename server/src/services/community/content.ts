import type { Transaction } from 'sequelize';
import { ApiError } from '../../http/apiError.js';
import type { CommentModel } from '../../models/comment.js';
import { ContentTombstoneModel, type ContentEntity } from '../../models/contentTombstone.js';
import type { PostModel } from '../../models/post.js';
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

export async function isDeleted(
  entity: ContentEntity,
  id: string,
  transaction?: Transaction,
): Promise<boolean> {
  return (await ContentTombstoneModel.count({ where: { id, entity }, transaction })) > 0;
}

export async function assertNotDeleted(
  entity: ContentEntity,
  id: string,
  transaction: Transaction,
): Promise<void> {
  if (await isDeleted(entity, id, transaction)) {
    throw new ApiError('row_deleted', `id: The ${entity} ${id} was deleted`);
  }
}

export async function replaceWithTombstone(
  entity: ContentEntity,
  content: PostModel | CommentModel,
  transaction: Transaction,
): Promise<void> {
  const { id, authorAccountId } = content;
  await content.destroy({ transaction });
  await ContentTombstoneModel.create({ id, entity, authorAccountId }, { transaction });
}
