import type { FakeApiState } from '../FakeApiState';
import type { FakeRoute } from '../FakeRoute';

export function createAccountRoutes(state: FakeApiState): FakeRoute[] {
  return [
    { endpoint: 'GET /account', handle: ({ account }) => account.toBody() },
    {
      endpoint: 'DELETE /account',
      handle({ account }) {
        state.accountsByEmail.delete(account.email);
        state.community.deleteAccount(account);
        for (const [token, tokenAccount] of state.accountsByToken) {
          if (tokenAccount === account) state.accountsByToken.delete(token);
        }
      },
    },
  ];
}
