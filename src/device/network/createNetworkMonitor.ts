import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/services/device/NetworkMonitor';

/** Call once: `NetInfo.configure` removes existing listeners. */
export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // Without `reachabilityUrl`, NetInfo probes a Google server on iOS.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl.replace(/\/$/, '')}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  return {
    subscribe: (listener) =>
      // Both values are null while unknown, which does not mean offline.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
