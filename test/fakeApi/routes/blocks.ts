import { createPage } from '../createPage';
import type { FakeAccount } from '../FakeAccount';
import type { FakeApiState } from '../FakeApiState';
import { getAuthorFields } from '../FakeCommunity';
import { assertValid, FakeHttpError } from '../FakeHttpError';
import type { FakeRoute } from '../FakeRoute';

const PAGE_SIZE = 100;

export function createBlockRoutes({ accountsByEmail, community }: FakeApiState): FakeRoute[] {
  function findBlock(account: FakeAccount, blockedId: string) {
    return community.blocks.find(
      ({ blocker, blocked }) => blocker === account && blocked.id === blockedId,
    );
  }

  return [
    {
      endpoint: 'GET /blocks',
      handle({ account, query: { cursor } }) {
        const blocks = community.blocks
          .filter(
            ({ blocker, createdAt }) => blocker === account && (!cursor || createdAt < cursor),
          )
          .map(({ blocked, createdAt }) => {
            const { authorName, authorThumb } = getAuthorFields(blocked);
            return { accountId: blocked.id, name: authorName, thumb: authorThumb, createdAt };
          });
        return createPage(blocks.reverse(), PAGE_SIZE);
      },
    },
    {
      endpoint: 'PUT /blocks/{accountId}',
      handle({ account, params: { accountId } }) {
        assertValid(accountId !== account.id);
        const blocked = [...accountsByEmail.values()].find(({ id }) => id === accountId);
        if (!blocked) throw new FakeHttpError(404, 'not_found');
        if (findBlock(account, accountId)) return;
        community.blocks.push({
          blocker: account,
          blocked,
          createdAt: community.createTimestamp(),
        });
      },
    },
    {
      endpoint: 'DELETE /blocks/{accountId}',
      handle({ account, params }) {
        const removedBlock = findBlock(account, params.accountId);
        community.blocks = community.blocks.filter((block) => block !== removedBlock);
      },
    },
  ];
}
