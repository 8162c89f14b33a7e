import type { AccountContext } from '../../context.js';
import { ApiError } from '../../http/apiError.js';
import { CommentModel } from '../../models/comment.js';
import type { Comment, CommentInput } from '../../schemas/comment.js';
import { acquireLock } from '../advisoryLocks.js';
import { consumeRateLimit } from '../rateLimits.js';
import { getComment } from './commentQueries.js';
import { runCommunityWrite } from './communityWrite.js';
import { assertNotDeleted, isDeleted, replaceWithTombstone } from './contentTombstones.js';
import { notifyPostAuthor } from './notifications.js';
import { assertAuthor, assertCanPublish } from './permissions.js';
import { getPost } from './postQueries.js';

export async function createComment(
  context: AccountContext,
  postId: string,
  { id, text }: CommentInput,
): Promise<Comment> {
  const { database, accountId, rateLimiters } = context;
  await consumeRateLimit(rateLimiters.commentsPerAccount, accountId);

  return runCommunityWrite(database, postId, async (transaction) => {
    // Excludes a concurrent request that uses the same `id` on another post.
    await acquireLock(database, `comment:${id}`, transaction);
    const post = await getPost(context, postId, transaction);
    const storedComment = await CommentModel.findByPk(id, { transaction });
    if (storedComment) {
      assertAuthor(storedComment, accountId);
      if (storedComment.postId !== postId) {
        throw new ApiError('invalid_request', 'id: Belongs to a comment on another post');
      }
    } else {
      await assertCanPublish(accountId, transaction);
      await assertNotDeleted('comment', id, transaction);
      await CommentModel.create({ id, postId, authorAccountId: accountId, text }, { transaction });
      await notifyPostAuthor(context, 'comment', post, transaction);
    }
    return getComment(context, id, transaction);
  });
}

export async function editComment(
  context: AccountContext,
  id: string,
  text: string,
): Promise<Comment> {
  const comment = await getComment(context, id);
  assertAuthor(comment, context.accountId);

  return runCommunityWrite(context.database, comment.postId, async (transaction) => {
    await assertCanPublish(context.accountId, transaction);
    if (text !== comment.text) {
      await CommentModel.update({ text, editedAt: new Date() }, { where: { id }, transaction });
    }
    return getComment(context, id, transaction);
  });
}

/** The author can also delete a comment on a hidden post; for any other account it is `not_found`. */
export async function deleteComment(context: AccountContext, id: string): Promise<void> {
  const where = { id, authorAccountId: context.accountId };
  const ownComment = await CommentModel.findOne({ where });
  if (ownComment) {
    await runCommunityWrite(context.database, ownComment.postId, async (transaction) => {
      const lockedComment = await CommentModel.findOne({ where, transaction });
      if (lockedComment) await replaceWithTombstone('comment', lockedComment, transaction);
    });
  } else if (!(await isDeleted('comment', id))) {
    assertAuthor(await getComment(context, id), context.accountId);
  }
}
