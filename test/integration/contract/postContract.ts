import type { ApiSchemas } from '@/services/api/ApiSchemas';
import {
  createPost,
  deletePost,
  editPost,
  getPost,
  likePost,
  listPosts,
  unlikePost,
} from '@/services/api/posts';

import { buildPostInput, expectApiError, type Member } from './communityFixture';

export function describePostContract(createMember: () => Promise<Member>) {
  describe('posts', () => {
    let author: Member;
    let reader: Member;
    let post: ApiSchemas['Post'];

    beforeAll(async () => {
      author = await createMember();
      reader = await createMember();
    });

    beforeEach(async () => {
      post = await createPost(author.client, buildPostInput());
    });

    it("have the owner's name and photo paths", async () => {
      expect(await getPost(reader.client, post.id)).toEqual({
        id: post.id,
        authorAccountId: author.accountId,
        authorName: 'Priya',
        authorThumb: expect.stringMatching(/^\/photos\//),
        text: 'Morning run',
        photos: [expect.stringMatching(/^\/photos\//)],
        likeCount: 0,
        isLiked: false,
        commentCount: 0,
        createdAt: expect.any(String),
        editedAt: null,
      });
    });

    it('are listed newest first, 20 per page', async () => {
      for (let index = 0; index < 20; index++) await createPost(author.client, buildPostInput());

      const { nextCursor } = await listPosts(reader.client, null);

      expect((await listPosts(reader.client, nextCursor)).items[0]).toEqual(post);
    });

    it('are not duplicated by a retry', async () => {
      expect(await createPost(author.client, buildPostInput(post.id))).toEqual(post);
    });

    it('are not recreated by a retry after deletion', async () => {
      await deletePost(author.client, post.id);

      await expectApiError(createPost(author.client, buildPostInput(post.id)), 410, 'row_deleted');
    });

    it('are not found after deletion', async () => {
      await deletePost(author.client, post.id);

      await expectApiError(getPost(reader.client, post.id), 404, 'not_found');
    });

    it('have editedAt after an edit', async () => {
      expect(await editPost(author.client, post.id, 'Edited')).toEqual({
        ...post,
        text: 'Edited',
        editedAt: expect.any(String),
      });
    });

    it('cannot be edited by another account', async () => {
      await expectApiError(editPost(reader.client, post.id, 'Edited'), 403, 'forbidden');
    });

    it('cannot be deleted by another account', async () => {
      await expectApiError(deletePost(reader.client, post.id), 403, 'forbidden');
    });

    it('count a like', async () => {
      expect(await likePost(reader.client, post.id)).toEqual({ likeCount: 1, isLiked: true });
    });

    it('do not count a removed like', async () => {
      await likePost(reader.client, post.id);

      expect(await unlikePost(reader.client, post.id)).toEqual({ likeCount: 0, isLiked: false });
    });
  });
}
