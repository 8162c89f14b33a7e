import type { Unsubscribe } from '@/types/subscription';

export interface NetworkMonitor {
  /** Calls `listener` whenever the phone gains or loses a network connection. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
