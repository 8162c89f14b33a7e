import { createHttpClient } from '@/services/api/createHttpClient';

import { FakeApi } from '../../fakeApi/FakeApi';
import { setUpBackend } from '../backendFixture';
import { describeAccountContract } from './accountContract';
import { ContractClient } from './ContractClient';
import { describeMeasurementContract } from './measurementContract';
import { describeProfileContract } from './profileContract';

const { getBackend } = setUpBackend();
const fakeApi = new FakeApi();

describe.each([
  ['the fake API', () => new ContractClient(fakeApi.createHttpClient(), fakeApi)],
  [
    'the real server',
    () => new ContractClient(createHttpClient(getBackend().apiUrl), getBackend()),
  ],
])('%s', (_, createClient) => {
  describeAccountContract(createClient);
  describeProfileContract(createClient);
  describeMeasurementContract(createClient);
});
