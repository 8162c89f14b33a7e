import { blockAccount, listBlocks, unblockAccount } from '@/services/api/blocks';
import { createPost, reportPost } from '@/services/api/posts';

import { buildPostInput, listFeedIds, type Member } from './communityFixture';

export function describeModerationContract(createMember: () => Promise<Member>) {
  describe('moderation', () => {
    let author: Member;
    let reader: Member;
    let postId: string;

    beforeEach(async () => {
      [author, reader] = await Promise.all([createMember(), createMember()]);
      postId = (await createPost(author.client, buildPostInput())).id;
    });

    it('hides a reported post from its reporter only', async () => {
      await reportPost(reader.client, postId, 'spam');

      expect(await listFeedIds(reader)).not.toContain(postId);
      expect(await listFeedIds(author)).toContain(postId);
    });

    it('hides a post from everyone after 3 accounts report it', async () => {
      const reporters = await Promise.all([createMember(), createMember(), createMember()]);

      await Promise.all(reporters.map(({ client }) => reportPost(client, postId, 'spam')));

      expect(await listFeedIds(reader)).not.toContain(postId);
    });

    it("hides a blocked author's posts", async () => {
      await blockAccount(reader.client, author.accountId);

      expect(await listFeedIds(reader)).not.toContain(postId);
    });

    it('lists a blocked author', async () => {
      await blockAccount(reader.client, author.accountId);

      expect((await listBlocks(reader.client)).items).toEqual([
        {
          accountId: author.accountId,
          name: 'Priya',
          thumb: expect.stringMatching(/^\/photos\//),
          createdAt: expect.any(String),
        },
      ]);
    });

    it("shows an unblocked author's posts", async () => {
      await blockAccount(reader.client, author.accountId);

      await unblockAccount(reader.client, author.accountId);

      expect(await listFeedIds(reader)).toContain(postId);
    });
  });
}
