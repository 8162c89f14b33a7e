import type { ApiSchemas } from '@/services/api/ApiSchemas';

import type { FakeAccount } from '../FakeAccount';
import { assertValid, FakeHttpError } from '../FakeHttpError';
import type { FakeRequest, FakeRoute } from '../FakeRoute';

const MAX_BATCH_SIZE = 500;

function putMeasurement(account: FakeAccount, id: string, input: ApiSchemas['MeasurementInput']) {
  const { baseRevision, ...fields } = input;
  assertValid(fields.weightKg >= 3 && fields.weightKg <= 250);
  account.assertWritable('measurement', id, baseRevision);
  account.assertProfileExists(fields.profileId);
  return account.saveRow('measurement', id, { ...fields, id });
}

function applyBatchItem(account: FakeAccount, item: ApiSchemas['MeasurementBatchItem']) {
  if (item.operation === 'delete') {
    account.deleteRow('measurement', item.id);
    return { status: 204 };
  }
  try {
    return { status: 200, revision: putMeasurement(account, item.id, item.measurement).revision };
  } catch (error) {
    if (!(error instanceof FakeHttpError)) throw error;
    return { status: error.status, ...error.toBody() };
  }
}

export function createMeasurementRoutes(): FakeRoute[] {
  return [
    {
      endpoint: 'PUT /measurements/{id}',
      handle: ({ account, params, body }: FakeRequest<ApiSchemas['MeasurementInput']>) =>
        putMeasurement(account, params.id, body),
    },
    {
      endpoint: 'DELETE /measurements/{id}',
      handle: ({ account, params }) => account.deleteRow('measurement', params.id),
    },
    {
      endpoint: 'POST /measurements/batch',
      handle({ account, body }: FakeRequest<ApiSchemas['MeasurementBatchInput']>) {
        assertValid(body.items.length <= MAX_BATCH_SIZE);
        return { results: body.items.map((item) => applyBatchItem(account, item)) };
      },
    },
  ];
}
