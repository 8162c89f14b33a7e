import { AxiosError, type AxiosInstance } from 'axios';

import type { NetworkMonitor } from '@/services/device/NetworkMonitor';
import type { Unsubscribe } from '@/types/subscription';

/** Airplane mode: while offline, every request of `httpClient` fails as a network error. */
export class FakeNetwork implements NetworkMonitor {
  private readonly listeners = new Set<(isConnected: boolean) => void>();
  private isOffline = false;

  constructor(httpClient: AxiosInstance) {
    httpClient.interceptors.request.use((config) => {
      if (this.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return config;
    });
  }

  /** Reports the current state at once, as NetInfo does. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(!this.isOffline);
    return () => void this.listeners.delete(listener);
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    this.listeners.forEach((listener) => listener(!isOffline));
  }
}
