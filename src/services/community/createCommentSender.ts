import { createComment, editComment } from '@/services/api/comments';
import { hasErrorCode } from '@/services/api/hasErrorCode';

import type { CommunityServices, PostComment } from './types';

interface CommentSender {
  /** After a failure, the next call is a retry of the same comment, with the new `text`. */
  sendComment(text: string): Promise<PostComment>;
  /** Makes the next `sendComment` create a new comment. */
  resetAttempt(): void;
}

export function createCommentSender(
  { httpClient, createUuid }: Pick<CommunityServices, 'httpClient' | 'createUuid'>,
  postId: string,
): CommentSender {
  let attemptId: string | null = null;

  function resetAttempt(): void {
    attemptId = null;
  }

  async function sendAttempt(text: string): Promise<PostComment> {
    const id = attemptId ?? createUuid();
    attemptId = id;
    // For a known id, the server returns the stored comment and ignores the new text.
    const storedComment = await createComment(httpClient, postId, { id, text });
    const comment =
      storedComment.text === text ? storedComment : await editComment(httpClient, id, text);
    resetAttempt();
    return comment;
  }

  async function sendComment(text: string): Promise<PostComment> {
    try {
      return await sendAttempt(text);
    } catch (error) {
      if (!hasErrorCode(error, 'row_deleted')) throw error;
      resetAttempt();
      return sendAttempt(text);
    }
  }

  return { sendComment, resetAttempt };
}
