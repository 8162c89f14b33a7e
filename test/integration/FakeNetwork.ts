import { setImmediate as flushPromises } from 'node:timers/promises';

import { AxiosError, getAdapter, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export const NETWORK_FAULTS = [
  'dropRequest',
  'dropResponse',
  'delayRequest',
  'delayResponse',
  'serverError',
] as const;

/** Null delivers the request and its response. */
export type NetworkFault = (typeof NETWORK_FAULTS)[number] | null;

const MAX_CONSECUTIVE_REQUESTS = 200;

const httpAdapter = getAdapter('http');

/** One client's connection to the real server, with faults that a test chooses. */
export class FakeNetwork {
  isOnline = true;
  /** Each request takes the next one. A fault that fails its request also takes the client offline. */
  faults: NetworkFault[] = [];
  private readonly delayedRequests: InternalAxiosRequestConfig[] = [];
  private readonly delayedResponses: (() => void)[] = [];
  private readonly serverCalls: Promise<unknown>[] = [];

  readonly adapter: AxiosAdapter = async (config) => {
    const fault = this.isOnline ? (this.faults.shift() ?? null) : 'dropRequest';
    if (fault === null) return this.callServer(config);
    if (fault === 'delayResponse') {
      const delivery = new Promise<void>((resolve) => this.delayedResponses.push(resolve));
      return this.callServer(config).finally(() => delivery);
    }

    this.isOnline = false;
    if (fault === 'serverError') {
      const response = { status: 500, statusText: '', data: '', headers: {}, config };
      throw new AxiosError('Server error', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    if (fault === 'dropResponse') await this.callServer(config).catch(() => undefined);
    if (fault === 'delayRequest') this.delayedRequests.push(config);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };

  /** Delivers the delayed requests, which have already failed on the client. */
  async deliverDelayedRequests() {
    for (const config of this.delayedRequests.splice(0)) {
      await this.callServer(config).catch(() => undefined);
    }
  }

  deliverDelayedResponses() {
    for (const deliver of this.delayedResponses.splice(0)) deliver();
  }

  /** Resolves when the client has finished its work or waits for a delayed response. */
  async waitUntilIdle() {
    for (let requestCount = 0; requestCount < MAX_CONSECUTIVE_REQUESTS; requestCount += 1) {
      await Promise.allSettled(this.serverCalls.splice(0));
      await flushPromises();
      if (this.serverCalls.length === 0) return;
    }
    throw new Error(`The client is still sending after ${MAX_CONSECUTIVE_REQUESTS} requests`);
  }

  private callServer(config: InternalAxiosRequestConfig) {
    const call = httpAdapter(config);
    this.serverCalls.push(call);
    return call;
  }
}
