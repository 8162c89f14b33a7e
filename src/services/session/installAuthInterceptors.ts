import { ApiError } from '@/services/api/ApiError';
import type { HttpClient } from '@/services/api/createHttpClient';
import { hasErrorCode } from '@/services/api/hasErrorCode';
import type { Unsubscribe } from '@/types/subscription';

/**
 * Sends `token` with each request that starts before the returned function is called. axios fixes
 * a request's interceptors when it starts, so a late response still arrives here: it is rejected,
 * and a late 401 does not call `onUnauthorized`.
 */
export function installAuthInterceptors(
  httpClient: HttpClient,
  token: string,
  onUnauthorized: () => void,
): Unsubscribe {
  let isInstalled = true;

  const requestInterceptorId = httpClient.interceptors.request.use(
    (config) => {
      config.headers.setAuthorization(`Bearer ${token}`);
      return config;
    },
    null,
    { synchronous: true },
  );

  const responseInterceptorId = httpClient.interceptors.response.use(
    (response) => {
      if (isInstalled) return response;
      const message = `The session ended before the response to ${response.config.url} arrived`;
      throw new ApiError({ status: null, code: 'session_ended', message });
    },
    (error: unknown) => {
      // A proxy's 401 lacks this code, and is not specific to `token`.
      if (isInstalled && hasErrorCode(error, 'unauthorized')) onUnauthorized();
      throw error;
    },
  );

  return () => {
    isInstalled = false;
    httpClient.interceptors.request.eject(requestInterceptorId);
    httpClient.interceptors.response.eject(responseInterceptorId);
  };
}
