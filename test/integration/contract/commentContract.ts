import { deleteAccount } from '@/services/api/account';
import type { ApiSchemas } from '@/services/api/ApiSchemas';
import { createComment, deleteComment, editComment, listComments } from '@/services/api/comments';
import { createPost, getPost } from '@/services/api/posts';

import { buildCommentInput, buildPostInput, expectApiError, type Member } from './communityFixture';

export function describeCommentContract(createMember: () => Promise<Member>) {
  describe('comments', () => {
    let author: Member;
    let postId: string;
    let comment: ApiSchemas['Comment'];

    const sendComment = (id?: string) =>
      createComment(author.client, postId, buildCommentInput(id));

    beforeAll(async () => {
      author = await createMember();
    });

    beforeEach(async () => {
      postId = (await createPost(author.client, buildPostInput())).id;
      comment = await sendComment();
    });

    it("have the owner's name and photo path", () => {
      expect(comment).toEqual({
        id: expect.any(String),
        postId,
        authorAccountId: author.accountId,
        authorName: 'Priya',
        authorThumb: expect.stringMatching(/^\/photos\//),
        text: 'Well done',
        createdAt: expect.any(String),
        editedAt: null,
      });
    });

    it('are listed oldest first, 30 per page', async () => {
      for (let index = 1; index < 30; index++) await sendComment();
      const lastComment = await sendComment();

      const { nextCursor } = await listComments(author.client, postId);

      expect(await listComments(author.client, postId, nextCursor)).toEqual({
        items: [lastComment],
        nextCursor: null,
      });
    });

    it('are not duplicated by a retry', async () => {
      expect(await sendComment(comment.id)).toEqual(comment);
    });

    it('are not recreated by a retry after deletion', async () => {
      await deleteComment(author.client, comment.id);

      await expectApiError(sendComment(comment.id), 410, 'row_deleted');
    });

    it('have editedAt after an edit', async () => {
      expect(await editComment(author.client, comment.id, 'Edited')).toEqual({
        ...comment,
        text: 'Edited',
        editedAt: expect.any(String),
      });
    });

    it('cannot be edited by another account', async () => {
      const { client } = await createMember();

      await expectApiError(editComment(client, comment.id, 'Edited'), 403, 'forbidden');
    });

    it('cannot be deleted by another account', async () => {
      const { client } = await createMember();

      await expectApiError(deleteComment(client, comment.id), 403, 'forbidden');
    });

    it('are not counted after their account is deleted', async () => {
      const { client } = await createMember();
      await createComment(client, postId, buildCommentInput());

      await deleteAccount(client);

      expect((await getPost(author.client, postId)).commentCount).toBe(1);
    });
  });
}
