import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from '@/device/network/createNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://api.kinscale.test';

it.each([API_URL, `${API_URL}/`])("probes the app's own server at %s", (apiUrl) => {
  createNetworkMonitor(apiUrl);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/health` }),
  );
});

it.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as %s', (state, expected) => {
  const listener = jest.fn();
  createNetworkMonitor(API_URL).subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
