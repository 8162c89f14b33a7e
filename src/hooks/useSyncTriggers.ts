import { useEffect } from 'react';

import type { SyncWorker } from '@/services/sync/SyncWorker';
import { useNetworkStore } from '@/store/networkStore';

import { useForegroundListener } from './useForegroundListener';
import { useServices } from './useServices';

/** Syncs on each connectivity change and on each return to the foreground. */
export function useSyncTriggers(syncWorker: SyncWorker): void {
  const { networkMonitor } = useServices();

  useEffect(
    () =>
      networkMonitor.subscribe((isConnected) => {
        if (isConnected === useNetworkStore.getState().isConnected) return;
        useNetworkStore.setState({ isConnected });
        // After a disconnection too: only a failed request marks the server as unreachable.
        void syncWorker.requestSync();
      }),
    [networkMonitor, syncWorker],
  );

  useForegroundListener(() => void syncWorker.requestSync());
}
