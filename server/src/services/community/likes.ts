import type { AccountContext } from '../../context.js';
import { LikeModel } from '../../models/like.js';
import type { LikeState } from '../../schemas/post.js';
import { loadAccount } from '../accounts.js';
import { runCommunityWrite } from './communityWrite.js';
import { notifyPostAuthor } from './notifications.js';
import { getPost } from './postQueries.js';

export function likePost(context: AccountContext, postId: string): Promise<LikeState> {
  return runCommunityWrite(context.database, postId, async (transaction) => {
    const account = await loadAccount(context.accountId, transaction);
    const post = await getPost(context, postId, transaction);
    if (post.isLiked) return { likeCount: post.likeCount, isLiked: true };

    const key = { postId, accountId: account.id };
    const [reactivatedCount] = await LikeModel.update(
      { isActive: true },
      { where: key, transaction },
    );
    if (reactivatedCount === 0) {
      await LikeModel.create(key, { transaction });
      await notifyPostAuthor(context, 'like', post, transaction);
    }
    return { likeCount: post.likeCount + 1, isLiked: true };
  });
}

export function unlikePost(context: AccountContext, postId: string): Promise<LikeState> {
  return runCommunityWrite(context.database, postId, async (transaction) => {
    await LikeModel.update(
      { isActive: false },
      { where: { postId, accountId: context.accountId }, transaction },
    );
    const { likeCount, isLiked } = await getPost(context, postId, transaction);
    return { likeCount, isLiked };
  });
}
