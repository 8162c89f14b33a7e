import type { FakeRoute } from '../FakeRoute';

const PAGE_SIZE = 1000;

export function createChangeRoutes(): FakeRoute[] {
  return [
    {
      endpoint: 'GET /changes',
      handle({ account, query: { cursor = '0' } }) {
        const isCursorLost = Number(cursor) > account.revision;
        const afterRevision = isCursorLost ? 0 : Number(cursor);
        const changes = account.listChanges().filter(({ revision }) => revision > afterRevision);
        const hasMore = changes.length > PAGE_SIZE;
        return {
          items: changes.slice(0, PAGE_SIZE),
          nextCursor: String(hasMore ? changes[PAGE_SIZE - 1].revision : account.revision),
          hasMore,
          latestRevision: account.revision,
          isCursorLost,
        };
      },
    },
  ];
}
