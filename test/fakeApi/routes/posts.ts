import { randomUUID } from 'node:crypto';

import type { ApiSchemas } from '@/services/api/ApiSchemas';

import { createPage } from '../createPage';
import type { FakeApiState } from '../FakeApiState';
import { assertAuthor, assertValidText } from '../FakeCommunity';
import { assertValid, FakeHttpError } from '../FakeHttpError';
import type { FakeRequest, FakeRoute } from '../FakeRoute';

const PAGE_SIZE = 20;
const MAX_TEXT_LENGTH = 1000;
const MAX_PHOTO_LENGTH = 300 * 1024;

export function createPostRoutes({ community }: FakeApiState): FakeRoute[] {
  return [
    {
      endpoint: 'GET /posts',
      handle({ account, query: { cursor } }) {
        const posts = community
          .listVisiblePosts(account)
          .filter((post) => !cursor || post.createdAt < cursor)
          .map((post) => community.toPostBody(post, account));
        return createPage(posts.reverse(), PAGE_SIZE);
      },
    },
    {
      endpoint: 'POST /posts',
      handle({ account, body: { id, text, photos } }: FakeRequest<ApiSchemas['PostInput']>) {
        assertValidText(text, MAX_TEXT_LENGTH);
        assertValid(photos.length >= 1 && photos.length <= 4);
        assertValid(photos.every((photo) => photo.length <= MAX_PHOTO_LENGTH));
        const post = community.postsById.get(id) ?? {
          ...community.buildContent(account, id, text),
          photos: photos.map(() => `/photos/${randomUUID()}`),
          likers: new Set(),
          reporters: new Set(),
        };
        assertAuthor(post, account);
        community.postsById.set(id, post);
        return community.toPostBody(post, account);
      },
    },
    {
      endpoint: 'GET /posts/{id}',
      handle: ({ account, params }) =>
        community.toPostBody(community.getVisiblePost(account, params.id), account),
    },
    {
      endpoint: 'PATCH /posts/{id}',
      handle({ account, params, body }: FakeRequest<ApiSchemas['PostEditInput']>) {
        assertValidText(body.text, MAX_TEXT_LENGTH);
        const post = community.getVisiblePost(account, params.id);
        community.editText(post, account, body.text);
        return community.toPostBody(post, account);
      },
    },
    {
      endpoint: 'DELETE /posts/{id}',
      handle({ account, params: { id } }) {
        if (community.deletedIds.has(id)) return;
        const isOwnPost = community.postsById.get(id)?.author === account;
        if (!isOwnPost) assertAuthor(community.getVisiblePost(account, id), account);
        community.postsById.delete(id);
        community.deletedIds.add(id);
      },
    },
    {
      endpoint: 'POST /posts/{id}/like',
      handle({ account, params }) {
        const { likers } = community.getVisiblePost(account, params.id);
        likers.add(account);
        return { likeCount: likers.size, isLiked: true };
      },
    },
    {
      endpoint: 'DELETE /posts/{id}/like',
      handle({ account, params }) {
        const { likers } = community.getVisiblePost(account, params.id);
        likers.delete(account);
        return { likeCount: likers.size, isLiked: false };
      },
    },
    {
      endpoint: 'POST /posts/{id}/report',
      handle({ account, params: { id } }) {
        if (community.postsById.get(id)?.reporters.has(account)) return;
        const post = community.getVisiblePost(account, id);
        if (post.author === account) throw new FakeHttpError(403, 'forbidden');
        post.reporters.add(account);
      },
    },
  ];
}
