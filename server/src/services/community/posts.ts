import type { AccountContext } from '../../context.js';
import { PostModel } from '../../models/post.js';
import { PostPhotoModel } from '../../models/postPhoto.js';
import type { Post, PostInput } from '../../schemas/post.js';
import { consumeRateLimit } from '../rateLimits.js';
import { runCommunityWrite } from './communityWrite.js';
import { assertNotDeleted, isDeleted, replaceWithTombstone } from './contentTombstones.js';
import { assertAuthor, assertCanPublish } from './permissions.js';
import { reencodePostPhotos } from './photos.js';
import { getPost } from './postQueries.js';

export async function createPost(
  context: AccountContext,
  { id, text, photos }: PostInput,
): Promise<Post> {
  const { database, accountId, rateLimiters } = context;
  await consumeRateLimit(rateLimiters.postsPerAccount, accountId);
  // Encoded before the transaction, so that it holds no lock or connection.
  const jpegs = await reencodePostPhotos(photos);

  return runCommunityWrite(database, id, async (transaction) => {
    const storedPost = await PostModel.findByPk(id, { transaction });
    if (storedPost) {
      assertAuthor(storedPost, accountId);
    } else {
      await assertCanPublish(accountId, transaction);
      await assertNotDeleted('post', id, transaction);
      await PostModel.create({ id, authorAccountId: accountId, text }, { transaction });
      await PostPhotoModel.bulkCreate(
        jpegs.map((jpeg, sortIndex) => ({ postId: id, sortIndex, jpeg })),
        { transaction, returning: false },
      );
    }
    return getPost(context, id, transaction);
  });
}

export function editPost(context: AccountContext, id: string, text: string): Promise<Post> {
  return runCommunityWrite(context.database, id, async (transaction) => {
    const post = await getPost(context, id, transaction);
    assertAuthor(post, context.accountId);
    await assertCanPublish(context.accountId, transaction);
    if (text === post.text) return post;

    const editedAt = new Date();
    await PostModel.update({ text, editedAt }, { where: { id }, transaction });
    return { ...post, text, editedAt: editedAt.toISOString() };
  });
}

/** The author can also delete a hidden post; for any other account it is `not_found`. */
export function deletePost(context: AccountContext, id: string): Promise<void> {
  return runCommunityWrite(context.database, id, async (transaction) => {
    const post = await PostModel.findByPk(id, { transaction });
    if (post?.authorAccountId === context.accountId) {
      await replaceWithTombstone('post', post, transaction);
    } else if (!(await isDeleted('post', id, transaction))) {
      assertAuthor(await getPost(context, id, transaction), context.accountId);
    }
  });
}
