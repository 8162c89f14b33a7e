import type { ApiSchemas } from '@/services/api/ApiSchemas';

import { assertValid, FakeHttpError } from '../FakeHttpError';
import type { FakeRequest, FakeRoute } from '../FakeRoute';

const MAX_PROFILE_COUNT = 16;

export function createProfileRoutes(): FakeRoute[] {
  return [
    {
      endpoint: 'PUT /profiles/{id}',
      handle({ account, params: { id }, body }: FakeRequest<ApiSchemas['ProfileInput']>) {
        const { baseRevision, ...fields } = body;
        assertValid(fields.name.trim() !== '' && [...fields.name].length <= 20);
        assertValid(fields.heightCm >= 100 && fields.heightCm <= 220);
        account.assertWritable('profile', id, baseRevision);
        const current = account.findRow('profile', id);
        const profileCount = account.listRows('profile').length;
        if (!current && profileCount >= MAX_PROFILE_COUNT) {
          throw new FakeHttpError(409, 'profile_limit_reached');
        }
        return account.saveRow('profile', id, {
          ...fields,
          id,
          isOwner: current?.isOwner ?? profileCount === 0,
          createdAt: current?.createdAt ?? fields.createdAt ?? new Date().toISOString(),
        });
      },
    },
    {
      endpoint: 'DELETE /profiles/{id}',
      handle({ account, params: { id } }) {
        if (account.findRow('profile', id)?.isOwner) {
          throw new FakeHttpError(409, 'owner_profile_required');
        }
        account.deleteRow('profile', id);
        account.deleteRowsOfProfile('measurement', id);
        account.deleteRowsOfProfile('goal', id);
      },
    },
  ];
}
