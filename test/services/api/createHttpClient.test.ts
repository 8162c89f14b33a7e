import { ApiError } from '@/services/api/ApiError';

import { FakeApi } from '../../fakeApi/FakeApi';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a request that never gets a response; the returned mock receives its error. */
function startUnansweredRequest(options = {}) {
  const api = new FakeApi();
  void api.pauseNextRequest('GET /health');
  const onError = jest.fn();
  api.createHttpClient().get('/health', options).catch(onError);
  return onError;
}

it("rejects with the status and code of the server's error", async () => {
  const request = new FakeApi().createHttpClient().get('/account');

  await expect(request).rejects.toBeInstanceOf(ApiError);
  await expect(request).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
});

it('rejects with a null status when the server is unreachable', async () => {
  const api = new FakeApi();
  api.setOffline(true);

  const request = api.createHttpClient().get('/health');

  await expect(request).rejects.toMatchObject({ status: null, code: 'network_error' });
});

it("keeps the status of a proxy's HTML error page", async () => {
  const api = new FakeApi();
  api.setProxyStatus(502);

  const request = api.createHttpClient().get('/health');

  await expect(request).rejects.toMatchObject({ status: 502, code: 'unexpected_response' });
});

it.each([
  [10_000, {}],
  [45_000, { timeout: 45_000 }],
])('aborts after %i ms with the options %j', async (deadlineMs, options) => {
  const onError = startUnansweredRequest(options);

  await jest.advanceTimersByTimeAsync(deadlineMs - 1);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ status: null }));
});

it('clears the deadline timer when the response arrives', async () => {
  await new FakeApi().createHttpClient().get('/health');

  expect(jest.getTimerCount()).toBe(0);
});
