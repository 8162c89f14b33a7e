import type { Transaction } from 'sequelize';
import { ApiError } from '../../http/apiError.js';
import type { CommentModel } from '../../models/comment.js';
import { ContentTombstoneModel, type ContentEntity } from '../../models/contentTombstone.js';
import type { PostModel } from '../../models/post.js';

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
