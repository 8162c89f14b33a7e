import type { ApiSchemas } from '@/services/api/ApiSchemas';

import { createPage } from '../createPage';
import type { FakeApiState } from '../FakeApiState';
import { assertAuthor, assertValidText } from '../FakeCommunity';
import { FakeHttpError } from '../FakeHttpError';
import type { FakeRequest, FakeRoute } from '../FakeRoute';

const PAGE_SIZE = 30;
const MAX_TEXT_LENGTH = 500;

export function createCommentRoutes({ community }: FakeApiState): FakeRoute[] {
  return [
    {
      endpoint: 'GET /posts/{id}/comments',
      handle({ account, params, query: { cursor } }) {
        const post = community.getVisiblePost(account, params.id);
        const comments = community
          .listVisibleComments(account, post.id)
          .filter((comment) => !cursor || comment.createdAt > cursor)
          .map((comment) => community.toCommentBody(comment));
        return createPage(comments, PAGE_SIZE);
      },
    },
    {
      endpoint: 'POST /posts/{id}/comments',
      handle({ account, params, body: { id, text } }: FakeRequest<ApiSchemas['CommentInput']>) {
        assertValidText(text, MAX_TEXT_LENGTH);
        const post = community.getVisiblePost(account, params.id);
        const comment = community.commentsById.get(id) ?? {
          ...community.buildContent(account, id, text),
          postId: post.id,
        };
        assertAuthor(comment, account);
        community.commentsById.set(id, comment);
        return community.toCommentBody(comment);
      },
    },
    {
      endpoint: 'PATCH /comments/{id}',
      handle({ account, params, body }: FakeRequest<ApiSchemas['CommentEditInput']>) {
        assertValidText(body.text, MAX_TEXT_LENGTH);
        const comment = community.commentsById.get(params.id);
        if (!comment) throw new FakeHttpError(404, 'not_found');
        community.getVisiblePost(account, comment.postId);
        community.editText(comment, account, body.text);
        return community.toCommentBody(comment);
      },
    },
    {
      endpoint: 'DELETE /comments/{id}',
      handle({ account, params: { id } }) {
        if (community.deletedIds.has(id)) return;
        const comment = community.commentsById.get(id);
        if (!comment) throw new FakeHttpError(404, 'not_found');
        assertAuthor(comment, account);
        community.commentsById.delete(id);
        community.deletedIds.add(id);
      },
    },
  ];
}
