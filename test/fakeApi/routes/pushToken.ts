import type { ApiSchemas } from '@/services/api/ApiSchemas';

import type { FakeApiState } from '../FakeApiState';
import { assertValid } from '../FakeHttpError';
import type { FakeRequest, FakeRoute } from '../FakeRoute';

export function createPushTokenRoutes(state: FakeApiState): FakeRoute[] {
  return [
    {
      endpoint: 'PUT /push-token',
      handle({ body, token }: FakeRequest<ApiSchemas['PushTokenInput']>) {
        assertValid(/^Expo(nent)?PushToken\[.+\]$/.test(body.token));
        state.sessionTokensByPushToken.set(body.token, token);
      },
    },
  ];
}
