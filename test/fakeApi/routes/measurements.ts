import type { ApiSchemas } from '@/services/api/ApiSchemas';

import type { FakeAccount } from '../FakeAccount';
import { assertValid, FakeHttpError } from '../FakeHttpError';
import type { FakeRequest, FakeRoute } from '../FakeRoute';

const MAX_BATCH_SIZE = 500;
const PAGE_SIZE = 1000;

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

function getSortKey({ takenAt, id }: ApiSchemas['Measurement']) {
  return `${takenAt}_${id}`;
}

export function createMeasurementRoutes(): FakeRoute[] {
  return [
    {
      endpoint: 'GET /measurements',
      handle({ account, query: { profileId, from = '', to = '9999', cursor = '' } }) {
        account.assertProfileExists(profileId);
        const rows = account
          .listRows('measurement')
          .filter((row) => row.profileId === profileId && getSortKey(row) > cursor)
          .filter((row) => row.takenAt >= from && row.takenAt < to)
          .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
        const nextCursor = rows.length > PAGE_SIZE ? getSortKey(rows[PAGE_SIZE - 1]) : null;
        return { items: rows.slice(0, PAGE_SIZE), nextCursor };
      },
    },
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
