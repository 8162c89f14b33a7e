import type { PostDraft } from '@/domain/community/contentRules';
import { hasErrorCode } from '@/services/api/hasErrorCode';
import { createPost, deletePost, editPost } from '@/services/api/posts';

import { catchNotFound } from './communityErrors';
import { getPublishAttempt, markDraftPublished, setPublishAttempt } from './storedDraft';
import type { CommunityServices, Post } from './types';

function arePhotosEqual(first: string[], second: string[]): boolean {
  return first.length === second.length && first.every((photo, index) => photo === second[index]);
}

/**
 * Publishes `draft` and deletes the stored draft. The result is exactly one post with the content
 * of `draft`, also when an earlier attempt reached the server and its response was lost.
 */
export async function publishDraft(
  { httpClient, database, createUuid }: CommunityServices,
  draft: PostDraft,
  onProgress?: (fraction: number) => void,
): Promise<Post> {
  const { photos } = draft;
  const text = draft.text.trim();

  async function sendPost(postId: string): Promise<Post> {
    await database.write((transaction) => setPublishAttempt(transaction, { postId, photos }));
    // For a known id, the server returns the stored post and ignores the new text.
    const storedPost = await createPost(httpClient, { id: postId, text, photos }, onProgress);
    const post = storedPost.text === text ? storedPost : await editPost(httpClient, postId, text);
    await database.write(markDraftPublished);
    return post;
  }

  const previousAttempt = await database.read(getPublishAttempt);
  if (previousAttempt === null) return sendPost(createUuid());

  if (!arePhotosEqual(previousAttempt.photos, photos)) {
    // The photos of a post are immutable, so the post is replaced.
    await catchNotFound(deletePost(httpClient, previousAttempt.postId));
    return sendPost(createUuid());
  }

  try {
    return await sendPost(previousAttempt.postId);
  } catch (error) {
    if (hasErrorCode(error, 'row_deleted')) return sendPost(createUuid());
    throw error;
  }
}
