import type { ApiSchemas } from '@/services/api/ApiSchemas';

import { assertValid } from '../FakeHttpError';
import type { FakeRequest, FakeRoute } from '../FakeRoute';

export function createGoalRoutes(): FakeRoute[] {
  return [
    {
      endpoint: 'PUT /goals/{id}',
      handle({ account, params: { id }, body }: FakeRequest<ApiSchemas['GoalInput']>) {
        const { baseRevision, ...fields } = body;
        assertValid(fields.targetKg >= 30 && fields.targetKg <= 250);
        account.assertWritable('goal', id, baseRevision);
        account.assertProfileExists(fields.profileId);
        const current = account.findRow('goal', id);
        if (!current) account.deleteRowsOfProfile('goal', fields.profileId);
        const createdAt = current?.createdAt ?? fields.createdAt ?? new Date().toISOString();
        return account.saveRow('goal', id, { ...fields, id, createdAt });
      },
    },
    {
      endpoint: 'DELETE /goals/{id}',
      handle: ({ account, params }) => account.deleteRow('goal', params.id),
    },
  ];
}
