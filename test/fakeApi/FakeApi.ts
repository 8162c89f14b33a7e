import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { ApiSchemas } from '@/services/api/ApiSchemas';
import { createHttpClient } from '@/services/api/createHttpClient';

import { FakeApiState, normalizeEmail } from './FakeApiState';
import { FakeHttpError } from './FakeHttpError';
import { findRoute } from './FakeRoute';
import { ROUTE_FACTORIES } from './routes';

interface Fault {
  endpointPrefix: string;
  /** Replaces the handling of one request; `handleRequest` runs the route. */
  intercept(handleRequest: () => unknown, config: InternalAxiosRequestConfig): unknown;
}

function createNetworkError(config: InternalAxiosRequestConfig) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

function sendHtmlPage(config: InternalAxiosRequestConfig, status: number) {
  const response = { status, statusText: '', headers: {}, config, data: '<html></html>' };
  if (status < 300) return response;
  throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/**
 * An in-memory server. Connect a client with `httpClient.defaults.adapter = fakeApi.adapter`.
 * An endpoint is a method and a path; an `endpointPrefix` is its start, as in `PUT /measurements`.
 */
export class FakeApi {
  /** Every request that was sent while online, oldest first. */
  readonly requests: { endpoint: string; query: Record<string, string>; body: unknown }[] = [];
  private readonly state = new FakeApiState();
  private readonly routes = ROUTE_FACTORIES.flatMap((createRoutes) => createRoutes(this.state));
  private readonly faults: Fault[] = [];
  private isOffline = false;
  private proxyStatus: number | null = null;

  readonly adapter: AxiosAdapter = async (config) => {
    if (this.isOffline) throw createNetworkError(config);
    if (this.proxyStatus !== null) return sendHtmlPage(config, this.proxyStatus);
    const response = { statusText: '', headers: {}, config };
    try {
      const body = await this.receiveRequest(config);
      if (body === undefined) return { ...response, status: 204, data: '' };
      return { ...response, status: 200, data: JSON.stringify(body) };
    } catch (error) {
      if (!(error instanceof FakeHttpError)) throw error;
      const errorResponse = {
        ...response,
        status: error.status,
        data: JSON.stringify(error.toBody()),
      };
      if (!config.validateStatus || config.validateStatus(error.status)) return errorResponse;
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, errorResponse);
    }
  };

  createHttpClient() {
    const httpClient = createHttpClient('https://api.kinscale.test');
    httpClient.defaults.adapter = this.adapter;
    return httpClient;
  }

  getLatestCode(email: string) {
    const code = this.state.codesByEmail.get(normalizeEmail(email));
    if (!code) throw new Error(`No unused sign-in code exists for email ${email}`);
    return code;
  }

  /** Returns the server-side data of `email` to seed or inspect, creating the account if needed. */
  getAccount(email: string) {
    return this.state.getOrCreateAccount(normalizeEmail(email));
  }

  /** Returns the push tokens of the active sessions of `email`. */
  listPushTokens(email: string) {
    const account = this.getAccount(email);
    return [...this.state.sessionTokensByPushToken]
      .filter(([, sessionToken]) => this.state.accountsByToken.get(sessionToken) === account)
      .map(([pushToken]) => pushToken);
  }

  setProducts(products: ApiSchemas['Product'][]) {
    this.state.products = products;
  }

  suspendAccount(email: string) {
    this.state.community.suspendedAccounts.add(this.getAccount(email));
  }

  setOffline(isOffline: boolean) {
    this.isOffline = isOffline;
  }

  /** Answers every request with an HTML page, as a proxy or captive portal does. Null ends that. */
  setProxyStatus(status: number | null) {
    this.proxyStatus = status;
  }

  /** Answers the next matching request with a proxy's HTML page. */
  blockNextRequest(endpointPrefix: string, status: number) {
    this.faults.push({ endpointPrefix, intercept: (_, config) => sendHtmlPage(config, status) });
  }

  expireTokens() {
    this.state.accountsByToken.clear();
  }

  /** Answers the next matching request with an error, without running its route. */
  failNextRequest(endpointPrefix: string, status = 500, code = 'internal_error') {
    this.faults.push({
      endpointPrefix,
      intercept() {
        throw new FakeHttpError(status, code);
      },
    });
  }

  /** Runs the next matching request, but gives the client a network error. */
  dropNextResponse(endpointPrefix: string) {
    this.faults.push({
      endpointPrefix,
      intercept(handleRequest, config) {
        handleRequest();
        throw createNetworkError(config);
      },
    });
  }

  /**
   * Resolves when the next matching request arrives, with the function that resumes it. With real
   * timers, call that function: otherwise the client's timeout timer outlives the test.
   */
  pauseNextRequest(endpointPrefix: string) {
    return new Promise<() => void>((onArrival) => {
      this.faults.push({
        endpointPrefix,
        intercept: (handleRequest, config) =>
          new Promise<void>((resolve, reject) => {
            config.signal?.addEventListener?.('abort', () => reject(createNetworkError(config)));
            onArrival(resolve);
          }).then(handleRequest),
      });
    });
  }

  private receiveRequest(config: InternalAxiosRequestConfig) {
    const [path, queryString] = (config.url ?? '').split('?');
    const endpoint = `${config.method?.toUpperCase()} ${path}`;
    const query = Object.fromEntries(new URLSearchParams(queryString));
    for (const [name, value] of Object.entries(config.params ?? {})) {
      if (value !== undefined && value !== null) query[name] = String(value);
    }
    const body = config.data ? JSON.parse(config.data) : undefined;
    const token = String(config.headers.getAuthorization()).replace('Bearer ', '');
    this.requests.push({ endpoint, query, body });

    const handleRequest = () => {
      const match = findRoute(this.routes, endpoint);
      if (!match) throw new FakeHttpError(404, 'not_found');
      const account = this.state.accountsByToken.get(token);
      if (!account && !match.route.isPublic) throw new FakeHttpError(401, 'unauthorized');
      return match.route.handle({ params: match.params, query, body, account, token });
    };

    const faultIndex = this.faults.findIndex((fault) => endpoint.startsWith(fault.endpointPrefix));
    if (faultIndex === -1) return handleRequest();
    return this.faults.splice(faultIndex, 1)[0].intercept(handleRequest, config);
  }
}
