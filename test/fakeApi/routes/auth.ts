import type { ApiSchemas } from '@/services/api/ApiSchemas';

import { normalizeEmail, type FakeApiState } from '../FakeApiState';
import { assertValid, FakeHttpError } from '../FakeHttpError';
import type { FakeRequest, FakeRoute } from '../FakeRoute';

export function createAuthRoutes(state: FakeApiState): FakeRoute[] {
  let nextCode = 481_516;
  return [
    { endpoint: 'GET /health', isPublic: true, handle: () => ({ status: 'ok' }) },
    {
      endpoint: 'POST /auth/start',
      isPublic: true,
      handle({ body }: FakeRequest<ApiSchemas['SignInStartInput']>) {
        const email = normalizeEmail(body.email);
        assertValid(/^\S+@\S+$/.test(email));
        state.codesByEmail.set(email, String(nextCode++));
      },
    },
    {
      endpoint: 'POST /auth/verify',
      isPublic: true,
      handle({ body }: FakeRequest<ApiSchemas['SignInVerifyInput']>) {
        const email = normalizeEmail(body.email);
        if (state.codesByEmail.get(email) !== body.code) {
          throw new FakeHttpError(400, 'invalid_code');
        }
        state.codesByEmail.delete(email);
        const account = state.getOrCreateAccount(email);
        return { token: state.createToken(account), account: account.toBody() };
      },
    },
    {
      endpoint: 'POST /auth/sign-out',
      handle({ token }) {
        state.accountsByToken.delete(token);
      },
    },
  ];
}
