import type { FakeApiState } from '../FakeApiState';
import type { FakeRoute } from '../FakeRoute';

export function createProductRoutes(state: FakeApiState): FakeRoute[] {
  return [
    { endpoint: 'GET /products', handle: () => ({ items: state.products, nextCursor: null }) },
  ];
}
